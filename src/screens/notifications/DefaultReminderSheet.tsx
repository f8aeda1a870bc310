import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { FormErrorBanner } from '@/components/form/FormErrorBanner';
import { useDefaultReminderForm } from '@/hooks/notifications/useDefaultReminderForm';

import { ReminderOffsetField } from '../planner/ReminderOffsetField';

type Props = { readonly remindMinutes: number; readonly onClose: () => void };

export function DefaultReminderSheet({ remindMinutes, onClose }: Props): ReactElement {
  const { formik, submitError } = useDefaultReminderForm(remindMinutes, onClose);
  return (
    <BottomSheet
      isVisible
      title="Default reminder"
      onDismiss={onClose}
      footer={<Button label="Save" isLoading={formik.isSubmitting} onPress={formik.handleSubmit} />}
    >
      <FormikProvider value={formik}>
        {submitError ? <FormErrorBanner title={submitError} /> : null}
        <ReminderOffsetField name="reminder" hint="Acts that are already planned keep their reminder." />
      </FormikProvider>
    </BottomSheet>
  );
}
