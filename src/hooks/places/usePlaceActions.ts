import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import type { Place } from '@/models/records';
import {
  useDeletePlaceMutation,
  useLazyGetPlaceUsageQuery,
  useSetPlaceArchivedMutation,
} from '@/store/placesApi';
import { formatCount } from '@/utils/text';

import { useFeedback } from '../useFeedback';

interface PlaceActions {
  /** Offers to move the horses first, if the place has any. */
  readonly archivePlace: (onArchived: () => void) => void;
  readonly restorePlace: () => void;
  readonly confirmDeletion: (onDeleted: () => void) => void;
}

export function usePlaceActions({ id, name }: Place): PlaceActions {
  const navigation = useNavigation();
  const { chooseAction, confirmAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const [getPlaceUsage] = useLazyGetPlaceUsageQuery();
  const [setPlaceArchived] = useSetPlaceArchivedMutation();
  const [deletePlace] = useDeletePlaceMutation();
  const setArchived = (archived: boolean): Promise<void> => setPlaceArchived({ id, archived }).unwrap();

  async function offerToMoveHorses(horseIds: string[]): Promise<void> {
    const horseCountText = formatCount(horseIds.length, 'horse');
    const mode = await chooseAction({
      title: `${name} still has ${horseCountText}`,
      message: 'A place can be archived once it is empty. Record where its horses went first.',
      actions: [
        { value: 'move', label: `Move ${horseCountText}` },
        { value: 'exit', label: 'Record exit' },
      ],
    });
    if (mode) navigation.navigate('MovementForm', { horseIds, mode, isPrerequisite: true });
  }

  return {
    archivePlace: (onArchived) =>
      runAction(async () => {
        const { presentHorseIds } = await getPlaceUsage(id).unwrap();
        if (presentHorseIds.length > 0) return offerToMoveHorses(presentHorseIds);
        await setArchived(true);
        showSuccess(`${name} archived`, () => setArchived(false));
        onArchived();
      }),
    restorePlace: () =>
      runAction(async () => {
        await setArchived(false);
        showSuccess(`${name} restored`);
      }),
    confirmDeletion: (onDeleted) =>
      runAction(async () => {
        const isConfirmed = await confirmAction({
          title: `Delete ${name}?`,
          message: 'It has no movements, so the register stays as it is. This cannot be undone.',
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await deletePlace(id).unwrap();
        showSuccess(`${name} deleted`);
        onDeleted();
      }),
  };
}
