import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { useTimeline } from '@/hooks/movements/useTimeline';
import type { HorseWithStatus } from '@/models/horse';

import { ConflictBanner } from './ConflictBanner';
import { TimelineRow } from './TimelineRow';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = { readonly horse: HorseWithStatus; readonly header: ReactElement };

export function MovementsTab({ horse, header }: Props): ReactElement {
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const query = useTimeline(horse.id);

  return (
    <QueryBoundary query={query} listHeader={header}>
      {({ items, conflicts, history, places, loadMore }) => (
        <FlatList
          {...scrollProps}
          data={items}
          onEndReached={loadMore}
          ListHeaderComponent={
            <>
              {header}
              <ConflictBanner horse={{ ...horse, history }} conflicts={conflicts} places={places} />
            </>
          }
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="register"
              title="No movements yet"
              message="Start with the oldest arrival, even if it was years ago."
              action={{
                label: 'Record first entry',
                icon: 'login',
                onPress: () => navigation.navigate('MovementForm', { horseIds: [horse.id], mode: 'entry' }),
              }}
            />
          }
          renderItem={({ item, index }) => (
            <TimelineRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
          )}
        />
      )}
    </QueryBoundary>
  );
}
