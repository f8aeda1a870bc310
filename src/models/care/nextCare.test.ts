import { describe, expect, it } from 'vitest';

import { getNextActTitle, listNextDuePresets, suggestNextDueAt } from './nextCare';

const NOW = new Date('2027-01-09T09:41');

describe('suggestNextDueAt', () => {
  it('counts calendar months from the date of the care', () => {
    const dueAt = suggestNextDueAt({ kind: 'deworming', date: '2026-11-30' }, NOW);

    expect(new Date(dueAt)).toEqual(new Date('2027-02-28T09:00'));
  });

  it('suggests tomorrow when the interval has passed', () => {
    const dueAt = suggestNextDueAt({ kind: 'vaccination', date: '2025-01-01' }, NOW);

    expect(new Date(dueAt)).toEqual(new Date('2027-01-10T09:00'));
  });
});

describe('listNextDuePresets', () => {
  it('omits the intervals that have passed', () => {
    expect(listNextDuePresets('2026-09-01', NOW).map((preset) => preset.label)).toEqual([
      '6 months',
      '1 year',
    ]);
  });
});

describe('getNextActTitle', () => {
  it('names the vaccine', () => {
    expect(getNextActTitle({ kind: 'vaccination', product: 'ProteqFlu-Te' })).toBe('ProteqFlu-Te booster');
  });

  it('names the kind when the product exceeds a title’s length', () => {
    expect(getNextActTitle({ kind: 'vaccination', product: 'x'.repeat(200) })).toBe('Vaccination');
  });
});
