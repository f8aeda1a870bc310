import type { MediaApi } from '@/api/apiClient';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { createFormRecovery, type FormRecovery } from '@/storage/formRecovery';
import { createPhotoStore, type PhotoStore } from '@/storage/photoStore';
import { createPhotoTransfer, type PhotoTransfer } from '@/sync/photoTransfer';
import type { SyncEngine } from '@/sync/syncEngine';

import { getStorageName } from './accountStorage';

export type AccountPhotos = PhotoStore & FormRecovery & PhotoTransfer;

interface AccountPhotosOptions {
  readonly phone: string;
  readonly database: Database;
  readonly api: MediaApi;
  readonly sync: SyncEngine;
}

export function startAccountPhotos(
  { createId, files, images, network }: Services,
  { phone, database, api, sync }: AccountPhotosOptions,
): AccountPhotos {
  const directory = `${getStorageName(phone)}/photos`;
  const photoStore = createPhotoStore({ database, directory, createId, files, images });
  const transfer = createPhotoTransfer({ api, database, network, photoStore, sync });
  void transfer.requestTransfer();
  return { ...photoStore, ...createFormRecovery(database, images, photoStore), ...transfer };
}
