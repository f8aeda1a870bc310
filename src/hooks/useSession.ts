import { createContext } from 'react';

import { useRequiredContext } from '@/components/useRequiredContext';
import type { Account } from '@/session/account';
import type { SessionManager } from '@/session/sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
