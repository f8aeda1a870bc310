import { describe, expect, it } from 'vitest';

import { BARN, BIJOU, buildEntry, buildHistory, ECLAIR, PLACES } from '@/test/movementBuilders';
import { collapseWhitespace } from '@/utils/text';

import { describeViolation } from './violationText';

describe('describeViolation', () => {
  it('names the place to exit from after a double entry', () => {
    const text = describeViolation({ code: 'horse_at_other_place', placeId: BARN.id }, [ECLAIR], PLACES);

    expect(text.title).toBe('Record exit from Main Barn first.');
  });

  it('names every horse concerned', () => {
    const text = describeViolation(
      { code: 'horse_at_same_place', placeId: BARN.id },
      [BIJOU, ECLAIR],
      PLACES,
    );

    expect(text.title).toBe('Bijou and Éclair are already at Main Barn.');
  });

  it('says how to enter older history after a back-dated movement', () => {
    const [movement] = buildHistory(ECLAIR, buildEntry(BARN));

    const text = describeViolation({ code: 'before_latest', movement: movement! }, [ECLAIR], PLACES);

    expect(text.field).toBe('at');
    expect(collapseWhitespace(text.title)).toBe('Choose 1 Jan 2027, 09:00 or later.');
    expect(collapseWhitespace(text.body)).toBe(
      'This must follow Éclair’s entry at Main Barn on 1 Jan 2027, 09:00. If that date is wrong, edit that ' +
        'entry first. To add older history, delete the later movements, then record them all from oldest to newest.',
    );
  });
});
