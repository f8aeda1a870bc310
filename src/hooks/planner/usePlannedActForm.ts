import { useNavigation } from '@react-navigation/native';

import type { PlannedActDetails } from '@/models/planner/plannedAct';
import {
  plannedActFormSchema,
  suggestTitle,
  toPlannedActFormValues,
  type ActKind,
  type InitialPlannedAct,
  type PlannedActFormValues,
} from '@/models/planner/plannedActForm';
import { useSavePlannedActMutation } from '@/store/plannedActsApi';
import { formatRelativeDayInSentence } from '@/utils/dateFormat';

import { useFeedback } from '../useFeedback';
import { useReminderPermission } from '../useReminderPermission';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

interface PlannedActForm extends ScreenForm<PlannedActFormValues> {
  /** Suggests the title for a changed category or care kind, unless the keeper has typed one. */
  readonly updateSuggestedTitle: (change: Partial<ActKind>) => void;
}

export function usePlannedActForm(initialAct: InitialPlannedAct): PlannedActForm {
  const navigation = useNavigation();
  const [savePlannedAct] = useSavePlannedActMutation();
  const { showSuccess } = useFeedback();
  const { requestPermission } = useReminderPermission();

  const form = useScreenForm<PlannedActFormValues, PlannedActDetails>({
    initialValues: toPlannedActFormValues(initialAct),
    schema: plannedActFormSchema,
    onSubmit: async (details) => {
      await savePlannedAct({ ...details, id: initialAct.id }).unwrap();
      const outcome = initialAct.id ? 'saved' : `planned for ${formatRelativeDayInSentence(details.dueAt)}`;
      showSuccess(`${details.title} ${outcome}`);
      navigation.goBack();
      void requestPermission();
    },
  });

  function updateSuggestedTitle(change: Partial<ActKind>): void {
    const { values, setFieldValue } = form.formProps.formik;
    if (['', suggestTitle(values)].includes(values.title.trim())) {
      void setFieldValue('title', suggestTitle({ ...values, ...change }));
    }
  }

  return { ...form, updateSuggestedTitle };
}
