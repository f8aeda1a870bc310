import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/SectionHeader';
import { ListGroup } from '@/components/list/ListGroup';
import { combineQueries } from '@/store/queryResult';
import { useCountPendingChangesQuery, useGetSyncStateQuery } from '@/store/syncApi';

import { SyncStatusRow } from './SyncStatusRow';
import { QueryBoundary } from '../shared/QueryBoundary';
import { TabScreen } from '../shared/TabScreen';

export function SettingsScreen(): ReactElement {
  const query = combineQueries({ syncState: useGetSyncStateQuery(), counts: useCountPendingChangesQuery() });
  return (
    <TabScreen title="Settings" isScrollable>
      <QueryBoundary query={query}>
        {({ syncState, counts }) => (
          <>
            <SectionHeader title="Sync" />
            <ListGroup>
              <SyncStatusRow syncState={syncState} pendingCount={counts.pendingCount} />
            </ListGroup>
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
