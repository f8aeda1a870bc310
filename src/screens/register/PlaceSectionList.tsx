import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { PagingProps } from '@/hooks/register/useRegisterMovements';
import type { PlaceGroup } from '@/selectors/registerOrder';

import { PlaceSectionHeader } from './PlaceSectionHeader';

type Props<Row> = Partial<PagingProps> & {
  readonly groups: readonly PlaceGroup<Row>[];
  /** Returns the total that follows the place's identifier, once it is known. */
  readonly formatTotal: (group: PlaceGroup<Row>) => string | undefined;
  readonly renderRow: (row: Row) => ReactElement;
  readonly keyExtractor?: (row: Row) => string;
};

/** One card of rows for each place, under a heading that stays in view while they scroll. */
export function PlaceSectionList<Row>({
  groups,
  formatTotal,
  renderRow,
  ...listProps
}: Props<Row>): ReactElement {
  const scrollProps = useScrollProps();
  const isSticky = !useHasLargeText();

  return (
    <SectionList<Row, PlaceGroup<Row>>
      {...scrollProps}
      {...listProps}
      sections={groups.map((group) => ({ ...group, key: group.place.id, data: group.rows }))}
      stickySectionHeadersEnabled={isSticky}
      renderSectionHeader={({ section }) => (
        <PlaceSectionHeader place={section.place} total={formatTotal(section)} isSticky={isSticky} />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow isFirst={index === 0} isLast={index === section.rows.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
    />
  );
}
