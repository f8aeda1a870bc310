import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { PlaceGroup } from '@/selectors/registerOrder';
import { createThemedStyles } from '@/theme';
import { joinDetails } from '@/utils/text';

type Props<Row> = {
  readonly groups: readonly PlaceGroup<Row>[];
  /** Returns the total that follows the place's identifier, once it is known. */
  readonly formatTotal: (group: PlaceGroup<Row>) => string | undefined;
  readonly renderRow: (row: Row) => ReactElement;
  readonly keyExtractor?: (row: Row) => string;
  readonly onEndReached?: () => void;
};

/** One card of rows for each place, under a heading that stays in view while they scroll. */
export function PlaceSectionList<Row>({
  groups,
  formatTotal,
  renderRow,
  ...listProps
}: Props<Row>): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const hasLargeText = useHasLargeText();

  return (
    <SectionList<Row, PlaceGroup<Row>>
      {...scrollProps}
      {...listProps}
      sections={groups.map((group) => ({ ...group, key: group.place.id, data: group.rows }))}
      stickySectionHeadersEnabled={!hasLargeText}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          variant="name"
          title={section.place.name}
          detail={joinDetails([
            section.place.archived && 'Archived',
            section.place.placeCode,
            formatTotal(section),
          ])}
          style={styles.header}
        />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow isFirst={index === 0} isLast={index === section.rows.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { rowGap: 0, backgroundColor: colors.background },
}));
