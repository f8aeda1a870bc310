import { Stack } from '../stack';

export const plannerScreens = <Stack.Group>{null}</Stack.Group>;
