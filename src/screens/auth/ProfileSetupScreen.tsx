import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useProfileSetupForm } from '@/hooks/account/useProfileSetupForm';
import { useSignOut } from '@/hooks/account/useSignOut';

import { ProfileFields } from './ProfileFields';
import { VerifiedPhoneRow } from './VerifiedPhoneRow';

export function ProfileSetupScreen(): ReactElement {
  const form = useProfileSetupForm();
  const requestSignOut = useSignOut();

  return (
    <FormScreen {...form} title="Set up your profile" submitLabel="Continue">
      <Card>
        <VerifiedPhoneRow />
      </Card>
      <ProfileFields />
      <TextField
        name="referralCode"
        label="Referral code"
        isOptional
        hint="If another keeper invited you to Equistre."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label="Sign out" variant="text" size="small" onPress={requestSignOut} />
    </FormScreen>
  );
}
