import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import type { DatePreset, DateRange } from './filter';
import type { PresentHorse } from './rows';

export const ALL_PLACES_LABEL = 'All places';

export const DATE_PRESET_LABELS: Readonly<Record<DatePreset, string>> = {
  all: 'All dates',
  thisMonth: 'This month',
  last30Days: 'Last 30 days',
  thisYear: 'This year',
  last12Months: 'Last 12 months',
  lastYear: 'Last year',
};

/** "All dates", "From 1 Jun 2026", "Until 30 Jun 2026", "1 Jun 2026" or "1 Jun 2026 – 30 Jun 2026". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (!startDate) return endDate ? `Until ${formatDate(endDate)}` : DATE_PRESET_LABELS.all;
  if (!endDate) return `From ${formatDate(startDate)}`;
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** "7 present · 1 left that day". For today, the first figure is the one that the Places tab shows. */
export function formatPresenceTotal(horses: readonly Pick<PresentHorse, 'leftAt'>[]): string {
  const departedCount = horses.filter((horse) => horse.leftAt !== null).length;
  const remainingCount = horses.length - departedCount;
  return joinDetails([
    remainingCount > 0 && `${remainingCount} present`,
    departedCount > 0 && `${departedCount} left that day`,
  ]);
}
