import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import type { HorseWithStatus } from '@/models/horse';
import type { StackNavigation } from '@/navigation/routes';
import { describeHorseDeletion } from '@/selectors/horseDescription';
import { useDeleteHorseMutation, useLazyCountHorseRecordsQuery } from '@/store/horsesApi';

import { useFeedback } from '../useFeedback';

const EXIT_ACTION = { value: 'exit', label: 'Record exit' } as const;
const DELETE_ACTION = { value: 'delete', label: 'Delete', isDestructive: true } as const;

/** Returns a function that deletes `horse` after a confirmation, which offers an exit for a present horse. */
export function useDeleteHorse(horse: HorseWithStatus, onDeleted: () => void): () => void {
  const navigation = useNavigation<StackNavigation>();
  const { chooseAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const [countHorseRecords] = useLazyCountHorseRecordsQuery();
  const [deleteHorse] = useDeleteHorseMutation();

  async function confirmDeletion(): Promise<void> {
    const choice = await chooseAction<'exit' | 'delete'>({
      title: `Delete ${horse.name}?`,
      message: describeHorseDeletion(horse, await countHorseRecords(horse.id).unwrap()),
      actions: horse.currentPlaceId ? [EXIT_ACTION, DELETE_ACTION] : [DELETE_ACTION],
    });
    if (choice === 'exit') navigation.replace('MovementForm', { horseIds: [horse.id], mode: 'exit' });
    if (choice !== 'delete') return;
    await deleteHorse(horse.id).unwrap();
    showSuccess(`${horse.name} deleted`);
    onDeleted();
  }

  return () => runAction(confirmDeletion);
}
