import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MovementMode } from '@/models/movements/drafts';
import type { CareKind } from '@/models/records';
import type { DateString, Timestamp } from '@/utils/dates';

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

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  HorseDetail: { horseId: string; tab?: 'movements' | 'care' | 'plan' | 'prescriptions' };
  /** `placeId` preselects the place of a new horse's first entry. */
  HorseForm: { horseId?: string; placeId?: string } | undefined;
  PlaceDetail: { placeId: string };
  PlaceForm: { placeId?: string } | undefined;
  ArchivedPlaces: undefined;

  MovementForm: {
    horseIds: string[];
    mode: MovementMode;
    /** The place of an entry or an exit, or the destination of a move. */
    placeId?: string;
    at?: Timestamp;
    /** Another action needs this movement first. The horses and the mode are fixed, and saving goes back. */
    isPrerequisite?: boolean;
  };
  MovementEdit: { movementId: string };
  /** Adds the movement that is missing before `nextMovementId`. */
  MovementRepair: { nextMovementId: string };

  CareForm: {
    horseIds: string[];
    kind?: CareKind;
    /** The health act that saving completes. */
    plannedActId?: string;
  };
  CareEdit: { careActId: string };

  PrescriptionDetail: { prescriptionId: string };
  PrescriptionForm: { horseIds: string[] };
  PrescriptionEdit: { prescriptionId: string };
  PageViewer: { pageKeys: string[]; initialIndex?: number };

  PlannedActDetail: { plannedActId: string };
  PlannedActForm: { horseIds?: string[]; day?: DateString } | undefined;
  PlannedActEdit: { plannedActId: string };
  PlannerHistory: undefined;

  Notifications: undefined;
  NotificationSettings: undefined;

  AccountDetails: undefined;
  RejectedChanges: undefined;
  Referral: undefined;
  ReferralCode: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: undefined;
};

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
