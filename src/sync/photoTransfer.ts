import { ApiError, hasHttpStatus } from '@/api/apiError';
import {
  hasPhoto,
  listAbsentPhotoKeys,
  listPendingUploads,
  markPhotoNotOnServer,
  resetUploads,
} from '@/storage/repositories/photos';
import { coalesceCalls, createSerialQueue } from '@/utils/concurrency';

import { getUploadDelayMs, uploadPhoto, type UploadDependencies } from './photoUpload';
import { getRetryDelayMs } from './retrySchedule';
import type { SyncEngine } from './syncEngine';

export interface PhotoTransfer {
  /** Uploads the photos that are due, then downloads the absent ones. Never rejects. */
  requestTransfer(): Promise<void>;
  /** Makes failed uploads pending and starts a transfer, without waiting for it. */
  retryUploads(): Promise<void>;
  /** Downloads ahead of the background transfer. A photo that the server lacks is not an error. */
  downloadPhoto(key: string): Promise<void>;
  stop(): void;
}

interface PhotoTransferDependencies extends UploadDependencies {
  readonly sync: SyncEngine;
}

/** True when the server refused one photo, which says nothing about the others. */
function isPhotoSpecificError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status !== 401;
}

/** Runs beside the sync engine, so that a slow photo never delays records. */
export function createPhotoTransfer(dependencies: PhotoTransferDependencies): PhotoTransfer {
  const { api, database, network, photoStore, sync } = dependencies;
  const enqueueDownload = createSerialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  const requestTransfer = coalesceCalls(async () => {
    clearTimeout(timer);
    try {
      await photoStore.initialization;
      if (isStopped || !(await network.isConnected())) return;
      await uploadDuePhotos();
      await downloadAbsentPhotos();
      await scheduleRemainingWork();
    } catch {
      scheduleRetry(getRetryDelayMs(retryCount + 1));
    }
  });

  async function uploadDuePhotos(): Promise<void> {
    for (const upload of await database.read(listPendingUploads)) {
      if (!isStopped && getUploadDelayMs(upload, new Date()) === 0) await uploadPhoto(dependencies, upload);
    }
  }

  async function downloadAbsentPhotos(): Promise<void> {
    for (const key of await database.read(listAbsentPhotoKeys)) {
      await downloadPhoto(key).catch((error: unknown) => {
        if (!isPhotoSpecificError(error)) throw error;
      });
    }
  }

  function downloadPhoto(key: string): Promise<void> {
    return enqueueDownload(async () => {
      if (await database.read((reader) => hasPhoto(reader, key))) return;
      try {
        const bytes = await api.downloadMedia(key);
        // A sign-out during the download has already deleted the account's directory.
        if (!isStopped) await photoStore.saveDownloadedPhoto(key, bytes);
      } catch (error) {
        if (!hasHttpStatus(error, 404)) throw error;
        await database.write((transaction) => markPhotoNotOnServer(transaction, key));
      }
    });
  }

  async function scheduleRemainingWork(): Promise<void> {
    const uploads = await database.read(listPendingUploads);
    const delaysMs = uploads.map((upload) => getUploadDelayMs(upload, new Date()));
    // No push message announces an upload, so a photo that the server lacks is polled for as well.
    const absentKeys = await database.read(listAbsentPhotoKeys);
    if (absentKeys.length > 0) delaysMs.push(getRetryDelayMs(retryCount + 1));
    if (delaysMs.length > 0) scheduleRetry(Math.min(...delaysMs));
  }

  function scheduleRetry(delayMs: number): void {
    if (isStopped) return;
    timer = setTimeout(() => {
      retryCount += 1;
      void requestTransfer();
    }, delayMs);
  }

  async function retryUploads(): Promise<void> {
    await database.write((transaction) => resetUploads(transaction, 'failed'));
    void requestTransfer();
  }

  const subscriptions = [
    database.onChange((topics) => {
      if (!topics.includes('horse') && !topics.includes('prescription')) return;
      retryCount = 0;
      void requestTransfer();
    }),
    sync.onSynced(() => void requestTransfer()),
    network.onChange((isConnected) => {
      // If the reset cannot be stored, failed uploads wait for their retry delay instead.
      if (isConnected) retryUploads().catch(requestTransfer);
    }),
  ];

  return {
    requestTransfer,
    retryUploads,
    downloadPhoto,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
