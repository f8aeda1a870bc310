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
  readonly onUnauthorized: () => void;
}

/** True when the server refused one photo, which says nothing about the others. */
function isPhotoSpecificError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status !== 401;
}

/** Runs beside the sync engine, so that a slow photo never delays records. */
export function createPhotoTransfer(dependencies: PhotoTransferDependencies): PhotoTransfer {
  const { api, database, network, photoStore, sync, onUnauthorized } = dependencies;
  const enqueueDownload = createSerialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  const requestTransfer = coalesceCalls(async () => {
    clearTimeout(timer);
    try {
      await photoStore.initialization;
      if (isStopped || !(await network.isConnected())) return;
      await uploadDuePhotos();
      await downloadAbsentPhotos();
      failureCount = 0;
      await scheduleUploadRetry();
    } catch (error) {
      if (isStopped) return;
      if (hasHttpStatus(error, 401)) return onUnauthorized();
      failureCount += 1;
      scheduleTransfer(getRetryDelayMs(failureCount));
    }
  });

  async function uploadDuePhotos(): Promise<void> {
    for (const upload of await database.read(listPendingUploads)) {
      if (!isStopped && getUploadDelayMs(upload, new Date()) === 0) await uploadPhoto(dependencies, upload);
    }
  }

  async function downloadAbsentPhotos(): Promise<void> {
    let deferredError: unknown;
    for (const key of await database.read(listAbsentPhotoKeys)) {
      await downloadPhoto(key).catch((error: unknown) => {
        if (!isPhotoSpecificError(error)) throw error;
        deferredError = error;
      });
    }
    if (deferredError) throw deferredError;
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

  async function scheduleUploadRetry(): Promise<void> {
    const uploads = await database.read(listPendingUploads);
    if (uploads.length === 0) return;
    scheduleTransfer(Math.min(...uploads.map((upload) => getUploadDelayMs(upload, new Date()))));
  }

  function scheduleTransfer(delayMs: number): void {
    if (!isStopped) timer = setTimeout(() => void requestTransfer(), delayMs);
  }

  async function retryUploads(): Promise<void> {
    await database.write((transaction) => resetUploads(transaction, 'failed'));
    void requestTransfer();
  }

  const subscriptions = [
    database.onChange((topics) => {
      if (topics.includes('horse') || topics.includes('prescription')) void requestTransfer();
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
