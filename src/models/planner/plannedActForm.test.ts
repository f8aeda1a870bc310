import { describe, expect, it } from 'vitest';

import { buildPlannedAct } from '@/test/builders';

import {
  getDefaultDueAt,
  plannedActFormSchema,
  toPlannedActFormValues,
  type PlannedActFormValues,
} from './plannedActForm';

function parseForm(overrides: Partial<PlannedActFormValues>) {
  return plannedActFormSchema.safeParse({ ...toPlannedActFormValues(buildPlannedAct()), ...overrides });
}

describe('plannedActFormSchema', () => {
  it.each<[string, Partial<PlannedActFormValues>, string]>([
    ['no horse', { horseIds: [] }, 'horseIds'],
    ['a blank title', { title: '  ' }, 'title'],
    ['a title of 101 characters', { title: 'a'.repeat(101) }, 'title'],
    ['an interval of 0', { repeat: { unit: 'days', every: '0' } }, 'repeat.every'],
    ['an interval of 100', { repeat: { unit: 'days', every: '100' } }, 'repeat.every'],
    ['a fractional interval', { repeat: { unit: 'days', every: '1.5' } }, 'repeat.every'],
  ])('rejects %s', (_name, overrides, expectedPath) => {
    const { error } = parseForm(overrides);

    expect(error?.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
  });

  it('accepts an interval with spaces around it', () => {
    expect(parseForm({ repeat: { unit: 'months', every: ' 3 ' } }).data?.repeatEvery).toBe(3);
  });

  it('ignores the interval of an act that does not repeat', () => {
    expect(parseForm({ repeat: { unit: null, every: 'x' } }).data?.repeatEvery).toBeNull();
  });

  it('drops the care kind outside the health category', () => {
    expect(parseForm({ category: 'farrier', careKind: 'deworming' }).data?.careKind).toBeNull();
  });
});

describe('getDefaultDueAt', () => {
  it.each([
    [undefined, '2027-01-10T09:00'],
    ['2027-01-09', '2027-01-09T15:00'],
    ['2027-02-03', '2027-02-03T09:00'],
  ])('maps the day %s to %s', (day, expected) => {
    expect(getDefaultDueAt(day, new Date('2027-01-09T14:20'))).toBe(new Date(expected).toISOString());
  });
});
