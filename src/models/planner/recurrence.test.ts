import { describe, expect, it } from 'vitest';

import { buildPlannedAct } from '@/test/builders';

import { buildRemainder, buildSuccessor, formatRepeat, getNextDueAt } from './recurrence';

describe('getNextDueAt', () => {
  it.each([
    ['keeps the local time when summer time starts', '2027-03-22T08:00', 1, 'weeks', '2027-03-29T08:00'],
    ['keeps the local time when summer time ends', '2026-10-24T08:00', 2, 'days', '2026-10-26T08:00'],
    ['uses the last day of a shorter month', '2026-11-29T08:00', 3, 'months', '2027-02-28T08:00'],
    ['uses 29 February in a leap year', '2028-01-31T08:00', 1, 'months', '2028-02-29T08:00'],
  ] as const)('%s', (_name, localDueAt, repeatEvery, repeatUnit, expected) => {
    const nextDueAt = getNextDueAt(new Date(localDueAt).toISOString(), { repeatUnit, repeatEvery });

    expect(nextDueAt).toBe(new Date(expected).toISOString());
  });
});

describe('buildSuccessor', () => {
  const act = buildPlannedAct({
    id: '0b0e7c1e-4a53-4f6b-8d0a-2f1c9e7a5b34',
    repeatUnit: 'weeks',
    repeatEvery: 1,
  });

  it('returns null for an act that does not repeat', () => {
    expect(buildSuccessor(buildPlannedAct())).toBeNull();
  });

  it('derives the id that every version of the app derives', () => {
    expect(buildSuccessor(act)?.id).toBe('0a204245-c986-523f-b5fe-3e682902dba3');
  });

  it('resets the status and the care act', () => {
    const successor = buildSuccessor({ ...act, status: 'done', doneCareActId: 'care-1' });

    expect(successor).toMatchObject({ status: 'planned', doneCareActId: null });
  });
});

describe('buildRemainder', () => {
  const act = buildPlannedAct();

  it('derives the same id from the same horses in any order', () => {
    expect(buildRemainder(act, ['a', 'b'])?.id).toBe(buildRemainder(act, ['b', 'a'])?.id);
  });

  it('derives different ids from different horses', () => {
    expect(buildRemainder(act, ['a'])?.id).not.toBe(buildRemainder(act, ['b'])?.id);
  });
});

describe('formatRepeat', () => {
  it.each([
    ['weeks', 1, 'Every week'],
    ['months', 3, 'Every 3 months'],
    [null, null, null],
  ] as const)('formats %s and %s as %s', (repeatUnit, repeatEvery, expected) => {
    expect(formatRepeat({ repeatUnit, repeatEvery })).toBe(expected);
  });
});
