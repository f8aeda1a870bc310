import { profileFormSchema, type ProfileFormValues } from '@/models/profile';
import type { Profile } from '@/models/records';
import { useSaveProfileMutation } from '@/store/profileApi';

import { useFeedback } from '../useFeedback';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

export function useProfileForm(
  { displayName, keeperNumber, country }: Profile,
  onSaved: () => void,
): ScreenForm<ProfileFormValues> {
  const [saveProfile] = useSaveProfileMutation();
  const { showSuccess } = useFeedback();

  return useScreenForm({
    initialValues: { displayName, keeperNumber: keeperNumber ?? '', country },
    schema: profileFormSchema,
    onSubmit: async (profile) => {
      await saveProfile(profile).unwrap();
      showSuccess('Account details saved');
      onSaved();
    },
  });
}
