import { describe, expect, it } from 'vitest';

import {
  BARN,
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  MEADOW,
  PLACES,
} from '@/test/movementBuilders';
import { collapseWhitespace } from '@/utils/text';

import { describeConflict } from './conflictText';
import { findConflicts } from './conflicts';

describe('describeConflict', () => {
  it.each([
    [
      'a move recorded twice',
      [buildEntry(BARN), buildMove(BARN, MEADOW), buildMove(BARN, MEADOW)],
      'Éclair entered River Meadow on 2 Jan 2027, 09:00, then left Main Barn on 3 Jan 2027, 09:00. ' +
        'Either a move is missing between them, or one of the two is extra.',
    ],
    [
      'an entry after a death',
      [buildEntry(BARN), buildExit(BARN, { reason: 'death' }), buildEntry(MEADOW)],
      'Éclair was recorded as deceased on leaving Main Barn on 2 Jan 2027, 09:00, ' +
        'then entered River Meadow on 3 Jan 2027, 09:00. Nothing can follow a death.',
    ],
    [
      'an exit at the start',
      [buildExit(BARN)],
      'Éclair left Main Barn on 1 Jan 2027, 09:00, but no entry comes before that.',
    ],
    [
      'the entry of a move alone at the start',
      [buildMove(BARN, MEADOW).slice(1)],
      'Éclair entered River Meadow on 1 Jan 2027, 09:00. ' +
        'That is half of a move, and its other half was deleted. Change its reason, or delete it too.',
    ],
  ])('explains %s', (_description, steps, expectedText) => {
    const [conflict] = findConflicts(buildHistory(ECLAIR, ...steps));

    expect(collapseWhitespace(describeConflict(ECLAIR.name, conflict!, PLACES))).toBe(expectedText);
  });
});
