import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useScrollProps } from '@/components/layout/useScrollProps';
import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import { groupBy } from '@/utils/collections';

import { PlaceCard } from './PlaceCard';

type Props = {
  readonly places: readonly Place[];
  readonly horses: readonly HorseSummary[];
  readonly emptyState?: ReactElement;
  readonly footer?: ReactElement | null;
};

export function PlaceList({ places, horses, emptyState, footer }: Props): ReactElement {
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const horsesByPlaceId = groupBy(horses, (horse) => horse.currentPlaceId);

  return (
    <FlatList
      {...scrollProps}
      data={places}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      renderItem={({ item: place }) => (
        <PlaceCard
          place={place}
          presentHorses={horsesByPlaceId.get(place.id) ?? []}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        />
      )}
    />
  );
}
