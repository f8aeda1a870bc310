import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, type ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useNow } from '@/hooks/useNow';
import { useRowLimit } from '@/hooks/useRowLimit';
import type { HorseWithStatus } from '@/models/horse';
import { formatRepeat } from '@/models/planner/recurrence';
import { buildHistorySections, buildOpenSections } from '@/selectors/plannerSections';
import { useListHorseActsQuery } from '@/store/plannedActsApi';

import { PlannedActList } from './PlannedActList';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = { readonly horse: HorseWithStatus; readonly header: ReactElement };

/** A horse's planned acts, followed by its done and skipped ones. */
export function PlanTab({ horse, header }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { limit, raiseLimit } = useRowLimit();
  const query = useListHorseActsQuery({ horseId: horse.id, limit });
  const addAction: ButtonAction | undefined = horse.isDeceased
    ? undefined
    : {
        label: 'Plan an act',
        icon: 'plus',
        onPress: () => navigation.navigate('PlannedActForm', { horseIds: [horse.id] }),
      };

  return (
    <QueryBoundary query={query} listHeader={header}>
      {({ openActs, finishedActs }) => (
        <PlannedActList
          sections={[...buildOpenSections(openActs, now), ...buildHistorySections(finishedActs)]}
          now={now}
          formatDetail={(act) => (act.status === 'planned' ? formatRepeat(act) : null)}
          onEndReached={() => raiseLimit(finishedActs)}
          ListHeaderComponent={
            <>
              {header}
              {addAction && openActs.length + finishedActs.length > 0 && (
                <Button {...addAction} variant="tonal" size="small" />
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="planner"
              title="Nothing planned"
              message={addAction && 'Plan a vaccination, the farrier or a lesson, and get a reminder.'}
              action={addAction}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
