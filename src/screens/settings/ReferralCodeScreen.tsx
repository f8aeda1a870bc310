import type { ReactElement } from 'react';

import { useReferralActivation } from '@/hooks/account/useReferralActivation';
import { useFeedback } from '@/hooks/useFeedback';
import { useAccount } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { CodeEntryScreen } from '../auth/CodeEntryScreen';

export function ReferralCodeScreen({ navigation }: ScreenProps<'ReferralCode'>): ReactElement {
  const { phone } = useAccount();
  const activation = useReferralActivation();
  const { showSuccess } = useFeedback();

  async function verifyCode(code: string): Promise<void> {
    await activation.verifyCode(code);
    showSuccess('Referral activated');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CodeEntryScreen
      {...activation}
      title="Activate referral"
      submitLabel="Activate"
      phone={phone}
      verifyCode={verifyCode}
      onBack={navigation.goBack}
    />
  );
}
