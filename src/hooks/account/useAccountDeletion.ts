import type { CodeFormOptions } from './useCodeForm';
import { useAccount, useSessionManager } from '../useSession';

export function useAccountDeletion(): CodeFormOptions {
  const { api, phone } = useAccount();
  const { deleteAccount } = useSessionManager();
  return {
    subject: 'Deleting your account',
    requestCode: () => api.requestCode(phone, 'account_deletion'),
    verifyCode: deleteAccount,
  };
}
