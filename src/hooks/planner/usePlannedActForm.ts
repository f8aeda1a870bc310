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
import { getFireAt } from '@/models/planner/reminder';
import { reminderOffsetSchema } from '@/models/planner/reminderOffset';
import { describeReminderTime } from '@/selectors/plannedActText';
import { useGetNotificationPrefsQuery } from '@/store/notificationsApi';
import { useSavePlannedActMutation } from '@/store/plannedActsApi';
import { formatRelativeDayInSentence } from '@/utils/dateFormat';

import { useFeedback } from '../useFeedback';
import { useNow } from '../useNow';
import { useReminderPermission } from '../useReminderPermission';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

interface PlannedActForm extends ScreenForm<PlannedActFormValues> {
  /** Undefined while reminders are switched off or the typed offset is invalid. */
  readonly reminderHint: string | undefined;
  /** Suggests the title for a changed category or care kind, unless the keeper has typed one. */
  readonly updateSuggestedTitle: (change: Partial<ActKind>) => void;
}

export function usePlannedActForm(initialAct: InitialPlannedAct): PlannedActForm {
  const navigation = useNavigation();
  const now = useNow();
  const { data: prefs } = useGetNotificationPrefsQuery();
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
      if (prefs?.reminders) void requestPermission();
    },
  });
  const { values, setFieldValue } = form.formProps.formik;

  function getReminderHint(): string | undefined {
    const remindMinutes = reminderOffsetSchema.safeParse(values.reminder).data;
    if (!prefs?.reminders || remindMinutes === undefined) return undefined;
    const savedFireAt = initialAct.id ? getFireAt(initialAct) : undefined;
    return describeReminderTime({ dueAt: values.dueAt, remindMinutes }, now, savedFireAt);
  }

  function updateSuggestedTitle(change: Partial<ActKind>): void {
    if (['', suggestTitle(values)].includes(values.title.trim())) {
      void setFieldValue('title', suggestTitle({ ...values, ...change }));
    }
  }

  return { ...form, reminderHint: getReminderHint(), updateSuggestedTitle };
}
