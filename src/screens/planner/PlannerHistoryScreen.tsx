import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useNow } from '@/hooks/useNow';
import { useRowLimit } from '@/hooks/useRowLimit';
import type { ScreenProps } from '@/navigation/routes';
import { buildHistorySections } from '@/selectors/plannerSections';
import { useListFinishedPlannedActsQuery } from '@/store/plannedActsApi';

import { PlannedActList } from './PlannedActList';
import { QueryBoundary } from '../shared/QueryBoundary';

export function PlannerHistoryScreen({ navigation }: ScreenProps<'PlannerHistory'>): ReactElement {
  const now = useNow();
  const { limit, raiseLimit } = useRowLimit();
  const query = useListFinishedPlannedActsQuery({ limit });
  return (
    <Screen header={<StackHeader title="Done and skipped" onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {(acts) =>
          acts.length === 0 ? (
            <EmptyState
              illustration="planner"
              title="Nothing here yet"
              message="Acts that you mark as done or skip are kept here."
            />
          ) : (
            <PlannedActList
              sections={buildHistorySections(acts)}
              now={now}
              onEndReached={() => raiseLimit(acts)}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
