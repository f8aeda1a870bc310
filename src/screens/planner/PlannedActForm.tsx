import type { ReactElement } from 'react';

import { ChipsField } from '@/components/form/ChipsField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { usePlannedActForm } from '@/hooks/planner/usePlannedActForm';
import { CARE_KIND_LABELS, PLANNED_ACT_CATEGORY_LABELS } from '@/models/labels';
import type { InitialPlannedAct } from '@/models/planner/plannedActForm';
import { SINGULAR_UNITS } from '@/models/planner/recurrence';
import { CARE_KINDS, PLANNED_ACT_CATEGORIES } from '@/models/records';

import { ReminderOffsetField } from './ReminderOffsetField';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { HorsePickerField } from '../shared/HorsePickerField';

const CATEGORY_OPTIONS = PLANNED_ACT_CATEGORIES.map((value) => ({
  value,
  label: PLANNED_ACT_CATEGORY_LABELS[value],
}));
const CARE_KIND_OPTIONS = CARE_KINDS.map((value) => ({ value, label: CARE_KIND_LABELS[value] }));
const REPEAT_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 'days', label: 'Daily' },
  { value: 'weeks', label: 'Weekly' },
  { value: 'months', label: 'Monthly' },
] as const;

export function PlannedActForm({ initialAct }: { readonly initialAct: InitialPlannedAct }): ReactElement {
  const { formProps, reminderHint, updateSuggestedTitle } = usePlannedActForm(initialAct);
  const { values } = formProps.formik;

  return (
    <FormScreen
      {...formProps}
      title={initialAct.id ? 'Edit planned act' : 'Plan an act'}
      submitLabel="Save act"
    >
      <HorsePickerField name="horseIds" />
      <ChipsField
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        onChange={(category) => updateSuggestedTitle({ category })}
      />
      {values.category === 'health' && (
        <SegmentedField
          name="careKind"
          label="Kind of care"
          isLabelHidden
          options={CARE_KIND_OPTIONS}
          onChange={(careKind) => updateSuggestedTitle({ careKind })}
        />
      )}
      <TextField name="title" label="Title" autoCapitalize="sentences" returnKeyType="done" />
      <DateTimeField name="dueAt" label="Due" />
      <SegmentedField name="repeat.unit" label="Repeat" options={REPEAT_OPTIONS} />
      {values.repeat.unit && (
        <TextField
          name="repeat.every"
          label="Repeat every"
          suffix={Number(values.repeat.every) === 1 ? SINGULAR_UNITS[values.repeat.unit] : values.repeat.unit}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
      <ReminderOffsetField name="reminder" hint={reminderHint} />
      <ReminderPermissionBanner />
    </FormScreen>
  );
}
