import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/components/feedback/DialogProvider';
import type { CareActWithLinks } from '@/models/care/careAct';
import {
  careFormSchema,
  toCareFormValues,
  type CareFormOutput,
  type CareFormValues,
} from '@/models/care/careForm';
import { isOldRecord, OLD_RECORD_DIALOG, OLD_RECORD_WARNING } from '@/models/recordAge';
import { formatCareTitle } from '@/selectors/careText';
import { useDeleteCareActMutation, useSaveCareMutation } from '@/store/careApi';
import { formatDate } from '@/utils/dateFormat';

import { useFeedback } from '../useFeedback';
import { useNow } from '../useNow';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

interface CareEditForm extends ScreenForm<CareFormValues> {
  readonly requestDeletion: () => void;
}

export function useCareEditForm(act: CareActWithLinks): CareEditForm {
  const navigation = useNavigation();
  const [saveCare] = useSaveCareMutation();
  const [deleteCareAct] = useDeleteCareActMutation();
  const { confirmAction } = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const isOld = isOldRecord(act.date, useNow());

  const form = useScreenForm<CareFormValues, CareFormOutput>({
    initialValues: toCareFormValues(act),
    schema: careFormSchema,
    confirmSubmit,
    onSubmit: async (output) => {
      await saveCare({ ...output, id: act.id }).unwrap();
      showSuccess('Care record saved');
      navigation.goBack();
    },
  });

  async function confirmSubmit(): Promise<boolean> {
    const changesOldRecord = isOld && form.formProps.formik.dirty;
    return !changesOldRecord || confirmAction(OLD_RECORD_DIALOG);
  }

  async function confirmAndDelete(): Promise<void> {
    const consequence = `“${formatCareTitle(act)}” (${formatDate(act.date)}) will be removed from the care log and from exports.`;
    const isConfirmed = await confirmAction({
      title: 'Delete this care record?',
      message: isOld ? `${consequence}\n\n${OLD_RECORD_WARNING}` : consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCareAct(act.id).unwrap();
    showSuccess('Care record deleted');
    form.skipDiscardPrompt();
    navigation.goBack();
  }

  return { ...form, requestDeletion: () => runAction(confirmAndDelete) };
}
