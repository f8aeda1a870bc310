import type { ReactElement } from 'react';

import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import { useAccount } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { CodeEntryScreen } from '../auth/CodeEntryScreen';

export function DeleteAccountCodeScreen({ navigation }: ScreenProps<'DeleteAccountCode'>): ReactElement {
  const { phone } = useAccount();
  const deletion = useAccountDeletion();

  return (
    <CodeEntryScreen
      {...deletion}
      isDestructive
      title="Confirm deletion"
      submitLabel="Delete my account"
      phone={phone}
      onBack={navigation.goBack}
    />
  );
}
