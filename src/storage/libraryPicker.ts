import type { FormSnapshot, InterruptedForm } from '@/models/photo';
import type { ImageService } from '@/services/images';

import type { Database } from './database';
import type { PhotoStore } from './photoStore';
import { saveFormSnapshot, takeFormSnapshot } from './repositories/formSnapshots';

/** The system's photo picker. Android may destroy the app's activity or process behind it. */
export interface LibraryPicker {
  /** Stores `form`, opens the picker and resolves when it closes. */
  openLibrary(form: FormSnapshot, limit: number): Promise<void>;
  /** Returns the selected temporary files to a form that is still open. */
  takeSelection(): Promise<string[]>;
  /** Returns, once, the form that never took its selection. */
  takeInterruptedForm(): Promise<InterruptedForm | null>;
}

export function createLibraryPicker(
  database: Database,
  images: ImageService,
  photoStore: PhotoStore,
): LibraryPicker {
  let selection: Promise<string[]> | null = null;

  // The promise outlives a destroyed activity. After a destroyed process, only the system has the result.
  function getSelection(): Promise<string[]> {
    return selection ?? images.recoverPendingSelection();
  }

  return {
    openLibrary: async (form, limit) => {
      await database.write((transaction) => saveFormSnapshot(transaction, form));
      selection = images.pickFromLibrary(limit);
      await Promise.allSettled([selection]);
    },
    takeSelection: async () => {
      await database.write(takeFormSnapshot);
      return getSelection();
    },
    takeInterruptedForm: async () => {
      // Until then, the snapshot is what keeps the form's drafts from being deleted as unused.
      await photoStore.initialization;
      const form = await database.write(takeFormSnapshot);
      return form && { ...form, selectedUris: await getSelection().catch(() => []) };
    },
  };
}
