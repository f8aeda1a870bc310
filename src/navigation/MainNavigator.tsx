import type { ReactElement } from 'react';

import { useFormRecovery } from '@/hooks/photos/useFormRecovery';

import { TabNavigator } from './TabNavigator';
import type { TabParamList } from './routes';
import { careScreens } from './screenGroups/care';
import { horseScreens } from './screenGroups/horse';
import { movementScreens } from './screenGroups/movement';
import { notificationScreens } from './screenGroups/notification';
import { plannerScreens } from './screenGroups/planner';
import { prescriptionScreens } from './screenGroups/prescription';
import { settingsScreens } from './screenGroups/settings';
import { Stack } from './stack';

export function MainNavigator({ initialTab }: { readonly initialTab: keyof TabParamList }): ReactElement {
  useFormRecovery();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <TabNavigator initialTab={initialTab} />}</Stack.Screen>
      {horseScreens}
      {movementScreens}
      {careScreens}
      {prescriptionScreens}
      {plannerScreens}
      {notificationScreens}
      {settingsScreens}
    </Stack.Navigator>
  );
}
