import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { AccountContext, useSessionManager } from '@/hooks/useSession';
import type { Account } from '@/session/account';
import type { SessionState } from '@/session/sessionManager';
import { createAccountStore } from '@/store/store';
import { useNavigationTheme } from '@/theme';

import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';

type Props = { readonly session: Exclude<SessionState, { status: 'restoring' }> };

export function RootNavigator({ session }: Props): ReactElement {
  const theme = useNavigationTheme();
  const { restoreSession } = useSessionManager();

  switch (session.status) {
    case 'restoreFailed':
      return (
        <Screen>
          <ErrorState title="Your register could not be opened" onRetry={restoreSession} />
        </Screen>
      );
    case 'signedOut':
      return (
        <NavigationContainer theme={theme}>
          <AuthNavigator session={session} />
        </NavigationContainer>
      );
    case 'signedIn':
      return (
        <AccountProvider account={session.account}>
          <NavigationContainer theme={theme}>
            <AccountNavigator />
          </NavigationContainer>
        </AccountProvider>
      );
  }
}

function AccountProvider({
  account,
  children,
}: {
  readonly account: Account;
  readonly children: ReactNode;
}): ReactElement {
  const [store] = useState(() => createAccountStore(account));
  return (
    <AccountContext value={account}>
      <Provider store={store}>{children}</Provider>
    </AccountContext>
  );
}
