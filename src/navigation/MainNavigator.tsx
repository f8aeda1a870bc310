import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useFormRecovery } from '@/hooks/photos/useFormRecovery';
import { CareEditScreen } from '@/screens/care/CareEditScreen';
import { CareFormScreen } from '@/screens/care/CareFormScreen';
import { HorseDetailScreen } from '@/screens/horses/HorseDetailScreen';
import { HorseFormScreen } from '@/screens/horses/HorseFormScreen';
import { MovementEditScreen } from '@/screens/movements/MovementEditScreen';
import { MovementFormScreen } from '@/screens/movements/MovementFormScreen';
import { MovementRepairScreen } from '@/screens/movements/MovementRepairScreen';
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { ArchivedPlacesScreen } from '@/screens/places/ArchivedPlacesScreen';
import { PlaceDetailScreen } from '@/screens/places/PlaceDetailScreen';
import { PlaceFormScreen } from '@/screens/places/PlaceFormScreen';
import { PlannedActDetailScreen } from '@/screens/planner/PlannedActDetailScreen';
import { PlannedActEditScreen } from '@/screens/planner/PlannedActEditScreen';
import { PlannedActFormScreen } from '@/screens/planner/PlannedActFormScreen';
import { PlannerHistoryScreen } from '@/screens/planner/PlannerHistoryScreen';
import { PageViewerScreen } from '@/screens/prescriptions/PageViewerScreen';
import { PrescriptionDetailScreen } from '@/screens/prescriptions/PrescriptionDetailScreen';
import {
  PrescriptionEditScreen,
  PrescriptionFormScreen,
} from '@/screens/prescriptions/PrescriptionFormScreen';
import { AccountDetailsScreen } from '@/screens/settings/AccountDetailsScreen';
import { DeleteAccountCodeScreen } from '@/screens/settings/DeleteAccountCodeScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ReferralCodeScreen } from '@/screens/settings/ReferralCodeScreen';
import { ReferralScreen } from '@/screens/settings/ReferralScreen';
import { RejectedChangesScreen } from '@/screens/settings/RejectedChangesScreen';

import { TabNavigator } from './TabNavigator';
import type { MainStackParamList, TabParamList } from './routes';

const Stack = createNativeStackNavigator<MainStackParamList>();

export function MainNavigator({ initialTab }: { readonly initialTab: keyof TabParamList }): ReactElement {
  useFormRecovery();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <TabNavigator initialTab={initialTab} />}</Stack.Screen>

      <Stack.Screen name="HorseDetail" component={HorseDetailScreen} />
      <Stack.Screen name="HorseForm" component={HorseFormScreen} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
      <Stack.Screen name="ArchivedPlaces" component={ArchivedPlacesScreen} />

      <Stack.Screen name="MovementForm" component={MovementFormScreen} />
      <Stack.Screen name="MovementEdit" component={MovementEditScreen} />
      <Stack.Screen name="MovementRepair" component={MovementRepairScreen} />

      <Stack.Screen name="CareForm" component={CareFormScreen} />
      <Stack.Screen name="CareEdit" component={CareEditScreen} />

      <Stack.Screen name="PrescriptionDetail" component={PrescriptionDetailScreen} />
      <Stack.Screen name="PrescriptionForm" component={PrescriptionFormScreen} />
      <Stack.Screen name="PrescriptionEdit" component={PrescriptionEditScreen} />
      {/* The iOS back swipe would compete with panning and paging. */}
      <Stack.Screen
        name="PageViewer"
        component={PageViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />

      <Stack.Screen name="PlannedActDetail" component={PlannedActDetailScreen} />
      <Stack.Screen name="PlannedActForm" component={PlannedActFormScreen} />
      <Stack.Screen name="PlannedActEdit" component={PlannedActEditScreen} />
      <Stack.Screen name="PlannerHistory" component={PlannerHistoryScreen} />

      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />

      <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
      <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
      <Stack.Screen name="Referral" component={ReferralScreen} />
      <Stack.Screen name="ReferralCode" component={ReferralCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeleteAccountCode" component={DeleteAccountCodeScreen} />
    </Stack.Navigator>
  );
}
