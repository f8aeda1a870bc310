import { describe, expect, it } from 'vitest';

import { APOLLO, buildActDueAt, WEEKLY } from '@/test/plannerRecords';
import { collapseWhitespace } from '@/utils/text';

import { describeActDeletion, describeReminderTime, formatDue, formatReminderTitle } from './plannedActText';

const NOW = new Date('2027-01-09T09:41');

describe('formatDue', () => {
  it.each([
    ['2027-01-06T18:00', '3 days overdue'],
    ['2027-01-09T08:00', 'Overdue since 08:00'],
    ['2027-01-21T08:30', '21 Jan, 08:30'],
  ])('formats %s as "%s"', (localDueAt, expected) => {
    expect(collapseWhitespace(formatDue(buildActDueAt(localDueAt), NOW, false))).toBe(expected);
  });

  it('never calls a finished act overdue', () => {
    expect(formatDue(buildActDueAt('2027-01-06T18:00', { status: 'done' }), NOW, true)).toBe('18:00');
  });
});

describe('formatReminderTitle', () => {
  it.each([
    ['2027-01-10T08:30', 'Farrier tomorrow at 08:30'],
    ['2027-01-14T08:30', 'Farrier on 14 Jan at 08:30'],
  ])('formats %s as "%s"', (localDueAt, expected) => {
    expect(collapseWhitespace(formatReminderTitle(buildActDueAt(localDueAt), NOW))).toBe(expected);
  });
});

describe('describeActDeletion', () => {
  const act = { ...buildActDueAt('2027-01-10T08:30', WEEKLY), horses: [APOLLO] };

  it('says that a planned series ends', () => {
    expect(describeActDeletion(act)).toContain('for Apollo, and will stop repeating.');
  });

  it('says that the care record of a done act is kept', () => {
    const text = describeActDeletion({ ...act, status: 'done', doneCareActId: 'care-1' });

    expect(text).toContain('for Apollo. Its care record is kept.');
  });
});

describe('describeReminderTime', () => {
  it.each([
    ['2027-01-10T08:30', 'tomorrow at 07:30'],
    ['2027-01-09T10:00', 'when you save'],
    ['2027-01-09T09:00', 'no reminder'],
  ])('describes an act due at %s with "%s"', (localDueAt, expected) => {
    expect(describeReminderTime(buildActDueAt(localDueAt), NOW)).toContain(expected);
  });

  it('promises no second reminder when an edit keeps its elapsed time', () => {
    const savedFireAt = new Date('2027-01-09T09:00').toISOString();

    const text = describeReminderTime(buildActDueAt('2027-01-09T10:00'), NOW, savedFireAt);

    expect(text).toBe('The reminder was due today at 09:00.');
  });
});
