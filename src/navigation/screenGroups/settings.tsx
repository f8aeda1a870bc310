import { Stack } from '../stack';

export const settingsScreens = <Stack.Group>{null}</Stack.Group>;
