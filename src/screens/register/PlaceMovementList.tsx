import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import { useFlaggedHorseIds } from '@/hooks/horses/useFlaggedHorseIds';
import { useRegisterMovements } from '@/hooks/register/useRegisterMovements';
import { UNBOUNDED_TIME_RANGE } from '@/models/register/filter';

import { RegisterMovementRow } from './RegisterMovementRow';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = { readonly placeId: string; readonly header: ReactElement };

/** The movements of one place, latest first, under a `header` that scrolls with them. */
export function PlaceMovementList({ placeId, header }: Props): ReactElement {
  const scrollProps = useScrollProps();
  const query = useRegisterMovements({ ...UNBOUNDED_TIME_RANGE, placeId, order: 'newestFirst' });
  const flaggedHorseIds = useFlaggedHorseIds(query.data !== undefined);

  return (
    <QueryBoundary query={query} listHeader={header}>
      {([group]) => (
        <FlatList
          {...scrollProps}
          data={group?.rows}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="register"
              title="No movements yet"
              message="Entries and exits at this place are listed here."
            />
          }
          {...query.pagingProps}
          renderItem={({ item: movement, index }) => (
            <GroupedRow isFirst={index === 0} isLast={movement === group?.rows.at(-1)}>
              <RegisterMovementRow movement={movement} needsReview={flaggedHorseIds.has(movement.horseId)} />
            </GroupedRow>
          )}
        />
      )}
    </QueryBoundary>
  );
}
