import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/feedback/ErrorState';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useManualSync } from '@/hooks/account/useManualSync';
import { useReferralActivation } from '@/hooks/account/useReferralActivation';
import { useServices } from '@/hooks/useServices';
import { formatInvitation } from '@/models/referral';
import type { ScreenProps } from '@/navigation/routes';
import { useGetReferralQuery } from '@/store/referralApi';

import { CodeRequestScreen } from './CodeRequestScreen';
import { ReferralDetails } from './ReferralDetails';
import { QueryBoundary } from '../shared/QueryBoundary';

export function ReferralScreen({ navigation }: ScreenProps<'Referral'>): ReactElement {
  const query = useGetReferralQuery();
  const activation = useReferralActivation();
  const { sharing } = useServices();
  const { showSnackbar } = useSnackbar();
  const { startSync } = useManualSync();
  const referral = query.data;
  const header = <StackHeader title="Referral" onBack={navigation.goBack} />;

  function shareCode(code: string): void {
    sharing
      .shareText(formatInvitation(code))
      .catch(() => showSnackbar({ message: 'Sharing didn’t open. Please try again.' }));
  }

  if (!referral) {
    return (
      <Screen header={header}>
        <QueryBoundary query={query}>
          {() => (
            <ErrorState
              title="No referral code yet"
              message="It arrives with this phone’s first sync, which needs a connection."
              onRetry={startSync}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  if (!referral.active) {
    return (
      <CodeRequestScreen {...activation} title="Referral" buttonLabel="Activate" codeRoute="ReferralCode">
        <ReferralDetails referral={referral} />
      </CodeRequestScreen>
    );
  }
  const footer = (
    <ActionBar>
      <Button label="Share code" icon="share-variant" onPress={() => shareCode(referral.code)} />
    </ActionBar>
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <ReferralDetails referral={referral} />
    </Screen>
  );
}
