import { expect, it } from 'vitest';

import { isOldRecord } from './recordAge';

it.each([
  ['2026-12-10', false],
  ['2026-12-09', true],
])('reports a record of %s as older than 30 days on 9 January: %s', (date, expected) => {
  expect(isOldRecord(date, new Date(2027, 0, 9, 12))).toBe(expected);
});
