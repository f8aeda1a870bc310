import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import type { Prescription } from '@/models/records';
import { useDeletePrescriptionMutation } from '@/store/prescriptionsApi';
import { formatCount, formatNameList } from '@/utils/text';

import { useFeedback } from '../useFeedback';
import { useAccount } from '../useSession';

interface PrescriptionActions {
  readonly retryUploads: () => void;
  readonly requestDeletion: () => void;
}

export function usePrescriptionActions(
  { id, pages }: Prescription,
  horseNames: readonly string[],
): PrescriptionActions {
  const navigation = useNavigation();
  const { photos } = useAccount();
  const [deletePrescription] = useDeletePrescriptionMutation();
  const { confirmAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this prescription?',
      message: `${formatCount(pages.length, 'page')} will be removed for ${formatNameList(horseNames)}. Care records are kept.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePrescription(id).unwrap();
    showSuccess('Prescription deleted');
    navigation.goBack();
  }

  return {
    retryUploads: () => runAction(photos.retryUploads),
    requestDeletion: () => runAction(confirmAndDelete),
  };
}
