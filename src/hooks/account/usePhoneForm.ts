import { extractPhoneCountry, phoneFormSchema, toCountryCode, type PhoneFormValues } from '@/models/phone';

import { getRequestErrorMessage } from './requestErrorMessage';
import { useForm, type Form } from '../useForm';
import { useServices } from '../useServices';

/** `initialPhone` is in E.164, or empty. */
export function usePhoneForm(
  initialPhone: string,
  onCodeSent: (phone: string) => void,
): Form<PhoneFormValues> {
  const { api, regionCode } = useServices();

  return useForm({
    initialValues: extractPhoneCountry({ country: toCountryCode(regionCode), number: initialPhone }),
    schema: phoneFormSchema,
    getErrorMessage: (error) => getRequestErrorMessage(error, 'Sign-in'),
    onSubmit: async (phone) => {
      await api.requestSignInCode(phone);
      onCodeSent(phone);
    },
  });
}
