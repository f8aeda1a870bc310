import { max, min } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { formatRelativeDate, formatTime } from '@/utils/dateFormat';

import { DateTimePicker } from './DateTimePicker';
import type { DateTimePickerProps } from './DateTimePickerContext';
import { SelectButton, type SelectButtonProps } from './SelectButton';

export type DateBounds = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

type Props = DateBounds &
  Pick<SelectButtonProps, 'label' | 'placeholder' | 'hasError' | 'onClear' | 'style'> & {
    readonly mode: DateTimePickerProps['mode'];
    readonly value: Date | null;
    readonly onChange: (value: Date) => void;
  };

function clampDate(date: Date, { minimumDate, maximumDate }: DateBounds): Date {
  const raisedDate = max([date, minimumDate ?? date]);
  return min([raisedDate, maximumDate ?? raisedDate]);
}

/** Shows a date or a time and opens the picker for it. Forms use `DateField` and `DateTimeField`. */
export function DateTimeButton({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = `Choose a ${mode}`,
  ...buttonProps
}: Props): ReactElement {
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatRelativeDate : formatTime;
  const bounds = { minimumDate, maximumDate };

  function handleConfirm(date: Date): void {
    setPickerValue(null);
    onChange(date);
  }

  return (
    <>
      <SelectButton
        {...buttonProps}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        text={value && formatValue(value)}
        placeholder={placeholder}
        onPress={() => setPickerValue(clampDate(value ?? new Date(), bounds))}
      />
      {pickerValue && (
        <DateTimePicker
          {...bounds}
          mode={mode}
          value={pickerValue}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
