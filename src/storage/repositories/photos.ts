import type { PhotoState, UploadState } from '@/models/photo';
import type { Timestamp } from '@/utils/dates';

import type { SqlReader, Transaction } from '../database';

export interface PendingUpload {
  readonly key: string;
  readonly uploadState: UploadState;
  /** Consecutive failed uploads. */
  readonly failureCount: number;
  readonly retryAt: Timestamp | null;
}

type KeyRow = { readonly key: string };

// The drafts of a form that has a snapshot are still in use.
const IS_UNUSED_DRAFT = `isDraft AND photos.key NOT IN (
  SELECT value FROM form_snapshots CROSS JOIN json_each(snapshot, '$.photoKeys'))`;

export async function addDraftPhoto(transaction: Transaction, key: string): Promise<void> {
  await transaction.run(null, "INSERT INTO photos (key, uploadState, isDraft) VALUES (?, 'pending', 1)", [
    key,
  ]);
}

export async function markPhotoNotOnServer(transaction: Transaction, key: string): Promise<void> {
  await transaction.run('photo', 'INSERT OR IGNORE INTO photos_not_on_server (key) VALUES (?)', [key]);
}

export async function addDownloadedPhoto(transaction: Transaction, key: string): Promise<void> {
  await transaction.run('photo', "INSERT OR REPLACE INTO photos (key, uploadState) VALUES (?, 'done')", [
    key,
  ]);
}

/** Adds a pending photo for each of `keys` that a record references and that has no row. */
export async function addReferencedPhotos(transaction: Transaction, keys: readonly string[]): Promise<void> {
  await transaction.run(
    'photo',
    `INSERT OR IGNORE INTO photos (key, uploadState)
     SELECT key, 'pending' FROM photo_references WHERE key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}

export async function listPhotoKeys(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<KeyRow>('SELECT key FROM photos');
  return rows.map((row) => row.key);
}

export async function hasPhoto(reader: SqlReader, key: string): Promise<boolean> {
  return (await reader.getFirst('SELECT 1 FROM photos WHERE key = ?', [key])) !== null;
}

/** Returns the states by key. A key without an entry is `notDownloaded`. */
export async function getPhotoStates(
  reader: SqlReader,
  keys: readonly string[],
): Promise<Map<string, PhotoState>> {
  const rows = await reader.getAll<KeyRow & { state: PhotoState }>(
    `SELECT * FROM (
       SELECT key, uploadState AS state FROM photos
       UNION ALL
       SELECT key, 'notOnServer' FROM photos_not_on_server
     )
     WHERE key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  return new Map(rows.map((row) => [row.key, row.state]));
}

/** Returns the photos that a stored record references and that the server lacks, oldest first. */
export function listPendingUploads(reader: SqlReader): Promise<PendingUpload[]> {
  return reader.getAll(
    `SELECT key, uploadState, failureCount, retryAt FROM photos
     WHERE uploadState != 'done' AND key IN (SELECT key FROM photo_references)
     ORDER BY rowid`,
  );
}

export async function countPendingPhotos(reader: SqlReader): Promise<number> {
  return (await listPendingUploads(reader)).length;
}

/** Returns the keys that a visible record references and whose file is not on this device. */
export async function listAbsentPhotoKeys(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<KeyRow>(
    'SELECT DISTINCT key FROM photo_references WHERE key NOT IN (SELECT key FROM photos) AND isVisible',
  );
  return rows.map((row) => row.key);
}

export async function setUploadState(
  transaction: Transaction,
  key: string,
  uploadState: Exclude<UploadState, 'failed'>,
): Promise<void> {
  await transaction.run('photo', 'UPDATE photos SET uploadState = ? WHERE key = ?', [uploadState, key]);
}

export async function recordUploadFailure(
  transaction: Transaction,
  key: string,
  retryDelayMs: number,
): Promise<void> {
  await transaction.run(
    'photo',
    "UPDATE photos SET uploadState = 'failed', failureCount = failureCount + 1, retryAt = ? WHERE key = ?",
    [new Date(transaction.now.getTime() + retryDelayMs).toISOString(), key],
  );
}

/** Makes every photo in `uploadState` pending again. */
export async function resetUploads(
  transaction: Transaction,
  uploadState: 'uploading' | 'failed',
): Promise<void> {
  await transaction.run('photo', "UPDATE photos SET uploadState = 'pending' WHERE uploadState = ?", [
    uploadState,
  ]);
}

export async function deletePhotos(transaction: Transaction, keys: readonly string[]): Promise<void> {
  await transaction.run('photo', 'DELETE FROM photos WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys),
  ]);
}

/** Deletes the unused drafts among `keys` and returns their keys. */
export async function deleteDraftPhotos(
  transaction: Transaction,
  keys: readonly string[],
): Promise<string[]> {
  const rows = await transaction.getAll<KeyRow>(
    `SELECT key FROM photos WHERE key IN (SELECT value FROM json_each(?)) AND ${IS_UNUSED_DRAFT}`,
    [JSON.stringify(keys)],
  );
  const draftKeys = rows.map((row) => row.key);
  await deletePhotos(transaction, draftKeys);
  return draftKeys;
}

/**
 * Deletes unused drafts, and uploaded photos that no visible record references. A photo that was
 * saved and never uploaded stays: it is the only copy, and another device's edit can restore its record.
 */
export async function deleteUnusedPhotos(transaction: Transaction): Promise<void> {
  await transaction.run(
    'photo',
    `DELETE FROM photos
     WHERE (${IS_UNUSED_DRAFT})
        OR (uploadState = 'done' AND key NOT IN (SELECT key FROM photo_references WHERE isVisible))`,
  );
}
