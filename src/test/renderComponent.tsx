import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { type FormikConfig, type FormikValues, useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/feedback/DialogProvider';
import { SnackbarProvider } from '@/components/feedback/SnackbarProvider';
import { DateTimePickerContext } from '@/components/form/DateTimePickerContext';
import { FormScreen } from '@/components/form/FormScreen';

import { BrowserDateTimePicker } from '../../dev/standIns/BrowserDateTimePicker';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Providers({ children }: { readonly children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <DateTimePickerContext value={BrowserDateTimePicker}>
        <DialogProvider>
          <SnackbarProvider>{children}</SnackbarProvider>
        </DialogProvider>
      </DateTimePickerContext>
    </SafeAreaInsetsContext>
  );
}

/** Renders a component of the UI kit with the kit's providers, and without a store or a navigator. */
export function renderComponent(element: ReactElement) {
  return renderAsync(element, { wrapper: Providers });
}

type FormOptions = Pick<FormikConfig<FormikValues>, 'initialValues' | 'validate'> & {
  readonly submitError?: string;
};

/** Renders `fields` in a `FormScreen` whose submit button is "Save". */
export async function renderForm(fields: ReactNode, { submitError, ...config }: FormOptions) {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  function TestForm() {
    const formik = useFormik({ ...config, onSubmit: (values) => onSubmit(values) });
    return (
      <FormScreen formik={formik} title="Form" submitLabel="Save" submitError={submitError}>
        {fields}
      </FormScreen>
    );
  }
  await renderComponent(<TestForm />);
  return { onSubmit };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(screen.getByRole(role, { name }));
}
