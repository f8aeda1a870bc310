import {
  setIn,
  useFormik,
  type FormikContextType,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';

import { ValidationError } from '@/models/validation';

import { getSaveErrorMessage } from './saveErrorMessage';
import { useServices } from './useServices';

export interface FormOptions<Values, Output> {
  readonly initialValues: Values;
  readonly schema: z.ZodType<Output>;
  /** A thrown `ValidationError` is shown under its field; any other error becomes `submitError`. */
  readonly onSubmit: (output: Output, values: Values, helpers: FormikHelpers<Values>) => Promise<void>;
  readonly getErrorMessage?: (error: unknown) => string;
}

export interface Form<Values> {
  readonly formik: FormikContextType<Values>;
  readonly submitError: string | null;
}

/** Formik with a zod schema. A submit that starts while another is running joins it. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  getErrorMessage = getSaveErrorMessage,
}: FormOptions<Values, Output>): Form<Values> {
  const { haptics } = useServices();
  const [submitError, setSubmitError] = useState<string | null>(null);
  const submissionRef = useRef<Promise<void> | null>(null);

  async function submitValues(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    setSubmitError(null);
    try {
      await onSubmit(schema.parse(values), values, helpers);
    } catch (error) {
      haptics.playFeedback('error');
      if (error instanceof ValidationError && error.field in values)
        helpers.setFieldError(error.field, error.message);
      else setSubmitError(getErrorMessage(error));
    }
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => getFieldErrors(schema, values),
    onSubmit: (values, helpers) => {
      submissionRef.current ??= submitValues(values, helpers).finally(() => {
        submissionRef.current = null;
      });
      return submissionRef.current;
    },
  });

  return { formik, submitError };
}

function getFieldErrors<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // Right to left, so that the first issue of a field is the one that remains.
  return issues.reduceRight((errors, issue) => setIn(errors, issue.path.join('.'), issue.message), {});
}
