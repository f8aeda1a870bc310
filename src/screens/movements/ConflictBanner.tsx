import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/components/Button';
import { Banner } from '@/components/feedback/Banner';
import { OptionSheet, type SheetOption } from '@/components/feedback/OptionSheet';
import { useDeleteMovement } from '@/hooks/movements/useDeleteMovement';
import { MOVEMENT_REASON_LABELS } from '@/models/labels';
import { describeConflict } from '@/models/movements/conflictText';
import type { Conflict } from '@/models/movements/conflicts';
import { getEditTarget } from '@/models/movements/editing';
import type { HorseWithHistory, MovementDraft } from '@/models/movements/history';
import { describeMovement, getMovementNoun } from '@/models/movements/movementText';
import { getMissingMovement } from '@/models/movements/repair';
import type { Place } from '@/models/records';
import { createThemedStyles } from '@/theme';
import { joinDetails } from '@/utils/text';

import { MOVEMENT_ICONS } from '../shared/recordIcons';

type Props = {
  readonly horse: HorseWithHistory;
  readonly conflicts: readonly Conflict[];
  readonly places: readonly Place[];
};

/** Offers the repairs for the oldest conflict only, because one repair often resolves the later ones. */
export function ConflictBanner({ horse, conflicts, places }: Props): ReactElement | null {
  const navigation = useNavigation();
  const styles = useStyles();
  const deleteMovement = useDeleteMovement(horse, places);
  const [isChoosing, setIsChoosing] = useState(false);
  const [firstConflict] = conflicts;
  if (!firstConflict) return null;

  function getRepairAction(conflict: Conflict): ButtonAction {
    const missing = getMissingMovement(conflict);
    if (missing) {
      return {
        label: `Add missing ${missing.mode}`,
        icon: 'plus',
        onPress: () => navigation.navigate('MovementRepair', { nextMovementId: missing.next.id }),
      };
    }
    const movement = conflict.previous?.reason === 'death' ? conflict.previous : conflict.movement;
    return {
      label: `Edit the ${movement.reason}`,
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('MovementEdit', { movementId: movement.id }),
    };
  }

  function getDeleteOption(conflictingMovement: MovementDraft): SheetOption {
    // Two conflicting moves often share their origin, so a move is named by its destination.
    const { movement } = getEditTarget(horse.history, conflictingMovement);
    return {
      ...MOVEMENT_ICONS[getMovementNoun(movement)],
      label: `The ${describeMovement(movement, places)}`,
      description: joinDetails([MOVEMENT_REASON_LABELS[movement.reason], movement.counterpart]),
      onPress: () => deleteMovement(movement),
    };
  }

  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        icon="alert"
        title={
          conflicts.length > 1 ? `Movements need review (1 of ${conflicts.length})` : 'Movements need review'
        }
        body={describeConflict(horse.name, firstConflict, places)}
        actions={[
          getRepairAction(firstConflict),
          { label: 'Delete the extra one', icon: 'trash-can-outline', onPress: () => setIsChoosing(true) },
        ]}
      />
      <OptionSheet
        isVisible={isChoosing}
        title="Which one is extra?"
        options={[firstConflict.movement, firstConflict.previous]
          .filter((movement) => movement !== undefined)
          .map(getDeleteOption)}
        onDismiss={() => setIsChoosing(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingBottom: spacing.md },
}));
