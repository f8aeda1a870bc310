import { describe, expect, it } from 'vitest';

import { buildHorse } from '@/test/builders';
import { BARN, buildExit, buildHistory } from '@/test/movementBuilders';
import { createTestDatabase, type RecordSet } from '@/test/testDatabase';

import { listFlaggedHorseIds } from './flaggedHorses';

const horse = buildHorse({ microchip: '250259806114372' });
const duplicate = buildHorse({ microchip: horse.microchip });

async function listSortedIds(records: RecordSet) {
  const database = await createTestDatabase({ place: [BARN], ...records });
  return (await database.write(listFlaggedHorseIds)).sort();
}

describe('listFlaggedHorseIds', () => {
  it('lists every horse that shares a microchip', async () => {
    const ids = await listSortedIds({
      horse: [horse, duplicate, buildHorse({ microchip: '040098100111917' })],
    });

    expect(ids).toEqual([horse.id, duplicate.id].sort());
  });

  it('ignores horses without a microchip', async () => {
    expect(await listSortedIds({ horse: [buildHorse(), buildHorse()] })).toEqual([]);
  });

  it('ignores the microchip of a deleted horse', async () => {
    expect(await listSortedIds({ horse: [horse, { ...duplicate, deleted: true }] })).toEqual([]);
  });

  it('lists a horse once when its history conflicts too', async () => {
    const ids = await listSortedIds({
      horse: [horse, duplicate],
      movement: buildHistory(horse, buildExit(BARN)),
    });

    expect(ids).toHaveLength(2);
  });
});
