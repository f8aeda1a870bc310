import type { ReactElement } from 'react';

import { type DateString, parseDateString, toDateString } from '@/utils/dates';

import { type DateBounds, DateTimeButton } from './DateTimeButton';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

type Props = FormFieldProps & DateBounds & { readonly placeholder?: string };

/** The value is a `DateString`. An optional field has a clear button, which sets it to null. */
export function DateField({ name, label, isOptional, hint, ...buttonProps }: Props): ReactElement {
  const { value, error, setValue } = useFormField<DateString | null>(name);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <DateTimeButton
        {...buttonProps}
        mode="date"
        label={label}
        value={value ? parseDateString(value) : null}
        hasError={Boolean(error)}
        onChange={(date) => setValue(toDateString(date))}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
    </Field>
  );
}
