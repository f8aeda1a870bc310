import type { ReactElement } from 'react';

import { SegmentedControl } from '../SegmentedControl';
import type { ChoiceOption, ChoiceValue } from '../choice';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

type Props<Value extends ChoiceValue> = Omit<FormFieldProps, 'isOptional'> & {
  readonly options: readonly ChoiceOption<Value>[];
  /** Called after the value is set, so it can set dependent fields. */
  readonly onChange?: (value: Value) => void;
  /** Keeps `label` as the accessible name only. */
  readonly isLabelHidden?: boolean;
};

export function SegmentedField<Value extends ChoiceValue>({
  name,
  label,
  hint,
  options,
  onChange,
  isLabelHidden = false,
}: Props<Value>): ReactElement {
  const { value, error, setValue } = useFormField(name, onChange);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <SegmentedControl role="radiogroup" label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}
