import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import { findOtherEndOfStay, getEditTarget, planEdit } from '@/models/movements/editing';
import {
  movementFormSchema,
  type MovementFormOutput,
  type MovementFormValues,
} from '@/models/movements/form';
import { findAdjacentMovements, type HorseWithHistory, type MovementDraft } from '@/models/movements/history';
import { describeMovement, getPlaceName } from '@/models/movements/movementText';
import { listReasons } from '@/models/movements/reasons';
import { describeViolation } from '@/models/movements/violationText';
import { isOldRecord, OLD_RECORD_DIALOG } from '@/models/recordAge';
import type { Place } from '@/models/records';
import { useEditMovementMutation } from '@/store/movementsApi';

import { useDefaultValues } from '../useDefaultValues';
import { useFeedback } from '../useFeedback';
import { useNow } from '../useNow';
import { useScreenForm } from '../useScreenForm';
import type { MovementForm } from './movementForm';
import { useConfirmDeath } from './useConfirmDeath';
import { useDeleteMovement } from './useDeleteMovement';

interface MovementEditForm extends MovementForm {
  readonly requestDeletion: () => void;
}

export function useMovementEditForm(
  horse: HorseWithHistory,
  openedMovement: MovementDraft,
  places: readonly Place[],
): MovementEditForm {
  const navigation = useNavigation();
  const [editMovement] = useEditMovementMutation();
  const deleteMovement = useDeleteMovement(horse, places);
  const { showSuccess } = useFeedback();
  const { confirmAction } = useDialog();
  const confirmDeath = useConfirmDeath();
  const now = useNow();

  const target = getEditTarget(horse.history, openedMovement);
  const { mode, movement, transferExit } = target;
  const storedValues = {
    mode,
    placeId: movement.placeId,
    reason: movement.reason,
    at: movement.at,
    counterpart: movement.counterpart ?? '',
    note: movement.note ?? '',
  };
  const { formProps, skipDiscardPrompt } = useScreenForm<MovementFormValues, MovementFormOutput>({
    initialValues: { ...storedValues, horseIds: [horse.id] },
    schema: movementFormSchema,
    confirmSubmit,
    onSubmit: async ({ placeId, at, reason, counterpart, note }) => {
      await editMovement({ movementId: movement.id, placeId, at, reason, counterpart, note }).unwrap();
      showSuccess('Movement saved');
      navigation.goBack();
    },
  });
  useDefaultValues(formProps.formik, storedValues);

  const { placeId, reason, at, counterpart, note } = formProps.formik.values;
  const details = {
    placeId: placeId ?? movement.placeId,
    reason: reason ?? movement.reason,
    at,
    counterpart: counterpart || null,
    note: note || null,
  };
  const plan = planEdit(horse, target, details, { places, now });
  const isNewDeath = reason === 'death' && movement.reason !== 'death';
  const otherEndOfStay = findOtherEndOfStay(horse.history, movement);

  async function confirmSubmit(): Promise<boolean> {
    if ('violation' in plan) return false;
    const changedIds = plan.drafts.map(({ id }) => id);
    const changesOldRecord = horse.history.some(
      (stored) => changedIds.includes(stored.id) && isOldRecord(stored.at, now),
    );
    if (changesOldRecord && !(await confirmAction(OLD_RECORD_DIALOG))) return false;
    return !isNewDeath || confirmDeath([horse]);
  }

  return {
    formProps,
    selectablePlaces: places.filter(
      ({ id, archived }) => id === movement.placeId || (!archived && id !== transferExit?.placeId),
    ),
    reasons: [
      ...new Set([...listReasons(mode, findAdjacentMovements(horse.history, movement)), movement.reason]),
    ],
    ruleError: 'violation' in plan ? describeViolation(plan.violation, [horse], places) : null,
    placeLabel: transferExit && `From ${getPlaceName(places, transferExit.placeId)} to`,
    placeHint:
      otherEndOfStay && placeId !== movement.placeId
        ? `This also changes the ${describeMovement(otherEndOfStay, places)}.`
        : undefined,
    timeHint: isNewDeath
      ? 'If the horse died while away, keep the day it left and put the date of death in a note.'
      : undefined,
    requestDeletion: () =>
      deleteMovement(movement, () => {
        skipDiscardPrompt();
        navigation.goBack();
      }),
  };
}
