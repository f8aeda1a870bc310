import { Stack } from '../stack';

export const prescriptionScreens = <Stack.Group>{null}</Stack.Group>;
