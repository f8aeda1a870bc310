import { z } from 'zod';

import { reminderOffsetSchema, toReminderOffsetValues } from '@/models/planner/reminderOffset';
import { useUpdateNotificationPrefsMutation } from '@/store/notificationsApi';

import { useFeedback } from '../useFeedback';
import { useForm, type Form } from '../useForm';

const schema = z.object({ reminder: reminderOffsetSchema });

export function useDefaultReminderForm(
  remindMinutes: number,
  onSaved: () => void,
): Form<z.input<typeof schema>> {
  const [updatePrefs] = useUpdateNotificationPrefsMutation();
  const { showSuccess } = useFeedback();

  return useForm({
    initialValues: { reminder: toReminderOffsetValues(remindMinutes) },
    schema,
    onSubmit: async ({ reminder }) => {
      await updatePrefs({ defaultRemindMinutes: reminder }).unwrap();
      showSuccess('Default reminder saved');
      onSaved();
    },
  });
}
