import { useState } from 'react';

import { useSnackbar } from '@/components/feedback/SnackbarProvider';

import { useFeedback } from '../useFeedback';
import { useAccount } from '../useSession';

interface ManualSync {
  /** True only during a sync that `startSync` began, so automatic syncs cause no flicker. */
  readonly isSyncing: boolean;
  readonly startSync: () => Promise<void>;
}

export function useManualSync(): ManualSync {
  const { photos, sync } = useAccount();
  const { runAction } = useFeedback();
  const { showSnackbar } = useSnackbar();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync(): Promise<void> {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
    if (sync.getActivity().isConnected) runAction(photos.retryUploads);
    else showSnackbar({ message: 'You’re offline. Sync will start when you’re connected.' });
  }

  return { isSyncing, startSync };
}
