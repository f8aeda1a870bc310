import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Banner, type BannerProps } from '@/components/feedback/Banner';
import { FormErrorBanner } from '@/components/form/FormErrorBanner';
import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { usePhoneForm } from '@/hooks/account/usePhoneForm';
import { extractPhoneCountry } from '@/models/phone';
import type { AuthScreenProps } from '@/navigation/routes';
import type { SignedOutState } from '@/session/sessionManager';

import { CountryButton } from './CountryButton';
import { DiscardSessionButton } from './DiscardSessionButton';
import { WelcomeHeader } from './WelcomeHeader';

const NOTICES: Readonly<Record<SignedOutState['reason'], BannerProps | null>> = {
  noSession: null,
  expired: {
    icon: 'account-lock-outline',
    title: 'Please sign in again',
    body: 'Your session has ended. Changes that haven’t synced are kept on this phone.',
  },
  accountDeleted: { icon: 'check-circle-outline', title: 'Your account has been deleted' },
};

type Props = AuthScreenProps<'Welcome'> & { readonly session: SignedOutState };

export function WelcomeScreen({ navigation, session }: Props): ReactElement {
  const { formik, submitError } = usePhoneForm(session.reason === 'expired' ? session.phone : '', (phone) =>
    navigation.navigate('SignInCode', { phone }),
  );
  const notice = NOTICES[session.reason];

  return (
    <Screen extendsUnderStatusBar>
      <FormScrollView formik={formik}>
        <WelcomeHeader />
        {submitError ? <FormErrorBanner title={submitError} /> : notice && <Banner {...notice} />}
        <TextField
          name="number"
          label="Phone number"
          leading={<CountryButton name="country" variant="callingCode" />}
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="send"
          onChangeText={(number) => formik.setValues(extractPhoneCountry({ ...formik.values, number }))}
          onSubmitEditing={formik.submitForm}
        />
        <Button label="Send code" isLoading={formik.isSubmitting} onPress={formik.handleSubmit} />
        {session.reason === 'expired' ? (
          <DiscardSessionButton />
        ) : (
          <Text variant="caption" tone="neutral" align="center">
            We’ll text you a 6-digit code.{'\n'}Numbers from any country work.
          </Text>
        )}
      </FormScrollView>
    </Screen>
  );
}
