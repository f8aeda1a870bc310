import type { ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { useAccount } from '@/hooks/useSession';
import { getPhoneCountry } from '@/models/phone';
import { profileFormSchema } from '@/models/profile';
import { useSaveProfileMutation } from '@/store/profileApi';

export function ProfileSetupScreen(): ReactElement {
  const { phone } = useAccount();
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm({
    initialValues: { displayName: '', keeperNumber: '', country: getPhoneCountry(phone) },
    schema: profileFormSchema,
    onSubmit: (profile) => saveProfile(profile).unwrap(),
  });
  return (
    <FormScreen {...form} title="Set up your profile" submitLabel="Continue">
      <TextField name="displayName" label="Name" autoCapitalize="words" />
      <TextField name="keeperNumber" label="Keeper number" isOptional />
    </FormScreen>
  );
}
