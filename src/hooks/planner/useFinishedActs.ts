import { useState } from 'react';

import type { PlannedActWithHorses } from '@/models/planner/plannedAct';
import { useListFinishedPlannedActsQuery } from '@/store/plannedActsApi';
import type { QueryResult } from '@/store/queryResult';

const PAGE_SIZE = 50;

interface FinishedActs {
  readonly query: QueryResult<PlannedActWithHorses[]>;
  readonly loadNextPage: () => void;
}

/** The done and skipped acts of one horse or of all, latest first. */
export function useFinishedActs(horseId?: string): FinishedActs {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListFinishedPlannedActsQuery({ horseId, limit });
  return {
    query,
    loadNextPage: () => {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
