import { useNavigation } from '@react-navigation/native';

import {
  movementFormSchema,
  type MovementFormOutput,
  type MovementFormValues,
} from '@/models/movements/form';
import type { MovementHorse } from '@/models/movements/history';
import { listReasons } from '@/models/movements/reasons';
import { validateRepair, type MissingMovement } from '@/models/movements/repair';
import { describeViolation } from '@/models/movements/violationText';
import type { Place } from '@/models/records';
import { useInsertMissingMovementMutation } from '@/store/movementsApi';
import { formatDateTime } from '@/utils/dateFormat';

import { useFeedback } from '../useFeedback';
import { useNow } from '../useNow';
import { useScreenForm } from '../useScreenForm';
import type { MovementForm } from './movementForm';

function describeTimeRange({ previous, next }: MissingMovement): string {
  if (!previous) return `${formatDateTime(next.at)} or earlier.`;
  if (previous.at === next.at) return 'The same time as the movements before and after it.';
  return `Between ${formatDateTime(previous.at)} and ${formatDateTime(next.at)}.`;
}

export function useMovementRepairForm(
  horse: MovementHorse,
  missing: MissingMovement,
  places: readonly Place[],
): MovementForm {
  const navigation = useNavigation();
  const [insertMissingMovement] = useInsertMissingMovementMutation();
  const { showSuccess } = useFeedback();
  const now = useNow();
  const { mode, placeId, next } = missing;

  const { formProps } = useScreenForm<MovementFormValues, MovementFormOutput>({
    initialValues: {
      horseIds: [horse.id],
      mode,
      placeId,
      reason: mode === 'move' ? 'transfer' : null,
      at: next.at,
      counterpart: '',
      note: '',
    },
    schema: movementFormSchema,
    confirmSubmit: async (output) => !validateRepair(horse, missing, output, now),
    onSubmit: async ({ at, reason, counterpart, note }) => {
      await insertMissingMovement({ nextMovementId: next.id, at, reason, counterpart, note }).unwrap();
      showSuccess(`Missing ${mode} added`);
      navigation.goBack();
    },
  });
  const violation = validateRepair(horse, missing, formProps.formik.values, now);

  return {
    formProps,
    selectablePlaces: places.filter(({ id }) => id === placeId),
    reasons: listReasons(mode, missing),
    ruleError: violation && describeViolation(violation, [horse], places),
    timeHint: describeTimeRange(missing),
  };
}
