import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useDialog } from '@/components/feedback/DialogProvider';
import { useFeedback } from '@/hooks/useFeedback';
import { useSessionManager } from '@/hooks/useSession';

/** For a user whose session has expired and who will not sign in on this device again. */
export function DiscardSessionButton(): ReactElement {
  const { discardExpiredSession } = useSessionManager();
  const { confirmAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove your data?',
      message: 'This phone’s records and photos are erased. Anything not synced is lost for good.',
      confirmLabel: 'Remove data',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardExpiredSession();
    showSuccess('Your data was removed from this phone');
  }

  return (
    <Button
      label="Remove my data from this phone"
      variant="text"
      tone="neutral"
      size="small"
      onPress={() => runAction(confirmDiscard)}
    />
  );
}
