import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildCareAct } from '@/test/builders';

import { careFormSchema, toCareFormValues, type CareFormValues } from './careForm';

function parseForm(overrides: Partial<CareFormValues>) {
  return careFormSchema.safeParse({
    ...toCareFormValues(),
    horseIds: ['horse-1'],
    product: 'ProteqFlu-Te',
    ...overrides,
  });
}

function getInvalidFields(overrides: Partial<CareFormValues>) {
  return parseForm(overrides).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

beforeEach(() => {
  // Half past midnight on 9 January in Paris, while it is still 8 January in UTC.
  vi.useFakeTimers({ now: new Date('2027-01-08T23:30:00.000Z') });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('careFormSchema', () => {
  it.each(['vaccination', 'deworming'] as const)('requires a product for a %s', (kind) => {
    expect(getInvalidFields({ kind, product: '  ' })).toEqual(['product']);
  });

  it('accepts other veterinary care without a product', () => {
    expect(getInvalidFields({ kind: 'veterinary', product: '' })).toEqual([]);
  });

  it('requires a horse', () => {
    expect(getInvalidFields({ horseIds: [] })).toEqual(['horseIds']);
  });

  it('accepts today in the device’s time zone', () => {
    expect(getInvalidFields({ date: '2027-01-09' })).toEqual([]);
  });

  it('rejects a date in the future', () => {
    expect(getInvalidFields({ date: '2027-01-10' })).toEqual(['date']);
  });

  it('rejects a treatment that ends before it starts', () => {
    expect(getInvalidFields({ treatmentEndDate: '2027-01-08' })).toEqual(['treatmentEndDate']);
  });

  it('rejects a next due time that has passed', () => {
    expect(getInvalidFields({ nextDueAt: '2027-01-08T23:00:00.000Z' })).toEqual(['nextDueAt']);
  });

  it('rejects more than 10 pages', () => {
    expect(getInvalidFields({ pageKeys: Array(11).fill('key') })).toEqual(['pageKeys']);
  });

  it.each([
    ['', null],
    ['0', 0],
    [' 30 ', 30],
    ['1 000', 1000],
    ['٣٠', 30],
  ])('reads withdrawalDays "%s" as %s', (withdrawalDays, expected) => {
    expect(parseForm({ withdrawalDays }).data?.treatment.withdrawalDays).toBe(expected);
  });

  it.each(['-1', '1.5', '10000', 'ten'])('rejects withdrawalDays "%s"', (withdrawalDays) => {
    expect(getInvalidFields({ withdrawalDays })).toEqual(['withdrawalDays']);
  });

  it('reports invalid withdrawalDays together with the other errors', () => {
    expect(getInvalidFields({ product: '', withdrawalDays: 'ten' })).toEqual(['product', 'withdrawalDays']);
  });
});

describe('toCareFormValues', () => {
  it('keeps a withdrawal period of 0 days', () => {
    const act = { ...buildCareAct({ withdrawalDays: 0 }), linkedPrescriptionIds: [] };

    expect(toCareFormValues(act).withdrawalDays).toBe('0');
  });
});
