import { z } from 'zod';

import { formatCount } from '@/utils/text';

import { parseWholeNumber } from '../wholeNumber';

export const OFFSET_UNITS = ['minute', 'hour', 'day'] as const;
export type OffsetUnit = (typeof OFFSET_UNITS)[number];

const MINUTES_PER_UNIT: Readonly<Record<OffsetUnit, number>> = { minute: 1, hour: 60, day: 1440 };
const MAX_REMIND_MINUTES = 10_080;

export const PRESET_REMIND_MINUTES = [0, 15, 60, 1440, 2880, MAX_REMIND_MINUTES];

/** A preset in minutes, or a typed amount of a unit. The output is in minutes. */
export const reminderOffsetSchema = z
  .object({ preset: z.number().or(z.literal('custom')), amount: z.string(), unit: z.enum(OFFSET_UNITS) })
  .transform(({ preset, amount, unit }, context) => {
    if (preset !== 'custom') return preset;
    const maxAmount = MAX_REMIND_MINUTES / MINUTES_PER_UNIT[unit];
    return (
      parseWholeNumber(amount, { min: 0, max: maxAmount, field: 'amount' }, context) * MINUTES_PER_UNIT[unit]
    );
  });

export type ReminderOffsetValues = z.input<typeof reminderOffsetSchema>;

export function toReminderOffsetValues(minutes: number): ReminderOffsetValues {
  const { amount, unit } = convertToLargestUnit(minutes);
  return {
    preset: PRESET_REMIND_MINUTES.includes(minutes) ? minutes : 'custom',
    amount: String(amount),
    unit,
  };
}

/** "At the time", "90 minutes before" or "1 day before". */
export function formatReminderOffset(minutes: number, suffix = ' before'): string {
  if (minutes === 0) return 'At the time';
  const { amount, unit } = convertToLargestUnit(minutes);
  return `${formatCount(amount, unit)}${suffix}`;
}

function convertToLargestUnit(minutes: number): { amount: number; unit: OffsetUnit } {
  const unit = (['day', 'hour'] as const).find((name) => minutes % MINUTES_PER_UNIT[name] === 0) ?? 'minute';
  return { amount: minutes / MINUTES_PER_UNIT[unit], unit };
}
