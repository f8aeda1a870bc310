import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import type { ScreenProps } from '@/navigation/routes';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries } from '@/store/queryResult';

import { PlaceList } from './PlaceList';
import { QueryBoundary } from '../shared/QueryBoundary';

export function ArchivedPlacesScreen({ navigation }: ScreenProps<'ArchivedPlaces'>): ReactElement {
  const query = combineQueries({ places: useListPlacesQuery(), horses: useListHorsesQuery() });

  return (
    <Screen header={<StackHeader title="Archived places" onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {({ places, horses }) =>
          places.some((place) => place.archived) ? (
            <PlaceList places={places.filter((place) => place.archived)} horses={horses} />
          ) : (
            <EmptyState
              illustration="places"
              title="No archived places"
              message="All your places are in use."
              action={{ label: 'Back to Places', onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
