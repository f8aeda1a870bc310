import type { DateTimePickerProps } from '@/components/form/DateTimePickerContext';
import { DateTimePickerSheet } from '@/components/form/DateTimePickerSheet';
import { type ReactElement, useState } from 'react';

import { BrowserDateTimePickerCalendar } from './BrowserDateTimePickerCalendar';
import { BrowserDateTimePickerClock } from './BrowserDateTimePickerClock';

export function BrowserDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
  ...bounds
}: DateTimePickerProps): ReactElement {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <DateTimePickerSheet mode={mode} onConfirm={() => onConfirm(draftValue)} onDismiss={onDismiss}>
      {mode === 'date' ? (
        <BrowserDateTimePickerCalendar {...bounds} value={draftValue} onChange={setDraftValue} />
      ) : (
        <BrowserDateTimePickerClock value={draftValue} onChange={setDraftValue} />
      )}
    </DateTimePickerSheet>
  );
}
