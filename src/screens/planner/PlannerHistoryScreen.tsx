import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useFinishedActs } from '@/hooks/planner/useFinishedActs';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { buildHistorySections } from '@/selectors/plannerSections';

import { PlannedActList } from './PlannedActList';
import { QueryBoundary } from '../shared/QueryBoundary';

export function PlannerHistoryScreen({ navigation }: ScreenProps<'PlannerHistory'>): ReactElement {
  const now = useNow();
  const { query, loadNextPage } = useFinishedActs();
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
            <PlannedActList sections={buildHistorySections(acts)} now={now} onEndReached={loadNextPage} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
