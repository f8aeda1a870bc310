import { getPhoneCountry } from '@/models/phone';
import { profileSetupSchema, type ProfileSetupValues } from '@/models/profile';
import { ValidationError } from '@/models/validation';
import { useSaveProfileMutation } from '@/store/profileApi';

import { getRequestErrorMessage } from './requestErrorMessage';
import { useForm, type Form } from '../useForm';
import { useAccount } from '../useSession';

export function useProfileSetupForm(): Form<ProfileSetupValues> {
  const { api, phone } = useAccount();
  const [saveProfile] = useSaveProfileMutation();
  const initialValues: ProfileSetupValues = {
    displayName: '',
    keeperNumber: '',
    country: getPhoneCountry(phone),
    referralCode: '',
  };

  function redeemReferralCode(code: string): Promise<void> {
    return api.redeemReferralCode(code).catch((error: unknown) => {
      throw new ValidationError('referralCode', getRequestErrorMessage(error, 'Checking a referral code'));
    });
  }

  return useForm({
    initialValues,
    schema: profileSetupSchema,
    onSubmit: async ({ referralCode, ...profile }) => {
      // Saving the profile closes the screen, so the code is checked first.
      if (referralCode) await redeemReferralCode(referralCode);
      await saveProfile(profile).unwrap();
    },
  });
}
