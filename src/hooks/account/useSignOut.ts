import { useDialog } from '@/components/feedback/DialogProvider';
import type { SqlReader } from '@/storage/database';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { countPendingPhotos } from '@/storage/repositories/photos';
import { formatCount, formatNameList } from '@/utils/text';

import { useFeedback } from '../useFeedback';
import { useAccount, useSessionManager } from '../useSession';

/** Returns "2 changes and 1 photo", or an empty string when the server has everything. */
async function describeUnsyncedData(reader: SqlReader): Promise<string> {
  const { pendingCount, rejectedCount } = await countPendingChanges(reader);
  const countByNoun = { change: pendingCount + rejectedCount, photo: await countPendingPhotos(reader) };
  return formatNameList(
    Object.entries(countByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}

/** Returns a function that signs out after a confirmation, which names anything that would be lost. */
export function useSignOut(): () => void {
  const { database } = useAccount();
  const { signOut } = useSessionManager();
  const { confirmAction } = useDialog();
  const { runAction } = useFeedback();

  async function confirmSignOut(): Promise<boolean> {
    const unsyncedData = await database.read(describeUnsyncedData);
    if (unsyncedData) {
      return confirmAction({
        title: 'Not everything is synced',
        message: `If you sign out now, ${unsyncedData} saved only on this phone will be lost for good.`,
        confirmLabel: 'Discard and sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      });
    }
    return confirmAction({
      title: 'Sign out?',
      message: 'Your records stay in your account. They and their reminders are removed from this phone.',
      confirmLabel: 'Yes, sign out',
    });
  }

  return () =>
    runAction(async () => {
      if (await confirmSignOut()) await signOut();
    });
}
