import type { MediaApi } from '@/api/apiClient';
import { hasHttpStatus } from '@/api/apiError';
import type { NetworkService } from '@/services/network';
import type { Database } from '@/storage/database';
import type { PhotoStore } from '@/storage/photoStore';
import {
  deletePhotos,
  recordUploadFailure,
  setUploadState,
  type PendingUpload,
} from '@/storage/repositories/photos';

import { getRemainingBackoffMs, getRetryDelayMs } from './retrySchedule';

export interface UploadDependencies {
  readonly api: MediaApi;
  readonly database: Database;
  readonly network: NetworkService;
  readonly photoStore: PhotoStore;
}

export function getUploadDelayMs({ uploadState, retryAt }: PendingUpload, now: Date): number {
  return uploadState === 'failed' ? getRemainingBackoffMs(retryAt, now) : 0;
}

/** Stores the outcome as the photo's upload state. Rejects on a 401 and on a lost connection. */
export async function uploadPhoto(
  { api, database, network, photoStore }: UploadDependencies,
  { key, failureCount }: PendingUpload,
): Promise<void> {
  await database.write((transaction) => setUploadState(transaction, key, 'uploading'));
  try {
    const bytes = await photoStore.readPhoto(key);
    // The record keeps the key of a lost file, because the server or another device may have a copy.
    if (!bytes) return await database.write((transaction) => deletePhotos(transaction, [key]));
    await api.uploadMedia(key, bytes);
    await database.write((transaction) => setUploadState(transaction, key, 'done'));
  } catch (error) {
    if (hasHttpStatus(error, 401) || !(await network.isConnected())) {
      await database.write((transaction) => setUploadState(transaction, key, 'pending'));
      throw error;
    }
    await database.write((transaction) =>
      recordUploadFailure(transaction, key, getRetryDelayMs(failureCount + 1)),
    );
  }
}
