import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import type { Period } from '@/models/register/filter';
import { DATE_PRESET_LABELS, formatDateRange } from '@/models/register/text';

import { PeriodSheet, type PeriodProps } from './PeriodSheet';

export function PeriodFilter({ period, dateRange, onChange }: PeriodProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = typeof period === 'string' ? DATE_PRESET_LABELS[period] : formatDateRange(period);

  function handleChange(value: Period): void {
    setIsSheetVisible(false);
    onChange(value);
  }

  return (
    <>
      <Chip
        hasDropdown
        icon="calendar-range-outline"
        label={label}
        aria-label={`Dates: ${label}`}
        isSelected={period !== 'all'}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <PeriodSheet
          period={period}
          dateRange={dateRange}
          onChange={handleChange}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
