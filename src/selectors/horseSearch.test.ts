import { describe, expect, it } from 'vitest';

import { listHorses } from '@/storage/repositories/horses';
import { buildHorse } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';

import { searchHorses } from './horseSearch';

const HORSES = [
  buildHorse({ name: 'Fleur 100%' }),
  buildHorse({ name: 'Eden', idNumber: '25000117482930K' }),
  buildHorse({ name: 'Éclair', microchip: '250259806114372' }),
  buildHorse({ name: 'L’Étoile' }),
  buildHorse({ name: 'Cœur-Vaillant' }),
];

describe('searchHorses', () => {
  it.each([
    ['ecl', ['Éclair']],
    ['ÉCL', ['Éclair']],
    ['ecl ', ['Éclair']],
    ['coeur', ['Cœur-Vaillant']],
    ['coeur vaillant', ['Cœur-Vaillant']],
    ["l'etoile", ['L’Étoile']],
    ['fleur-100', ['Fleur 100%']],
    ['806 114', ['Éclair']],
    ['٨٠٦', ['Éclair']],
    ['930k', ['Eden']],
    ['%', ['Fleur 100%']],
    ['-', ['Cœur-Vaillant']],
    [' ', ['Cœur-Vaillant', 'Éclair', 'Eden', 'Fleur 100%', 'L’Étoile']],
  ])('matches %j to %j', async (query, expectedNames) => {
    const database = await createTestDatabase({ horse: HORSES });

    const matches = searchHorses(await database.read(listHorses), query);

    expect(matches.map((horse) => horse.name)).toEqual(expectedNames);
  });
});
