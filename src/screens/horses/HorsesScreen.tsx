import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries } from '@/store/queryResult';

import { HorseList } from './HorseList';
import { QueryBoundary } from '../shared/QueryBoundary';
import { TabScreen } from '../shared/TabScreen';

export function HorsesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = combineQueries({
    horses: useListHorsesQuery(),
    places: useListPlacesQuery(),
  });
  const addAction = {
    label: 'Add a horse',
    icon: 'plus',
    onPress: () => navigation.navigate('HorseForm'),
  } as const;

  return (
    <TabScreen
      title="Horses"
      action={query.data?.horses.length ? <IconButton variant="filled" {...addAction} /> : null}
    >
      <QueryBoundary query={query}>
        {(data) =>
          data.horses.length === 0 ? (
            <EmptyState
              illustration="horses"
              title="No horses yet"
              message="Add each horse you keep, then record where it is in a few taps."
              action={addAction}
            />
          ) : (
            <HorseList {...data} />
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
