import { describe, expect, it } from 'vitest';

import { buildHorse } from '@/test/builders';

import { findMicrochipDuplicates } from './duplicateMicrochips';

describe('findMicrochipDuplicates', () => {
  it('returns every horse that shares a microchip', () => {
    const duplicates = [
      buildHorse({ microchip: '250259806114372' }),
      buildHorse({ microchip: '250259806114372' }),
    ];

    const result = findMicrochipDuplicates([...duplicates, buildHorse({ microchip: '040098100111917' })]);

    expect(result).toEqual(duplicates);
  });

  it('ignores horses without a microchip', () => {
    expect(findMicrochipDuplicates([buildHorse(), buildHorse()])).toEqual([]);
  });
});
