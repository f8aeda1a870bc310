import { describe, expect, it } from 'vitest';

import type { Referral } from '@/models/records';
import { listNotificationTitles } from '@/test/accountRecords';
import { createTestDatabase } from '@/test/testDatabase';

import { storeRemoteRecords } from './remoteRecords';

function buildReferral(day: number, active: boolean, referredCount = 0): Referral {
  const updatedAt = new Date(Date.UTC(2027, 0, day)).toISOString();
  return {
    id: 'user',
    code: 'K7MH4TXA',
    active,
    activatedAt: null,
    referredCount,
    updatedAt,
    deleted: false,
  };
}

describe('referral notifications', () => {
  it.each([
    [
      'announce an activation',
      [buildReferral(1, false), buildReferral(2, true)],
      ['Your referral is active'],
    ],
    [
      'announce each sign-up',
      [buildReferral(1, true), buildReferral(2, true, 1), buildReferral(3, true, 3)],
      ['1 new sign-up with your code', '2 new sign-ups with your code'],
    ],
    ['ignore a device’s first copy', [buildReferral(1, true, 4)], []],
    ['ignore a repeated copy', [buildReferral(1, true, 1), buildReferral(1, true, 1)], []],
    [
      'ignore a copy that arrives late',
      [buildReferral(2, true), buildReferral(1, false), buildReferral(2, true)],
      [],
    ],
  ])('%s', async (_title, copies, expectedTitles) => {
    const database = await createTestDatabase();

    for (const record of copies) {
      await database.write((transaction) =>
        storeRemoteRecords(transaction, [{ entity: 'referral', record }]),
      );
    }

    expect(await listNotificationTitles(database)).toEqual(expectedTitles);
  });
});
