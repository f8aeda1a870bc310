import { Stack } from '../stack';

export const movementScreens = <Stack.Group>{null}</Stack.Group>;
