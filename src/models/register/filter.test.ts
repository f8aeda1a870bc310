import { describe, expect, it } from 'vitest';

import { buildScope } from '@/test/registerBuilders';

import { periodFormSchema, resolvePeriod, UNBOUNDED_TIME_RANGE } from './filter';

describe('resolvePeriod', () => {
  it.each([
    ['all', null, null],
    ['thisMonth', '2027-03-01', '2027-03-09'],
    ['last30Days', '2027-02-08', '2027-03-09'],
    ['thisYear', '2027-01-01', '2027-03-09'],
    ['last12Months', '2026-03-10', '2027-03-09'],
    ['lastYear', '2026-01-01', '2026-12-31'],
  ] as const)('resolves %s to the days from %s to %s', (preset, startDate, endDate) => {
    expect(resolvePeriod(preset, new Date('2027-03-09T00:30'))).toEqual({ startDate, endDate });
  });
});

describe('resolveScope', () => {
  it('covers the 25 hours of the day on which daylight saving time ends', () => {
    const scope = buildScope({ startDate: '2026-10-25', endDate: '2026-10-25' });

    expect(scope).toMatchObject({ startAt: '2026-10-24T22:00:00.000Z', endAt: '2026-10-25T22:59:59.999Z' });
  });

  it('has no upper bound when the last day is today', () => {
    const scope = buildScope({ endDate: '2027-01-09' }, '2027-01-09T23:30');

    expect(scope.endAt).toBe(UNBOUNDED_TIME_RANGE.endAt);
  });

  it('ends at midnight once the last day is over', () => {
    const scope = buildScope({ endDate: '2027-01-09' }, '2027-01-10T00:00');

    expect(scope.endAt).toBe('2027-01-09T22:59:59.999Z');
  });
});

describe('periodFormSchema', () => {
  it('rejects a last day before the first day', () => {
    const result = periodFormSchema.safeParse({ startDate: '2026-06-02', endDate: '2026-06-01' });

    expect(result.error?.issues).toMatchObject([{ path: ['endDate'] }]);
  });

  it.each([
    { startDate: '2026-06-01', endDate: '2026-06-01' },
    { startDate: '2026-06-01', endDate: null },
    { startDate: null, endDate: '2026-06-01' },
  ])('accepts the days from $startDate to $endDate', (range) => {
    expect(periodFormSchema.parse(range)).toEqual(range);
  });

  it('reads two empty days as all dates', () => {
    expect(periodFormSchema.parse({ startDate: null, endDate: null })).toBe('all');
  });
});
