import type { Horse } from '@/models/records';
import type { Database } from '@/storage/database';
import { listAllRecords, saveRecords } from '@/storage/records';

import { buildHorse } from './builders';
import { buildJpegBytes } from './fakes/images';
import type { signInTestDevice } from './testAccount';
import type { InMemoryAccount } from '../../dev/inMemoryApi/server';

type SignedInDevice = Awaited<ReturnType<typeof signInTestDevice>>;

/** Saves a horse as a local edit, and waits for the sync attempt that follows. */
export async function saveHorseOnDevice({ account, database }: SignedInDevice, fields: Partial<Horse> = {}) {
  const horse = buildHorse(fields);
  await database.write((transaction) => saveRecords(transaction, 'horse', [horse]));
  await account.sync.requestSync();
  return horse;
}

/** Returns the key of the new horse's portrait. */
export async function savePortraitOnDevice(device: SignedInDevice) {
  const { photos } = device.account;
  const photoKey = await photos.importPhoto(device.services.files.addTemporaryFile(buildJpegBytes()));
  await saveHorseOnDevice(device, { photoKey });
  await photos.requestTransfer();
  return photoKey;
}

export async function listLocalHorseNames(database: Database) {
  const horses = await database.read((reader) => listAllRecords(reader, 'horse'));
  return horses.map(({ name }) => name).sort();
}

export function listServerHorseNames({ syncStore }: InMemoryAccount) {
  return syncStore
    .listRecords()
    .flatMap(({ entity, record }) => (entity === 'horse' ? [record.name] : []))
    .sort();
}

export async function listNotificationTitles(database: Database) {
  const rows = await database.read((reader) =>
    reader.getAll<{ title: string }>('SELECT title FROM notifications ORDER BY rowid'),
  );
  return rows.map(({ title }) => title);
}
