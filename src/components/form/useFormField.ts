import { useFormikContext } from 'formik';

type FormField<Value> = {
  readonly value: Value;
  /** Undefined before the first submit, so that half-typed input is not reported. */
  readonly error: string | undefined;
  readonly setValue: (value: Value) => void;
};

/** Binds a control to the Formik value `name`. `onChange` is called after each `setValue`. */
export function useFormField<Value>(name: string, onChange?: (value: Value) => void): FormField<Value> {
  const { getFieldMeta, setFieldValue, submitCount, validateForm, validateOnChange } = useFormikContext();
  const { value, error, touched } = getFieldMeta<Value>(name);
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    setValue: (nextValue) => {
      void setFieldValue(name, nextValue).then(async () => {
        // Formik validates each change against the last rendered values, so a second change in `onChange`
        // would leave the errors of the previous value.
        if (onChange && validateOnChange) await validateForm();
      });
      onChange?.(nextValue);
    },
  };
}
