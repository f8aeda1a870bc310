import type { MediaApi } from '@/api/apiClient';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { createLibraryPicker, type LibraryPicker } from '@/storage/libraryPicker';
import { createPhotoStore, type PhotoStore } from '@/storage/photoStore';
import { createPhotoTransfer, type PhotoTransfer } from '@/sync/photoTransfer';
import type { SyncEngine } from '@/sync/syncEngine';

import { getStorageName } from './accountStorage';

export type AccountPhotos = PhotoStore & LibraryPicker & PhotoTransfer;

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
  return { ...photoStore, ...createLibraryPicker(database, images, photoStore), ...transfer };
}
