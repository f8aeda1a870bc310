import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  formatAge,
  formatDate,
  formatDateTime,
  formatDayHeading,
  formatDuration,
  formatLongDate,
  formatRelativeDate,
  formatRelativeDateTime,
  formatRelativeDay,
  formatRelativeDayInSentence,
  formatTime,
  formatTimeAgo,
} from './dateFormat';
import { collapseWhitespace } from './text';

const NOW = new Date(2027, 0, 9, 9, 41);

describe('line breaks', () => {
  it('joins the parts of a short date with no-break spaces', () => {
    expect(formatDate('2027-03-14')).toBe('14\u00a0Mar\u00a02027');
  });

  it('joins the parts of a time ago with no-break spaces', () => {
    expect(formatTimeAgo('2027-01-08T08:00', NOW)).toBe('Yesterday,\u00a008:00');
  });
});

describe('time zones', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('shows a timestamp in the local time zone', () => {
    expect(collapseWhitespace(formatDateTime('2026-11-02T16:30:00.000Z'))).toBe('2 Nov 2026, 17:30');
  });

  it('shows a date string as the same day west of UTC', () => {
    vi.stubEnv('TZ', 'America/Martinique');

    expect(formatLongDate('2017-04-01')).toBe('1 April 2017');
  });

  it('follows a time zone change after the first call', () => {
    formatTime('2027-01-09T12:00:00.000Z');

    vi.stubEnv('TZ', 'America/Martinique');

    expect(formatTime('2027-01-09T12:00:00.000Z')).toBe('08:00');
  });
});

describe('relative dates', () => {
  it.each([
    [formatRelativeDay, '2027-01-10', 'Tomorrow'],
    [formatRelativeDay, '2027-01-21', '21 Jan'],
    [formatRelativeDay, '2026-10-18', '18 Oct 2026'],
    [formatRelativeDayInSentence, '2027-01-08', 'yesterday'],
    [formatRelativeDate, '2027-01-09', 'Today, 9 Jan'],
    [formatRelativeDate, '2027-01-21', '21 Jan 2027'],
    [formatRelativeDateTime, '2027-01-08T23:30:00.000Z', 'Today, 00:30'],
    [formatDayHeading, '2027-01-10', 'Tomorrow, Sunday 10 January'],
    [formatDayHeading, '2027-01-21', 'Thursday 21 January'],
  ])('%o formats %s as "%s"', (formatValue, value, expectedText) => {
    expect(collapseWhitespace(formatValue(value, NOW))).toBe(expectedText);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-01-09T09:45', 'Just now'],
    ['2027-01-09T09:36', '5 min ago'],
    ['2027-01-09T08:30', '1 h ago'],
    ['2027-01-08T08:00', 'Yesterday, 08:00'],
    ['2027-01-06T08:00', 'Wednesday, 08:00'],
    ['2027-01-02T08:00', '2 Jan'],
  ])('formats %s as "%s"', (value, expectedText) => {
    expect(collapseWhitespace(formatTimeAgo(value, NOW))).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    ['2027-01-09T07:00', 'Same day'],
    ['2027-01-08T23:00', '1 day'],
    ['2026-11-02T17:30', '68 days'],
    ['2025-11-09T17:30', '14 months'],
    ['2023-05-14T11:00', '3 years'],
  ])('formats the time since %s as "%s"', (start, expectedText) => {
    expect(formatDuration(start, NOW)).toBe(expectedText);
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-09', 'Born today'],
    ['2018-01-10', '8 years'],
    ['2018-01-09', '9 years'],
  ])('formats the birth date %s as "%s"', (birthDate, expectedText) => {
    expect(formatAge(birthDate, NOW)).toBe(expectedText);
  });
});
