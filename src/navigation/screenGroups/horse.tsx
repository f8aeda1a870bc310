import { PlaceFormScreen } from '@/screens/places/PlaceFormScreen';

import { Stack } from '../stack';

export const horseScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
  </Stack.Group>
);
