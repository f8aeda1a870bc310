import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import type { QueryResult } from '@/store/queryResult';

import { DeletedRecordState } from './DeletedRecordState';
import { QueryBoundary } from './QueryBoundary';

type Props<Data> = {
  /** Null data means that the record was deleted. */
  readonly query: QueryResult<Data | null>;
  /** Completes "This … was deleted". */
  readonly recordName?: string;
  /** Replaces that message, for a record that can be null for another reason. */
  readonly missingState?: ReactNode;
  /** Returns a whole `Screen`. */
  readonly children: (data: Data) => ReactNode;
};

/** Stands in for a stack screen while its record is loading, failed to load or no longer exists. */
export function ScreenQueryBoundary<Data>({
  query,
  recordName = 'record',
  missingState = <DeletedRecordState recordName={recordName} />,
  children,
}: Props<Data>): ReactNode {
  const navigation = useNavigation();

  // Loaded data outlasts a failed refresh, so that a form never loses its input.
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen header={<StackHeader onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>{() => missingState}</QueryBoundary>
    </Screen>
  );
}
