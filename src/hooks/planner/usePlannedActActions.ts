import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import type { PlannedActWithHorses } from '@/models/planner/plannedAct';
import { getNextDueAt } from '@/models/planner/recurrence';
import { describeActDeletion } from '@/selectors/plannedActText';
import {
  useCompletePlannedActMutation,
  useDeletePlannedActMutation,
  useReopenPlannedActMutation,
  useSkipPlannedActMutation,
} from '@/store/plannedActsApi';
import { formatRelativeDayInSentence } from '@/utils/dateFormat';

import { useFeedback } from '../useFeedback';

interface PlannedActActions {
  /** A health act opens the Care form, which completes it on saving. */
  readonly completeAct: (act: PlannedActWithHorses) => void;
  readonly skipAct: (act: PlannedActWithHorses) => void;
  readonly reopenAct: (act: PlannedActWithHorses) => void;
  /** Asks first, and leaves the current screen afterwards. */
  readonly deleteAct: (act: PlannedActWithHorses) => void;
}

export function usePlannedActActions(): PlannedActActions {
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const [completePlannedAct] = useCompletePlannedActMutation();
  const [skipPlannedAct] = useSkipPlannedActMutation();
  const [reopenPlannedAct] = useReopenPlannedActMutation();
  const [deletePlannedAct] = useDeletePlannedActMutation();

  function showFinished(act: PlannedActWithHorses, status: 'done' | 'skipped'): void {
    const nextDueAt = getNextDueAt(act.dueAt, act);
    const suffix = nextDueAt ? `. Next: ${formatRelativeDayInSentence(nextDueAt)}` : '';
    showSuccess(`${act.title} ${status}${suffix}`, () => reopenPlannedAct(act.id).unwrap());
  }

  function completeAct(act: PlannedActWithHorses): void {
    if (act.category === 'health') {
      const horseIds = act.horses.map((horse) => horse.id);
      navigation.navigate('CareForm', { horseIds, kind: act.careKind ?? undefined, plannedActId: act.id });
      return;
    }
    runAction(async () => {
      await completePlannedAct({ plannedActId: act.id }).unwrap();
      showFinished(act, 'done');
    });
  }

  function skipAct(act: PlannedActWithHorses): void {
    runAction(async () => {
      await skipPlannedAct(act.id).unwrap();
      showFinished(act, 'skipped');
    });
  }

  function reopenAct(act: PlannedActWithHorses): void {
    runAction(async () => {
      await reopenPlannedAct(act.id).unwrap();
      showSuccess(`${act.title} is planned again${act.doneCareActId ? '. Its care record is kept.' : ''}`);
    });
  }

  function deleteAct(act: PlannedActWithHorses): void {
    runAction(async () => {
      const isConfirmed = await confirmAction({
        title: `Delete “${act.title}”?`,
        message: describeActDeletion(act),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deletePlannedAct(act.id).unwrap();
      showSuccess(`${act.title} deleted`);
      navigation.goBack();
    });
  }

  return {
    completeAct: (act) => runUnlessDoubleTap(() => completeAct(act)),
    skipAct: (act) => runUnlessDoubleTap(() => skipAct(act)),
    reopenAct: (act) => runUnlessDoubleTap(() => reopenAct(act)),
    deleteAct,
  };
}
