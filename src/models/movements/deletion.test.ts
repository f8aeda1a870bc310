import { describe, expect, it } from 'vitest';

import {
  BARN,
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  FIELD,
  MEADOW,
  RULE_CONTEXT,
} from '@/test/movementBuilders';
import { collapseWhitespace } from '@/utils/text';

import { proposeDeletion } from './deletion';
import { describeDeletion } from './deletionText';
import type { History } from './history';

function listDeletedIndexes(history: History, index: number) {
  const plan = proposeDeletion(history, history[index]!);
  if ('violation' in plan) throw new Error(`Deleting index ${index} was rejected`);
  return plan.drafts.map((draft) => history.findIndex(({ id }) => id === draft.id));
}

describe('proposeDeletion', () => {
  const loanHistory = buildHistory(
    ECLAIR,
    buildEntry(BARN),
    buildExit(BARN),
    buildEntry(BARN),
    buildExit(BARN),
  );

  it('deletes the latest movement alone', () => {
    expect(listDeletedIndexes(loanHistory, 3)).toEqual([3]);
  });

  it('deletes a whole stay with its entry', () => {
    expect(listDeletedIndexes(loanHistory, 0)).toEqual([0, 1]);
  });

  it('deletes a whole absence with its exit', () => {
    expect(listDeletedIndexes(loanHistory, 1)).toEqual([1, 2]);
  });

  it.each([1, 2])('deletes both halves of a transfer with the half at index %i', (index) => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildMove(BARN, MEADOW));

    expect(listDeletedIndexes(history, index)).toEqual([1, 2]);
  });

  it('deletes a round trip with its first move', () => {
    const history = buildHistory(
      ECLAIR,
      buildEntry(BARN),
      buildMove(BARN, MEADOW),
      buildMove(MEADOW, BARN),
      buildExit(BARN),
    );

    expect(listDeletedIndexes(history, 1)).toEqual([1, 2, 3, 4]);
  });

  it('names the later movement to correct when deleting the next one does not help', () => {
    const history = buildHistory(
      ECLAIR,
      buildEntry(BARN),
      buildMove(BARN, MEADOW),
      buildMove(MEADOW, FIELD),
      buildExit(FIELD),
    );

    const plan = proposeDeletion(history, history[1]!);

    expect(plan).toEqual({ violation: { code: 'has_dependent_movement', movement: history.at(-1) } });
  });

  it.each([0, 1])('deletes the duplicate entry at index %i alone', (index) => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildEntry(BARN), buildExit(BARN));

    expect(listDeletedIndexes(history, index)).toEqual([index]);
  });

  it('is not blocked by a conflict elsewhere in the history', () => {
    const history = buildHistory(ECLAIR, buildEntry(MEADOW), buildEntry(BARN), buildExit(BARN));

    expect(listDeletedIndexes(history, 2)).toEqual([2]);
  });
});

describe('describeDeletion', () => {
  it('lists a transfer as one movement', () => {
    const drafts = buildHistory(ECLAIR, buildMove(BARN, MEADOW));

    const text = describeDeletion('Éclair', drafts[0]!, drafts, RULE_CONTEXT);

    expect(text.title).toBe('Delete this move?');
    expect(collapseWhitespace(text.message)).toBe(
      'The move to River Meadow on 1 Jan 2027, 09:00 will be removed from Éclair’s history.',
    );
  });

  it('warns about a record older than 30 days', () => {
    const drafts = buildHistory(ECLAIR, buildEntry(BARN, { at: '2026-12-09T08:00:00.000Z' }));

    const text = describeDeletion('Éclair', drafts[0]!, drafts, RULE_CONTEXT);

    expect(text.message).toContain('Register records should be kept accurate.');
  });
});
