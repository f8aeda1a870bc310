import { describe, expect, it } from 'vitest';

import { findConflicts } from '@/models/movements/conflicts';
import type { History } from '@/models/movements/history';
import {
  BARN,
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  MEADOW,
  PLACES,
  RULE_CONTEXT,
} from '@/test/movementBuilders';

import { buildTimeline } from './movementTimeline';

function buildItems(history: History) {
  return buildTimeline(history, findConflicts(history), PLACES, RULE_CONTEXT.now);
}

describe('buildTimeline', () => {
  const history = buildHistory(
    ECLAIR,
    buildEntry(BARN, { at: '2023-05-14T09:00:00.000Z' }),
    buildMove(BARN, MEADOW),
  );

  it('lists the newest movement first', () => {
    expect(buildItems(history).map(({ title }) => title)).toEqual([
      'Entered River Meadow',
      'Left Main Barn',
      'Entered Main Barn',
    ]);
  });

  it('gives the length of the current stay and of each finished one', () => {
    expect(buildItems(history).map(({ stayLength }) => stayLength)).toEqual([
      'Now · 7 days',
      '3 years',
      null,
    ]);
  });

  it('names the place of the paired movement in each half of a transfer', () => {
    expect(buildItems(history).map(({ counterpartText }) => counterpartText)).toEqual([
      'From Main Barn',
      'To River Meadow',
      null,
    ]);
  });

  it('marks only the two movements of a conflict', () => {
    const items = buildItems(buildHistory(ECLAIR, buildEntry(MEADOW), buildEntry(BARN), buildExit(BARN)));

    expect(items.map(({ needsReview }) => needsReview)).toEqual([false, true, true]);
  });
});
