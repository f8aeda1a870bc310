import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import { proposeDeletion } from '@/models/movements/deletion';
import { describeDeletion } from '@/models/movements/deletionText';
import type { HorseWithHistory, MovementDraft } from '@/models/movements/history';
import { getMovementNoun } from '@/models/movements/movementText';
import type { DeletionViolation } from '@/models/movements/violation';
import { describeViolation } from '@/models/movements/violationText';
import type { Place } from '@/models/records';
import type { StackNavigation } from '@/navigation/routes';
import { useDeleteMovementsMutation } from '@/store/movementsApi';

import { useFeedback } from '../useFeedback';

/** Returns a function that confirms and deletes a movement, or leads to the later one that prevents it. */
export function useDeleteMovement(
  horse: HorseWithHistory,
  places: readonly Place[],
): (movement: MovementDraft, onDeleted?: () => void) => void {
  const navigation = useNavigation<StackNavigation>();
  const { confirmAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const [deleteMovements] = useDeleteMovementsMutation();

  async function offerDependentMovement(violation: DeletionViolation): Promise<void> {
    const { title, body } = describeViolation(violation, [horse], places);
    const confirmLabel = `Open that ${getMovementNoun(violation.movement)}`;
    if (
      await confirmAction({ title: 'This can’t be deleted yet', message: `${title} ${body}`, confirmLabel })
    ) {
      navigation.push('MovementEdit', { movementId: violation.movement.id });
    }
  }

  return (movement, onDeleted) =>
    runAction(async () => {
      const plan = proposeDeletion(horse.history, movement);
      if ('violation' in plan) return offerDependentMovement(plan.violation);

      const context = { places, now: new Date() };
      const { successMessage, ...dialog } = describeDeletion(horse.name, movement, plan.drafts, context);
      if (!(await confirmAction({ ...dialog, isDestructive: true }))) return;
      await deleteMovements(plan.drafts.map(({ id }) => id)).unwrap();
      showSuccess(successMessage);
      onDeleted?.();
    });
}
