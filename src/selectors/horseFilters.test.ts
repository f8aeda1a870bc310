import { describe, expect, it } from 'vitest';

import { buildPlace } from '@/test/builders';

import { filterHorses, listHorseFilterOptions, type HorseFilter } from './horseFilters';

const barn = buildPlace({ id: 'barn', name: 'Main Barn' });
const field = buildPlace({ id: 'field', name: 'Top Field' });
const absentHorse = { currentPlaceId: null, lastPlaceId: barn.id, lastMovementAt: null, isDeceased: false };
const presentHorse = { ...absentHorse, currentPlaceId: barn.id };
const deceasedHorse = { ...absentHorse, isDeceased: true };
const horses = [presentHorse, absentHorse, deceasedHorse];

describe('filterHorses', () => {
  it.each<[HorseFilter, unknown[]]>([
    ['all', [presentHorse, absentHorse]],
    ['place:barn', [presentHorse]],
    ['place:field', []],
    ['absent', [absentHorse]],
    ['deceased', [deceasedHorse]],
  ])('applies the filter %s', (filter, expectedHorses) => {
    expect(filterHorses(horses, filter)).toEqual(expectedHorses);
  });
});

describe('listHorseFilterOptions', () => {
  it('counts the living horses of each filter', () => {
    const options = listHorseFilterOptions(horses, [barn], 'all');

    expect(options.map(({ label }) => label)).toEqual([
      'All 2',
      'Main Barn 1',
      'Not present 1',
      'Show deceased',
    ]);
  });

  it('omits the filters that list no horse', () => {
    const options = listHorseFilterOptions([presentHorse], [barn, field], 'all');

    expect(options.map(({ value }) => value)).toEqual(['all', 'place:barn']);
  });

  it('keeps the selected filter when it lists no horse', () => {
    const options = listHorseFilterOptions([presentHorse], [barn, field], 'place:field');

    expect(options).toContainEqual({ value: 'place:field', label: 'Top Field 0' });
  });
});
