import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSessionManager } from '@/hooks/useSession';
import type { AuthScreenProps } from '@/navigation/routes';

import { CodeEntryScreen } from './CodeEntryScreen';

export function SignInCodeScreen({ navigation, route }: AuthScreenProps<'SignInCode'>): ReactElement {
  const { phone } = route.params;
  const { api } = useServices();
  const { signIn } = useSessionManager();

  return (
    <CodeEntryScreen
      canChangeNumber
      title="Sign in"
      subject="Sign-in"
      submitLabel="Continue"
      phone={phone}
      requestCode={() => api.requestSignInCode(phone)}
      verifyCode={(code) => signIn(phone, code)}
      onBack={navigation.goBack}
    />
  );
}
