import { AccountDetailsScreen } from '@/screens/settings/AccountDetailsScreen';
import { DeleteAccountCodeScreen } from '@/screens/settings/DeleteAccountCodeScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ReferralCodeScreen } from '@/screens/settings/ReferralCodeScreen';
import { ReferralScreen } from '@/screens/settings/ReferralScreen';
import { RejectedChangesScreen } from '@/screens/settings/RejectedChangesScreen';

import { Stack } from '../stack';

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
    <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
    <Stack.Screen name="Referral" component={ReferralScreen} />
    <Stack.Screen name="ReferralCode" component={ReferralCodeScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="DeleteAccountCode" component={DeleteAccountCodeScreen} />
  </Stack.Group>
);
