import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from '@/components/feedback/ErrorState';
import { SkeletonList } from '@/components/feedback/SkeletonList';
import { Column } from '@/components/layout/Column';
import { useScrollProps } from '@/components/layout/useScrollProps';
import type { QueryResult } from '@/store/queryResult';

type Props<Data> = {
  readonly query: QueryResult<Data>;
  /** Stays above the loading and error states; the loaded list renders it itself. */
  readonly listHeader?: ReactNode;
  readonly children: (data: Data) => ReactNode;
};

/** Shows skeleton rows on the first load and Retry after an error. A refresh keeps the content. */
export function QueryBoundary<Data>({ query, listHeader, children }: Props<Data>): ReactNode {
  const scrollProps = useScrollProps();

  if (query.data !== undefined && !query.isError) return children(query.data);
  if (query.isError && !listHeader) return <ErrorState onRetry={query.refetch} />;
  return (
    <ScrollView {...scrollProps}>
      <Column>
        {listHeader}
        {query.isError ? <ErrorState isCompact onRetry={query.refetch} /> : <SkeletonList />}
      </Column>
    </ScrollView>
  );
}
