import { describe, expect, it } from 'vitest';

import { formatReminderOffset, reminderOffsetSchema, toReminderOffsetValues } from './reminderOffset';

describe('reminderOffsetSchema', () => {
  it('round-trips every offset from 0 to 10,080 minutes', () => {
    const offsets = Array.from({ length: 10_081 }, (_, minutes) => minutes);

    const parsed = offsets.map((minutes) =>
      reminderOffsetSchema.parse({ ...toReminderOffsetValues(minutes), preset: 'custom' }),
    );

    expect(parsed).toEqual(offsets);
  });

  it.each([
    ['10081', 'minute', 10_080],
    ['1 30', 'minute', 10_080],
    ['169', 'hour', 168],
    ['8', 'day', 7],
    ['-1', 'day', 7],
    ['', 'day', 7],
  ])('names the range for an amount of "%s" in %ss', (amount, unit, expectedMax) => {
    const { error } = reminderOffsetSchema.safeParse({ preset: 'custom', amount, unit });

    expect(error?.issues).toMatchObject([
      { path: ['amount'], message: `Enter a whole number from 0 to ${expectedMax}.` },
    ]);
  });

  it('accepts a space between thousands', () => {
    expect(reminderOffsetSchema.parse({ preset: 'custom', amount: '10 080', unit: 'minute' })).toBe(10_080);
  });

  it('ignores the typed amount when a preset is selected', () => {
    expect(reminderOffsetSchema.parse({ preset: 60, amount: 'x', unit: 'day' })).toBe(60);
  });
});

describe('formatReminderOffset', () => {
  it.each([
    [0, 'At the time'],
    [90, '90 minutes before'],
    [120, '2 hours before'],
    [1440, '1 day before'],
  ])('formats %i minutes as "%s"', (minutes, expected) => {
    expect(formatReminderOffset(minutes)).toBe(expected);
  });
});
