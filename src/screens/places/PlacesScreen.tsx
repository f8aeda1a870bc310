import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries } from '@/store/queryResult';

import { PlaceCard } from './PlaceCard';
import { QueryBoundary } from '../shared/QueryBoundary';
import { TabScreen } from '../shared/TabScreen';

export function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const query = combineQueries({ places: useListPlacesQuery(), horses: useListHorsesQuery() });
  const addAction = {
    label: 'Add a place',
    icon: 'plus',
    onPress: () => navigation.navigate('PlaceForm'),
  } as const;

  return (
    <TabScreen
      title="Places"
      action={query.data?.places.length ? <IconButton variant="filled" {...addAction} /> : null}
    >
      <QueryBoundary query={query}>
        {({ places, horses }) =>
          places.length === 0 ? (
            <EmptyState
              illustration="places"
              title="Add your first holding place"
              message="A stable, a pasture, or anywhere else your horses are kept."
              action={addAction}
            />
          ) : (
            <FlatList
              {...scrollProps}
              data={places}
              renderItem={({ item: place }) => (
                <PlaceCard
                  place={place}
                  presentHorses={horses.filter((horse) => horse.currentPlaceId === place.id)}
                  onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
                />
              )}
            />
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
