import { useMemo } from 'react';

import { useSnackbar } from '@/components/feedback/SnackbarProvider';

import { getSaveErrorMessage } from './saveErrorMessage';
import { useServices } from './useServices';

interface Feedback {
  /** Confirms a save with a haptic and a snackbar, which offers Undo when `undoSave` is given. */
  readonly showSuccess: (message: string, undoSave?: () => Promise<unknown>) => void;
  /** Runs a write that no form submits, such as a deletion, and shows its failure in a snackbar. */
  readonly runAction: (action: () => Promise<unknown>) => void;
}

export function useFeedback(): Feedback {
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();

  return useMemo(() => {
    function runAction(action: () => Promise<unknown>): void {
      action().catch((error: unknown) => {
        haptics.playFeedback('error');
        showSnackbar({ message: getSaveErrorMessage(error) });
      });
    }

    function showSuccess(message: string, undoSave?: () => Promise<unknown>): void {
      haptics.playFeedback('success');
      showSnackbar({ message, action: undoSave && { label: 'Undo', onPress: () => runAction(undoSave) } });
    }

    return { showSuccess, runAction };
  }, [haptics, showSnackbar]);
}
