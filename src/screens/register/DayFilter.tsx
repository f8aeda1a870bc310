import { isToday } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { DateTimePicker } from '@/components/form/DateTimePicker';
import { formatDate } from '@/utils/dateFormat';
import { type DateString, parseDateString, toDateString } from '@/utils/dates';

type Props = {
  readonly day: DateString;
  /** Called with null for today. */
  readonly onChange: (day: DateString | null) => void;
};

export function DayFilter({ day, onChange }: Props): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const date = parseDateString(day);

  function handleConfirm(pickedDate: Date): void {
    setIsPickerVisible(false);
    onChange(isToday(pickedDate) ? null : toDateString(pickedDate));
  }

  return (
    <>
      <Chip
        hasDropdown
        icon="calendar-blank-outline"
        label={formatDate(date)}
        aria-label={`Date: ${formatDate(date)}`}
        isSelected={!isToday(date)}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <DateTimePicker
          mode="date"
          value={date}
          maximumDate={new Date()}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
