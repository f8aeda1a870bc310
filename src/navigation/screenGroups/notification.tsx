import { Stack } from '../stack';

export const notificationScreens = <Stack.Group>{null}</Stack.Group>;
