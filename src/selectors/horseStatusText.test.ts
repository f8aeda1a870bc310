import { describe, expect, it } from 'vitest';

import type { HorseStatus } from '@/models/horse';
import { BARN, PLACES, RULE_CONTEXT } from '@/test/movementBuilders';
import { collapseWhitespace } from '@/utils/text';

import { describeHorseStatus, describePresence } from './horseStatusText';

function buildStatus(overrides: Partial<HorseStatus>): HorseStatus {
  const lastMovementAt = '2020-10-03T10:00:00.000Z';
  return { currentPlaceId: null, lastPlaceId: BARN.id, lastMovementAt, isDeceased: false, ...overrides };
}

describe('describeHorseStatus', () => {
  it.each([
    ['Not present', { lastPlaceId: null, lastMovementAt: null }],
    ['Not present · left Main Barn on 3 Oct 2020', {}],
    ['At Main Barn since 3 Oct 2020', { currentPlaceId: BARN.id }],
    ['Deceased', { isDeceased: true }],
  ])('returns "%s"', (expectedText, overrides) => {
    expect(collapseWhitespace(describeHorseStatus(buildStatus(overrides), PLACES))).toBe(expectedText);
  });
});

describe('describePresence', () => {
  it.each([
    ['Not present', { lastPlaceId: null, lastMovementAt: null }],
    ['Not present since 3 Oct 2020', {}],
    ['Main Barn since 3 Oct 2020', { currentPlaceId: BARN.id }],
    ['Deceased · left 3 Oct 2020', { isDeceased: true }],
  ])('returns "%s"', (expectedText, overrides) => {
    const text = describePresence(buildStatus(overrides), PLACES, RULE_CONTEXT.now);

    expect(collapseWhitespace(text)).toBe(expectedText);
  });
});
