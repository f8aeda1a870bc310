import { expect, it } from 'vitest';

import { buildChange } from '../../../dev/buildChange.js';
import { buildChanges, buildRecord, LATER } from '../../../test/builders.js';
import { lockTable } from '../../../test/databaseFaults.js';
import { startExtraInstance, startTestServer } from '../../../test/testServer.js';
import { pullPage, pullRecords, pushChanges, signInUser, type TestUser } from '../../../test/testUser.js';

const BATCH_COUNT = 25;

const server = await startTestServer();

async function signInOnTwoInstances() {
  const deviceA = await signInUser(server);
  const deviceB = await signInUser(await startExtraInstance(server), deviceA.phone);
  return { deviceA, deviceB };
}

async function pushBatches(device: TestUser, movementCount: number) {
  const batches = Array.from({ length: BATCH_COUNT }, () => [
    ...buildChanges('movement', movementCount),
    ...buildChanges('horse'),
  ]);
  for (const batch of batches) {
    await pushChanges(device, batch);
  }
  return batches.flat().map(({ recordId }) => recordId);
}

/** Pulls continuously until `writes` has settled and no page remains. */
async function pollRecordIds(device: TestUser, writes: Promise<unknown>) {
  let isWriting = true;
  void writes.finally(() => (isWriting = false));
  const recordIds: string[] = [];
  let cursor: string | undefined;
  let isComplete = false;
  while (!isComplete) {
    const wasWriting = isWriting;
    const page = await pullPage(device, cursor);
    recordIds.push(
      ...page.records.filter(({ entity }) => entity !== 'referral').map(({ record }) => record.id),
    );
    cursor = page.cursor;
    isComplete = !wasWriting && !page.hasMore;
  }
  return recordIds;
}

it('delivers each record once to a reader that polls during writes on two instances', async () => {
  const { deviceA, deviceB } = await signInOnTwoInstances();

  // Unequal batch sizes let a transaction that starts later finish first.
  const writes = Promise.all([
    pushBatches(deviceA, 1),
    pushBatches(deviceB, 40),
    pushBatches(deviceA, 15),
    pushBatches(deviceB, 3),
  ]);
  const pulledIds = await pollRecordIds(deviceA, writes);

  expect(pulledIds.sort()).toEqual((await writes).flat().sort());
});

it('keeps the latest of parallel edits to one record on two instances', async () => {
  const { deviceA, deviceB } = await signInOnTwoInstances();
  const horse = buildRecord('horse');
  const latestFirst = Array.from({ length: 8 }, (_, index) => ({
    ...horse,
    updatedAt: new Date(1000 - index).toISOString(),
  }));

  await Promise.all(
    latestFirst.map((copy, index) =>
      pushChanges(index % 2 ? deviceA : deviceB, [buildChange('horse', copy)]),
    ),
  );

  expect(await pullRecords(deviceA, 'horse')).toEqual([latestFirst[0]]);
});

it('reads one snapshot when a push commits during a pull', async () => {
  const user = await signInUser(server);
  const horse = buildRecord('horse');
  await pushChanges(user, [buildChange('horse', horse)]);
  const { waitForBlockedQuery, releaseLock } = await lockTable(server.storage, 'places');
  const pulledHorses = pullRecords(user, 'horse');
  await waitForBlockedQuery();

  await pushChanges(user, [buildChange('horse', { ...horse, updatedAt: LATER })]);
  await releaseLock();

  expect(await pulledHorses).toEqual([horse]);
});
