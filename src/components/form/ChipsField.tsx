import type { ReactElement, ReactNode } from 'react';

import { ChipGroup } from '../ChipGroup';
import type { ChoiceOption, ChoiceValue } from '../choice';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

type Props<Value extends ChoiceValue> = FormFieldProps & {
  readonly options: readonly ChoiceOption<Value>[];
  /** Called after the value is set, so it can set dependent fields. */
  readonly onChange?: (value: Value) => void;
  /** Further chips after the options. */
  readonly children?: ReactNode;
};

export function ChipsField<Value extends ChoiceValue>({
  name,
  label,
  isOptional,
  hint,
  onChange,
  ...groupProps
}: Props<Value>): ReactElement {
  const { value, error, setValue } = useFormField(name, onChange);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <ChipGroup {...groupProps} label={label} value={value} onChange={setValue} />
    </Field>
  );
}
