import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect, useRef } from 'react';

import { useDialog } from '@/components/feedback/DialogProvider';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';

import { useForm, type Form, type FormOptions } from './useForm';

interface ScreenFormOptions<Values, Output> extends FormOptions<Values, Output> {
  /** Runs before `onSubmit`. Resolving to false returns to the form without saving. */
  readonly confirmSubmit?: (output: Output) => Promise<boolean>;
}

export interface ScreenForm<Values> {
  /** The props of `FormScreen` that the form supplies. */
  readonly formProps: Form<Values> & { readonly onClose: () => void };
  /** Lets the screen close without asking about its current edits, for example after a deletion. */
  readonly skipDiscardPrompt: () => void;
}

/** A form that is a screen of its own: it saves the same input once, and asks before discarding edits. */
export function useScreenForm<Values extends FormikValues, Output>({
  confirmSubmit,
  onSubmit,
  ...options
}: ScreenFormOptions<Values, Output>): ScreenForm<Values> {
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const { hideSnackbar } = useSnackbar();
  // Formik replaces its values object on every edit, so identity tells whether anything is unsaved.
  const savedValuesRef = useRef<Values | null>(null);

  // The previous save's snackbar would cover this form's fields, and a stray tap could undo that save.
  useEffect(hideSnackbar, [hideSnackbar]);

  const form = useForm<Values, Output>({
    ...options,
    onSubmit: async (output, values, helpers) => {
      if (values === savedValuesRef.current) return;
      if (confirmSubmit && !(await confirmSubmit(output))) return;
      savedValuesRef.current = values;
      try {
        await onSubmit(output, values, helpers);
      } catch (error) {
        savedValuesRef.current = null;
        throw error;
      }
    },
  });

  usePreventRemove(form.formik.dirty, async ({ data }) => {
    const canLeave =
      form.formik.values === savedValuesRef.current ||
      (await confirmAction({
        title: 'Discard changes?',
        message: 'What you entered here will not be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    formProps: { ...form, onClose: () => navigation.goBack() },
    skipDiscardPrompt: () => {
      savedValuesRef.current = form.formik.values;
    },
  };
}
