import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/choice';
import { ChipsField } from '@/components/form/ChipsField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import {
  formatReminderOffset,
  OFFSET_UNITS,
  PRESET_REMIND_MINUTES,
  toReminderOffsetValues,
  type OffsetUnit,
  type ReminderOffsetValues,
} from '@/models/planner/reminderOffset';

const PRESET_OPTIONS: readonly ChoiceOption<ReminderOffsetValues['preset']>[] = [
  ...PRESET_REMIND_MINUTES.map((value) => ({ value, label: formatReminderOffset(value, '') })),
  { value: 'custom', label: 'Custom' },
];
const UNIT_LABELS: Readonly<Record<OffsetUnit, string>> = { minute: 'Minutes', hour: 'Hours', day: 'Days' };
const UNIT_OPTIONS = OFFSET_UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }));

type Props = {
  /** The key of a `ReminderOffsetValues` in Formik's values. */
  readonly name: string;
  readonly hint?: string;
};

export function ReminderOffsetField({ name, hint }: Props): ReactElement {
  const { value, setValue } = useFormField<ReminderOffsetValues>(name);
  const isCustom = value.preset === 'custom';

  // Custom starts from the preset that was selected last.
  function handlePresetChange(preset: ReminderOffsetValues['preset']): void {
    if (preset !== 'custom') setValue(toReminderOffsetValues(preset));
  }

  return (
    <>
      <ChipsField
        name={`${name}.preset`}
        label="Remind me before"
        options={PRESET_OPTIONS}
        hint={isCustom ? undefined : hint}
        onChange={handlePresetChange}
      />
      {isCustom && (
        <>
          <SegmentedField name={`${name}.unit`} label="Reminder unit" isLabelHidden options={UNIT_OPTIONS} />
          <TextField
            name={`${name}.amount`}
            label="How long before"
            suffix={Number(value.amount) === 1 ? value.unit : `${value.unit}s`}
            hint={hint}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
        </>
      )}
    </>
  );
}
