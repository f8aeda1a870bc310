import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FooterLinkRow } from '@/components/list/FooterLinkRow';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries } from '@/store/queryResult';

import { PlaceList } from './PlaceList';
import { QueryBoundary } from '../shared/QueryBoundary';
import { TabScreen } from '../shared/TabScreen';

export function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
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
            <PlaceList
              places={places.filter((place) => !place.archived)}
              horses={horses}
              emptyState={
                <EmptyState
                  isCompact
                  illustration="places"
                  title="Every place is archived"
                  message="Add a place or restore one to record entries."
                />
              }
              footer={<ArchivedPlacesRow placeCount={places.filter((place) => place.archived).length} />}
            />
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}

function ArchivedPlacesRow({ placeCount }: { readonly placeCount: number }): ReactElement | null {
  const navigation = useNavigation();
  if (placeCount === 0) return null;
  return (
    <FooterLinkRow
      label={`Archived places (${placeCount})`}
      icon="archive-outline"
      onPress={() => navigation.navigate('ArchivedPlaces')}
    />
  );
}
