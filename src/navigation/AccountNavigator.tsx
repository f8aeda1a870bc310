import { useState, type ReactElement } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { InitialSyncScreen } from '@/screens/auth/InitialSyncScreen';
import { ProfileSetupScreen } from '@/screens/auth/ProfileSetupScreen';
import { useGetSetupStepQuery } from '@/store/profileApi';

import { MainNavigator } from './MainNavigator';

/** Leads a signed-in user through the first sync and profile setup, then shows the app. */
export function AccountNavigator(): ReactElement {
  const query = useGetSetupStepQuery();
  const [isNewAccount, setIsNewAccount] = useState(false);
  if (query.data === 'profile' && !isNewAccount) setIsNewAccount(true);

  switch (query.data) {
    case 'initialSync':
      return <InitialSyncScreen />;
    case 'profile':
      return <ProfileSetupScreen />;
    case 'complete':
      return <MainNavigator initialTab={isNewAccount ? 'Places' : 'Horses'} />;
    case undefined:
      return <Screen>{query.isError && <ErrorState onRetry={query.refetch} />}</Screen>;
  }
}
