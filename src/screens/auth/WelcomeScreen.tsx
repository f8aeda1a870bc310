import type { ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import { phoneFormSchema, toCountryCode } from '@/models/phone';
import type { AuthScreenProps } from '@/navigation/routes';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { api, regionCode } = useServices();
  const form = useForm({
    initialValues: { country: toCountryCode(regionCode), number: '' },
    schema: phoneFormSchema,
    onSubmit: async (phone) => {
      await api.requestSignInCode(phone);
      navigation.navigate('SignInCode', { phone });
    },
  });
  return (
    <FormScreen {...form} title="Equistre" submitLabel="Send code">
      <TextField name="number" label="Phone number" inputMode="tel" />
    </FormScreen>
  );
}
