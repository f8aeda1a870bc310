import { Stack } from '../stack';

export const careScreens = <Stack.Group>{null}</Stack.Group>;
