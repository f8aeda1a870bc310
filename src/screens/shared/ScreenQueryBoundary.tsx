import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import type { QueryResult } from '@/store/queryResult';

import { QueryBoundary } from './QueryBoundary';

type Props<Data> = {
  /** Null data means that the record was deleted. */
  readonly query: QueryResult<Data | null>;
  /** Completes "This … was deleted". */
  readonly recordName?: string;
  /** Returns a whole `Screen`. */
  readonly children: (data: Data) => ReactNode;
};

/** Stands in for a stack screen while its record is loading, failed to load or no longer exists. */
export function ScreenQueryBoundary<Data>({
  query,
  recordName = 'record',
  children,
}: Props<Data>): ReactNode {
  const navigation = useNavigation();

  // Loaded data outlasts a failed refresh, so that a form never loses its input.
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen header={<StackHeader onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            illustration="error"
            title={`This ${recordName} was deleted`}
            message="It was removed on this phone or on another device."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
