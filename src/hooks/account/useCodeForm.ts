import type { FormikContextType } from 'formik';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/apiError';
import { codeFormSchema } from '@/models/phone';

import type { RequestSubject } from './requestErrorMessage';
import { useCountdown } from './useCountdown';
import { useRequest } from './useRequest';
import { useFeedback } from '../useFeedback';
import { useForm } from '../useForm';

const RESEND_DELAY_SECONDS = 30;

export interface CodeFormOptions {
  readonly subject: RequestSubject;
  readonly requestCode: () => Promise<void>;
  readonly verifyCode: (code: string) => Promise<void>;
}

interface CodeForm {
  readonly formik: FormikContextType<{ code: string }>;
  readonly isPending: boolean;
  readonly errorMessage: string | null;
  readonly resendDelaySeconds: number;
  readonly resendCode: () => Promise<void>;
}

/** The entry of a one-time code that has just been sent. */
export function useCodeForm(
  { subject, requestCode, verifyCode }: CodeFormOptions,
  shouldAutoSubmit: boolean,
): CodeForm {
  const { showSuccess } = useFeedback();
  const { isPending, errorMessage, runRequest } = useRequest(subject);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const { formik } = useForm({
    initialValues: { code: '' },
    schema: codeFormSchema,
    onSubmit: ({ code }, _values, { resetForm }) =>
      runRequest(() =>
        verifyCode(code).catch((error: unknown) => {
          // After a lost connection the same code can be submitted again.
          if (!hasErrorCode(error, 'unreachable')) resetForm();
          throw error;
        }),
      ),
  });

  // This effect must follow Formik's own. On React Native, Formik publishes new values in a passive effect,
  // so an effect in the field, which runs earlier, would submit the previous ones.
  const { submitForm, values } = formik;
  const completeCode = codeFormSchema.safeParse(values).data?.code;
  useEffect(() => {
    if (shouldAutoSubmit && completeCode) void submitForm();
  }, [completeCode, shouldAutoSubmit, submitForm]);

  function resendCode(): Promise<void> {
    return runRequest(async () => {
      await requestCode();
      formik.resetForm();
      restartCountdown();
      showSuccess('New code sent');
    });
  }

  return { formik, isPending, errorMessage, resendDelaySeconds: remainingSeconds, resendCode };
}
