import { describe, expect, it } from 'vitest';

import {
  BARN,
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  MEADOW,
} from '@/test/movementBuilders';

import { findConflicts } from './conflicts';

describe('findConflicts', () => {
  it('finds none in a valid history', () => {
    const history = buildHistory(
      ECLAIR,
      buildEntry(BARN, { reason: 'birth' }),
      buildMove(BARN, MEADOW),
      buildExit(MEADOW, { reason: 'death' }),
    );

    expect(findConflicts(history)).toEqual([]);
  });

  it.each([
    ['two entries in a row', 'missing_exit', [buildEntry(BARN), buildEntry(MEADOW)]],
    ['two exits in a row', 'missing_entry', [buildEntry(BARN), buildExit(BARN), buildExit(BARN)]],
    ['an exit at the start', 'missing_entry', [buildExit(BARN)]],
    ['an exit from another place', 'missing_move', [buildEntry(BARN), buildExit(MEADOW)]],
    [
      'an entry after a death',
      'after_death',
      [buildEntry(BARN), buildExit(BARN, { reason: 'death' }), buildEntry(BARN)],
    ],
    ['a birth after an entry', 'late_birth', [buildEntry(BARN), buildEntry(BARN, { reason: 'birth' })]],
  ])('reports %s as %s', (_, code, steps) => {
    const history = buildHistory(ECLAIR, ...steps);

    expect(findConflicts(history)).toEqual([{ code, previous: history.at(-2), movement: history.at(-1) }]);
  });

  it('reports half of a move without involving the previous movement', () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildMove(BARN, MEADOW).slice(0, 1));

    expect(findConflicts(history)).toEqual([{ code: 'unpaired_transfer', movement: history.at(-1) }]);
  });
});
