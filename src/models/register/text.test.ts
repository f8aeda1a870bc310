import { describe, expect, it } from 'vitest';

import { collapseWhitespace } from '@/utils/text';

import { formatDateRange, formatPresenceTotal } from './text';

describe('formatDateRange', () => {
  it.each([
    [null, null, 'All dates'],
    ['2026-06-01', null, 'From 1 Jun 2026'],
    [null, '2026-06-30', 'Until 30 Jun 2026'],
    ['2026-06-01', '2026-06-01', '1 Jun 2026'],
    ['2026-06-01', '2026-06-30', '1 Jun 2026 – 30 Jun 2026'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(collapseWhitespace(formatDateRange({ startDate, endDate }))).toBe(expectedText);
  });
});

describe('formatPresenceTotal', () => {
  it('counts the horses that left separately', () => {
    const horses = [{ leftAt: null }, { leftAt: null }, { leftAt: '2026-06-15T07:00:00.000Z' }];

    expect(formatPresenceTotal(horses)).toBe('2 present · 1 left that day');
  });
});
