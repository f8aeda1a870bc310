import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { OneTimeCodeField } from '@/components/form/OneTimeCodeField';
import { useForm } from '@/hooks/useForm';
import { useSessionManager } from '@/hooks/useSession';
import type { AuthScreenProps } from '@/navigation/routes';

export function SignInCodeScreen({ navigation, route }: AuthScreenProps<'SignInCode'>): ReactElement {
  const { signIn } = useSessionManager();
  const form = useForm({
    initialValues: { code: '' },
    schema: z.object({ code: z.string() }),
    onSubmit: ({ code }) => signIn(route.params.phone, code),
  });
  return (
    <FormScreen {...form} title="Enter your code" submitLabel="Continue" onClose={navigation.goBack}>
      <OneTimeCodeField name="code" label="6-digit code" onComplete={form.formik.submitForm} />
    </FormScreen>
  );
}
