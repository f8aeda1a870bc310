import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList, type SectionListProps } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import { usePlannedActActions } from '@/hooks/planner/usePlannedActActions';
import { formatDue, formatShortHorseNames } from '@/selectors/plannedActText';
import type { Occurrence, PlannerSection } from '@/selectors/plannerSections';

import { PlannedActRow } from './PlannedActRow';

// The default of 21 screens mounts about 100 rows of a busy day, and each update renders them all.
const WINDOW_SIZE = 5;

type Props = Pick<
  SectionListProps<Occurrence, PlannerSection>,
  'sections' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> & {
  readonly now: Date;
  /** Returns the text after a row's due time; by default, the names of its horses. */
  readonly formatDetail?: (act: Occurrence) => string | null;
};

export function PlannedActList({
  now,
  formatDetail = formatShortHorseNames,
  ...listProps
}: Props): ReactElement {
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const { completeAct } = usePlannedActActions();

  return (
    <SectionList
      {...scrollProps}
      {...listProps}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} tone={section.kind === 'overdue' ? 'danger' : 'neutral'} />
      )}
      renderItem={({ item: act, index, section }) => (
        <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          <PlannedActRow
            act={act}
            subtitle={[formatDue(act, now, section.kind === 'day'), formatDetail(act)]
              .filter(Boolean)
              .join(section.kind === 'period' ? '\n' : ' · ')}
            now={now}
            onPress={() => navigation.navigate('PlannedActDetail', { plannedActId: act.id })}
            onComplete={() => completeAct(act)}
          />
        </GroupedRow>
      )}
    />
  );
}
