import { storeRemoteRecords } from '@/sync/remoteRecords';

import type { CodeFormOptions } from './useCodeForm';
import { useAccount } from '../useSession';

export function useReferralActivation(): CodeFormOptions {
  const { api, database, phone } = useAccount();
  return {
    subject: 'Activation',
    requestCode: () => api.requestCode(phone, 'referral'),
    verifyCode: async (code) => {
      const record = await api.activateReferral(phone, code);
      await database.write((transaction) =>
        storeRemoteRecords(transaction, [{ entity: 'referral', record }]),
      );
    },
  };
}
