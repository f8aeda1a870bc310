import type { PlannedActWithHorses } from '@/models/planner/plannedAct';
import { useListFinishedPlannedActsQuery } from '@/store/plannedActsApi';
import type { QueryResult } from '@/store/queryResult';

import { useRowLimit } from './useRowLimit';

interface FinishedActs {
  readonly query: QueryResult<PlannedActWithHorses[]>;
  readonly loadNextPage: () => void;
}

/** The done and skipped acts of one horse or of all, latest first. */
export function useFinishedActs(horseId?: string): FinishedActs {
  const { limit, raiseLimit } = useRowLimit();
  const query = useListFinishedPlannedActsQuery({ horseId, limit });
  return { query, loadNextPage: () => raiseLimit(query.data) };
}
