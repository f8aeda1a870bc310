import { HorseDetailScreen } from '@/screens/horses/HorseDetailScreen';
import { HorseFormScreen } from '@/screens/horses/HorseFormScreen';
import { ArchivedPlacesScreen } from '@/screens/places/ArchivedPlacesScreen';
import { PlaceDetailScreen } from '@/screens/places/PlaceDetailScreen';
import { PlaceFormScreen } from '@/screens/places/PlaceFormScreen';

import { Stack } from '../stack';

export const horseScreens = (
  <Stack.Group>
    <Stack.Screen name="HorseDetail" component={HorseDetailScreen} />
    <Stack.Screen name="HorseForm" component={HorseFormScreen} />
    <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
    <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
    <Stack.Screen name="ArchivedPlaces" component={ArchivedPlacesScreen} />
  </Stack.Group>
);
