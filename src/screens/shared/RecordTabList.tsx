import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { IllustrationName } from '@/components/illustrations/Illustration';
import { Column } from '@/components/layout/Column';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import type { QueryResult } from '@/store/queryResult';

import { QueryBoundary } from './QueryBoundary';

type Props<Item> = {
  readonly query: QueryResult<readonly Item[]>;
  readonly header: ReactElement;
  /** Shown above the add button while there are rows. */
  readonly summary?: ReactNode;
  readonly title: string;
  readonly addAction: ButtonAction;
  readonly emptyState: {
    readonly illustration: IllustrationName;
    readonly title: string;
    readonly message: string;
  };
  readonly renderRow: (item: Item) => ReactElement;
};

/** A tab of Horse detail that is one card of rows under an add button. */
export function RecordTabList<Item>({
  query,
  header,
  summary,
  title,
  addAction,
  emptyState,
  renderRow,
}: Props<Item>): ReactElement {
  const scrollProps = useScrollProps();
  const populatedHeader = (
    <>
      {header}
      <Column>
        {summary}
        <Button {...addAction} variant="tonal" size="small" />
      </Column>
      <SectionHeader title={title} />
    </>
  );

  return (
    <QueryBoundary query={query} listHeader={header}>
      {(items) => (
        <FlatList
          {...scrollProps}
          data={items}
          ListHeaderComponent={items.length > 0 ? populatedHeader : header}
          ListEmptyComponent={<EmptyState isCompact {...emptyState} action={addAction} />}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
              {renderRow(item)}
            </GroupedRow>
          )}
        />
      )}
    </QueryBoundary>
  );
}
