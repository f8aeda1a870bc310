import { MovementEditScreen } from '@/screens/movements/MovementEditScreen';
import { MovementFormScreen } from '@/screens/movements/MovementFormScreen';
import { MovementRepairScreen } from '@/screens/movements/MovementRepairScreen';

import { Stack } from '../stack';

export const movementScreens = (
  <Stack.Group>
    <Stack.Screen name="MovementForm" component={MovementFormScreen} />
    <Stack.Screen name="MovementEdit" component={MovementEditScreen} />
    <Stack.Screen name="MovementRepair" component={MovementRepairScreen} />
  </Stack.Group>
);
