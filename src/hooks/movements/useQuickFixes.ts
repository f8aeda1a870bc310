import { useNavigation } from '@react-navigation/native';
import type { FormikContextType } from 'formik';

import type { ButtonAction } from '@/components/Button';
import type { MovementMode } from '@/models/movements/drafts';
import type { MovementFormValues } from '@/models/movements/form';
import { getMovementNoun } from '@/models/movements/movementText';
import type { GroupViolation } from '@/models/movements/rules';
import type { Violation } from '@/models/movements/violation';
import type { MovementType } from '@/models/records';
import type { StackNavigation } from '@/navigation/routes';

interface QuickFixForm {
  readonly formik: FormikContextType<MovementFormValues>;
  /** A null `placeId` selects the default place of `mode`. */
  readonly changeMode: (mode: MovementMode, placeId: string | null) => void;
  readonly skipDiscardPrompt: () => void;
}

/** Returns the buttons that resolve `failure` in the form that records a movement. */
export function useQuickFixes(
  failure: GroupViolation | null,
  { formik: { values, setValues }, changeMode, skipDiscardPrompt }: QuickFixForm,
): ButtonAction[] {
  const navigation = useNavigation<StackNavigation>();
  if (!failure) return [];

  const horseIds = failure.horses.map(({ id }) => id);
  const otherHorseIds = values.horseIds.filter((id) => !horseIds.includes(id));
  const hasOtherHorses = otherHorseIds.length > 0;
  const onlyHorse = failure.horses.length === 1 ? failure.horses[0] : undefined;

  function updateValues(changes: Partial<MovementFormValues>): void {
    void setValues({ ...values, ...changes });
  }

  // The prerequisite gets this form's time, so that this form can still be saved after it.
  function openPrerequisite(mode: MovementType, placeId?: string): void {
    navigation.push('MovementForm', { horseIds, mode, placeId, at: values.at, isPrerequisite: true });
  }

  function recordEntry(): void {
    if (values.mode === 'exit') openPrerequisite('entry', values.placeId ?? undefined);
    else if (hasOtherHorses) openPrerequisite('entry');
    else changeMode('entry', values.placeId);
  }

  function editLastExit(movementId: string): void {
    if (hasOtherHorses) return navigation.navigate('MovementEdit', { movementId });
    // The edit takes the place of this form, so only typed text is worth the discard prompt.
    if (!values.counterpart && !values.note) skipDiscardPrompt();
    navigation.replace('MovementEdit', { movementId });
  }

  function createExitFix(placeId: string): ButtonAction {
    return { label: 'Record exit', icon: 'logout', onPress: () => openPrerequisite('exit', placeId) };
  }

  function listLastExitFixes(): ButtonAction[] {
    const movementId = onlyHorse?.latestMovement?.id;
    if (!movementId) return [];
    return [{ label: 'Edit last exit', icon: 'pencil-outline', onPress: () => editLastExit(movementId) }];
  }

  function listFixes(violation: Violation): ButtonAction[] {
    switch (violation.code) {
      case 'horse_at_other_place':
        return [
          createExitFix(violation.placeId),
          {
            label: 'Move instead',
            icon: 'swap-horizontal',
            onPress: () => changeMode('move', values.placeId),
          },
        ];
      case 'horse_at_same_place':
        return values.mode === 'entry' ? [createExitFix(violation.placeId)] : [];
      case 'exit_from_other_place':
        // Changing the place would only pass the violation on to the other horses.
        if (hasOtherHorses) return [];
        return [
          {
            label: 'Use that place',
            icon: 'map-marker',
            onPress: () => updateValues({ placeId: violation.placeId }),
          },
        ];
      case 'horse_absent':
        return [{ label: 'Record entry', icon: 'login', onPress: recordEntry }, ...listLastExitFixes()];
      case 'horse_deceased':
        return listLastExitFixes();
      case 'before_latest':
        return [
          {
            label: 'Use that time',
            icon: 'clock-outline',
            onPress: () => updateValues({ at: violation.movement.at }),
          },
          {
            label: `Edit that ${getMovementNoun(violation.movement)}`,
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('MovementEdit', { movementId: violation.movement.id }),
          },
        ];
      case 'before_birth_date':
        if (!onlyHorse) return [];
        return [
          {
            label: 'Edit birth date',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('HorseForm', { horseId: onlyHorse.id }),
          },
        ];
      default:
        return [];
    }
  }

  const fixes = listFixes(failure.violation);
  if (!hasOtherHorses) return fixes;
  const label = `Continue without ${onlyHorse?.name ?? 'them'}`;
  return [...fixes, { label, onPress: () => updateValues({ horseIds: otherHorseIds }) }];
}
