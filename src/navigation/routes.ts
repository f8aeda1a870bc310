import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CareRoutes } from './areaRoutes/care';
import type { HorseRoutes } from './areaRoutes/horse';
import type { MovementRoutes } from './areaRoutes/movement';
import type { NotificationRoutes } from './areaRoutes/notification';
import type { PlannerRoutes } from './areaRoutes/planner';
import type { PrescriptionRoutes } from './areaRoutes/prescription';
import type { SettingsRoutes } from './areaRoutes/settings';

export type AuthStackParamList = {
  Welcome: undefined;
  SignInCode: { phone: string };
};

export type TabParamList = {
  Horses: undefined;
  Places: undefined;
  Planner: undefined;
  Register: undefined;
  Settings: undefined;
};

export type MainStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & HorseRoutes &
  MovementRoutes &
  CareRoutes &
  PrescriptionRoutes &
  PlannerRoutes &
  NotificationRoutes &
  SettingsRoutes;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;
export type ScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;

/** The type argument of `useNavigation` where `push`, `replace` or `popTo` is needed. */
export type StackNavigation = ScreenProps<keyof MainStackParamList>['navigation'];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParamList {}
  }
}
