import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Divider } from '@/components/Divider';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { DateField } from '@/components/form/DateField';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { DATE_PRESETS, type DateRange, periodFormSchema, type Period } from '@/models/register/filter';
import { DATE_PRESET_LABELS } from '@/models/register/text';

const PRESET_OPTIONS = DATE_PRESETS.map((value) => ({ value, label: DATE_PRESET_LABELS[value] }));

export type PeriodProps = {
  readonly period: Period;
  /** The days that `period` covers now. */
  readonly dateRange: DateRange;
  readonly onChange: (period: Period) => void;
};

type Props = PeriodProps & { readonly onDismiss: () => void };

export function PeriodSheet({ period, dateRange, onChange, onDismiss }: Props): ReactElement {
  const now = useNow();
  const { formik } = useForm({
    initialValues: dateRange,
    schema: periodFormSchema,
    onSubmit: async (customPeriod) => onChange(customPeriod),
  });

  return (
    <BottomSheet
      isVisible
      title="Dates"
      onDismiss={onDismiss}
      footer={<Button label="Show these dates" onPress={formik.handleSubmit} />}
    >
      <ChipGroup
        label="Common periods"
        options={PRESET_OPTIONS}
        value={typeof period === 'string' && !formik.dirty ? period : null}
        onChange={onChange}
      />
      <Divider />
      <FormikProvider value={formik}>
        <DateField
          isOptional
          name="startDate"
          label="First day"
          placeholder="From the beginning"
          maximumDate={now}
        />
        <DateField isOptional name="endDate" label="Last day" placeholder="Until today" maximumDate={now} />
      </FormikProvider>
    </BottomSheet>
  );
}
