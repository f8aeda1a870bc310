import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { TabBarIcon } from '@/components/layout/TabBarIcon';
import { useTabBarOptions } from '@/components/layout/useTabBarOptions';
import { useOpenPressedReminder } from '@/hooks/notifications/useOpenPressedReminder';
import { HorsesScreen } from '@/screens/horses/HorsesScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { PlannerScreen } from '@/screens/planner/PlannerScreen';
import { RegisterScreen } from '@/screens/register/RegisterScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Readonly<Record<keyof TabParamList, IconName>> = {
  Horses: 'horse-variant',
  Places: 'barn',
  Planner: 'calendar-month-outline',
  Register: 'book-open-outline',
  Settings: 'cog-outline',
};

export function TabNavigator({ initialTab }: { readonly initialTab: keyof TabParamList }): ReactElement {
  const tabBarOptions = useTabBarOptions();
  useOpenPressedReminder();
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      screenOptions={({ route }) => ({
        ...tabBarOptions,
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({ focused }) => <TabBarIcon icon={TAB_ICONS[route.name]} isFocused={focused} />,
      })}
    >
      <Tab.Screen name="Horses" component={HorsesScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
      <Tab.Screen name="Register" component={RegisterScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
