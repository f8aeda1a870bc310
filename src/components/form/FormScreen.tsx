import type { FormikContextType } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../Button';
import { useHasLargeText } from '../useHasLargeText';
import { FormErrorBanner } from './FormErrorBanner';
import { FormScrollView } from './FormScrollView';
import { ActionBar } from '../layout/ActionBar';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';

type Props<Values> = {
  /** The result of `useFormik`. Its `onSubmit` must return a promise, which ends the saving state. */
  readonly formik: FormikContextType<Values>;
  readonly title: string;
  readonly onClose?: () => void;
  readonly submitLabel: string;
  /** A failure that belongs to no field. */
  readonly submitError?: string | null;
  /** A button before the submit button, such as "Save and add another". With large text it scrolls. */
  readonly secondaryButton?: ReactNode;
  readonly children: ReactNode;
};

export function FormScreen<Values>({
  formik,
  title,
  onClose,
  submitLabel,
  submitError,
  secondaryButton,
  children,
}: Props<Values>): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Screen
      header={<StackHeader title={title} backVariant="close" onBack={onClose} />}
      footer={
        <ActionBar>
          {!hasLargeText && secondaryButton}
          <Button label={submitLabel} isLoading={formik.isSubmitting} onPress={formik.handleSubmit} />
        </ActionBar>
      }
    >
      <FormScrollView formik={formik}>
        {submitError ? <FormErrorBanner title={submitError} /> : null}
        {children}
        {hasLargeText && secondaryButton}
      </FormScrollView>
    </Screen>
  );
}
