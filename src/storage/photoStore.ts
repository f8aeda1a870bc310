import type { Services } from '@/services/services';

import type { Database } from './database';
import {
  addDownloadedPhoto,
  addDraftPhoto,
  addReferencedPhotos,
  deleteDraftPhotos,
  deletePhotos,
  deleteUnusedPhotos,
  listPhotoKeys,
  resetUploads,
} from './repositories/photos';

const FILE_EXTENSION = '.jpg';

/** Keeps an account's photo files and their rows in the `photos` table consistent. */
export interface PhotoStore {
  /** Resolves once files and rows are reconciled and unused photos are deleted. Never rejects. */
  readonly initialization: Promise<void>;
  /** Compresses a temporary file into durable storage, deletes it, and returns the new draft's key. */
  importPhoto(temporaryUri: string): Promise<string>;
  /** Deletes those of `keys` that no record has ever referenced. Never rejects: the next launch retries. */
  discardDrafts(keys: readonly string[]): Promise<void>;
  getPhotoUri(key: string): Promise<string | null>;
  readPhoto(key: string): Promise<ArrayBuffer | null>;
  saveDownloadedPhoto(key: string, bytes: ArrayBuffer): Promise<void>;
}

interface PhotoStoreDependencies extends Pick<Services, 'createId' | 'files' | 'images'> {
  readonly database: Database;
  readonly directory: string;
}

export function createPhotoStore({
  database,
  directory,
  createId,
  files,
  images,
}: PhotoStoreDependencies): PhotoStore {
  const getPath = (key: string): string => `${directory}/${key}${FILE_EXTENSION}`;
  // After a failure unused files stay until the next launch.
  const initialization = reconcileFiles().catch(() => undefined);

  async function reconcileFiles(): Promise<void> {
    const fileKeys = new Set(
      (await files.listFiles(directory)).map((name) => name.replace(FILE_EXTENSION, '')),
    );
    const usedKeys = await database.write(async (transaction) => {
      await resetUploads(transaction, 'uploading');
      await addReferencedPhotos(transaction, [...fileKeys]);
      await deleteUnusedPhotos(transaction);
      const storedKeys = await listPhotoKeys(transaction);
      // Without its row, a photo whose file was lost is downloaded again.
      await deletePhotos(
        transaction,
        storedKeys.filter((key) => !fileKeys.has(key)),
      );
      return new Set(storedKeys);
    });
    for (const key of fileKeys) {
      if (!usedKeys.has(key)) await files.deleteFile(getPath(key));
    }
  }

  async function importPhoto(temporaryUri: string): Promise<string> {
    await initialization;
    const key = createId();
    const compressedUri = await images
      .compressImage(temporaryUri)
      .finally(() => files.deleteTemporaryFile(temporaryUri));
    try {
      await files.importFile(compressedUri, getPath(key));
      await database.write((transaction) => addDraftPhoto(transaction, key));
      return key;
    } catch (error) {
      await files.deleteTemporaryFile(compressedUri);
      await files.deleteFile(getPath(key));
      throw error;
    }
  }

  async function discardDrafts(keys: readonly string[]): Promise<void> {
    const draftKeys = await database.write((transaction) => deleteDraftPhotos(transaction, keys));
    for (const key of draftKeys) await files.deleteFile(getPath(key));
  }

  return {
    initialization,
    importPhoto,
    discardDrafts: (keys) => discardDrafts(keys).catch(() => undefined),
    getPhotoUri: (key) => files.getUri(getPath(key)),
    readPhoto: (key) => files.readFile(getPath(key)),
    saveDownloadedPhoto: async (key, bytes) => {
      await initialization;
      await files.writeFile(getPath(key), bytes);
      await database.write((transaction) => addDownloadedPhoto(transaction, key));
    },
  };
}
