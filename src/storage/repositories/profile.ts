import type { Profile, RecordFields } from '@/models/records';

import type { SqlReader, Transaction } from '../database';
import { saveRecords, selectRecords } from '../records';
import { getSyncState, getUserId } from './syncState';

export async function getProfile(reader: SqlReader): Promise<Profile | null> {
  const [profile] = await selectRecords(reader, 'profile', 'SELECT * FROM profiles WHERE deleted = 0');
  return profile ?? null;
}

export async function saveProfile(transaction: Transaction, fields: RecordFields<Profile>): Promise<void> {
  await saveRecords(transaction, 'profile', [
    { ...fields, id: await getUserId(transaction), deleted: false },
  ]);
}

/** Returns what must happen before the app can be used on this device. */
export async function getSetupStep(reader: SqlReader): Promise<'initialSync' | 'profile' | 'complete'> {
  const { lastSyncedAt } = await getSyncState(reader);
  if (lastSyncedAt === null) return 'initialSync';
  return (await getProfile(reader)) ? 'complete' : 'profile';
}
