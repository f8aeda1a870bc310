import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  getMovementDefaults,
  listSelectablePlaces,
  type MovementFormData,
} from '@/models/movements/defaults';
import type { MovementMode } from '@/models/movements/drafts';
import {
  movementFormSchema,
  type MovementFormOutput,
  type MovementFormValues,
} from '@/models/movements/form';
import { describeRecordedMovement } from '@/models/movements/movementText';
import { listReasons } from '@/models/movements/reasons';
import { validateGroupMovement } from '@/models/movements/rules';
import { describeViolation } from '@/models/movements/violationText';
import type { MainStackParamList, StackNavigation } from '@/navigation/routes';
import {
  useDeleteMovementsMutation,
  useListHorsesWithLatestMovementQuery,
  useRecordMovementsMutation,
} from '@/store/movementsApi';

import { useDefaultValues } from '../useDefaultValues';
import { useFeedback } from '../useFeedback';
import { useNow } from '../useNow';
import { useScreenForm } from '../useScreenForm';
import type { MovementForm } from './movementForm';
import { useConfirmDeath } from './useConfirmDeath';
import { useQuickFixes } from './useQuickFixes';

interface NewMovementForm extends MovementForm {
  readonly changeMode: (mode: MovementMode) => void;
}

export function useMovementForm(
  params: MainStackParamList['MovementForm'],
  routeData: MovementFormData,
): NewMovementForm {
  const navigation = useNavigation<StackNavigation>();
  const [recordMovements, { isLoading, isSuccess }] = useRecordMovementsMutation();
  const [deleteMovements] = useDeleteMovementsMutation();
  const { showSuccess } = useFeedback();
  const confirmDeath = useConfirmDeath();
  const now = useNow();
  const [openedAt] = useState(now);

  const initialDefaults = getMovementDefaults(params.mode, routeData, openedAt);
  const { formProps, skipDiscardPrompt } = useScreenForm<MovementFormValues, MovementFormOutput>({
    initialValues: {
      ...initialDefaults,
      horseIds: params.horseIds,
      mode: params.mode,
      placeId: initialDefaults.placeId ?? null,
      at: params.at ?? initialDefaults.at,
      note: '',
    },
    schema: movementFormSchema,
    confirmSubmit,
    onSubmit: saveMovement,
  });
  const { formik } = formProps;
  const { values } = formik;

  const { data: horses = routeData.horses, refetch } = useListHorsesWithLatestMovementQuery(values.horseIds);
  const data = { ...routeData, horses };
  const { places } = data;
  useDefaultValues(formik, getMovementDefaults(values.mode, data, openedAt, values.reason));

  // Once saved, the movement would conflict with itself until the screen has closed.
  const failure = isLoading || isSuccess ? null : validateGroupMovement(values, horses, { places, now });
  const actions = useQuickFixes(failure, { formik, changeMode, skipDiscardPrompt });

  async function confirmSubmit(movement: MovementFormOutput): Promise<boolean> {
    // `failure` can be outdated directly after a quick fix, while the query is still refreshing.
    const currentHorses = await refetch().unwrap();
    if (validateGroupMovement(movement, currentHorses, { places, now })) return false;
    return movement.reason !== 'death' || confirmDeath(currentHorses);
  }

  async function saveMovement(movement: MovementFormOutput): Promise<void> {
    const movementIds = await recordMovements(movement).unwrap();
    showSuccess(describeRecordedMovement(movement, horses, places), () =>
      deleteMovements(movementIds).unwrap(),
    );
    const [horseId, ...otherHorseIds] = movement.horseIds;
    if (!horseId || otherHorseIds.length > 0 || params.isPrerequisite) navigation.goBack();
    else navigation.popTo('HorseDetail', { horseId, tab: 'movements' });
  }

  function changeMode(mode: MovementMode, placeId?: string | null): void {
    if (mode === values.mode) return;
    const defaults = getMovementDefaults(mode, data, openedAt);
    void formik.setValues({
      ...values,
      mode,
      placeId: placeId ?? defaults.placeId ?? null,
      reason: defaults.reason,
    });
  }

  return {
    formProps,
    selectablePlaces: listSelectablePlaces(values.mode, data),
    reasons: listReasons(values.mode, {
      previous: horses.find((horse) => horse.latestMovement)?.latestMovement,
    }),
    ruleError: failure && { ...describeViolation(failure.violation, failure.horses, places), actions },
    changeMode,
  };
}
