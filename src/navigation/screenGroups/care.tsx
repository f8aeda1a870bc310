import { CareEditScreen } from '@/screens/care/CareEditScreen';
import { CareFormScreen } from '@/screens/care/CareFormScreen';

import { Stack } from '../stack';

export const careScreens = (
  <Stack.Group>
    <Stack.Screen name="CareForm" component={CareFormScreen} />
    <Stack.Screen name="CareEdit" component={CareEditScreen} />
  </Stack.Group>
);
