import type { FormSnapshot, InterruptedForm } from '@/models/photo';
import type { ImageService } from '@/services/images';

import type { Database } from './database';
import type { PhotoStore } from './photoStore';
import { saveFormSnapshot, takeFormSnapshot } from './repositories/formSnapshots';

/**
 * Preserves a form while a system screen covers it. Android may destroy the app's activity or
 * process behind the photo picker, and iOS terminates the app when its camera permission changes.
 */
export interface FormRecovery {
  saveSnapshot(form: FormSnapshot): Promise<void>;
  /** Never rejects: after a storage error the form reopens at the next launch. */
  discardSnapshot(): Promise<void>;
  /** Saves a snapshot of `form`, opens the picker and resolves when it closes. */
  openLibrary(form: FormSnapshot, limit: number): Promise<void>;
  /** Returns the selected temporary files to a form that is still open. */
  takeSelection(): Promise<string[]>;
  /** Returns, once, the form whose snapshot was not discarded. */
  takeInterruptedForm(): Promise<InterruptedForm | null>;
}

export function createFormRecovery(
  database: Database,
  images: ImageService,
  photoStore: PhotoStore,
): FormRecovery {
  let pickerResult: Promise<string[]> | null = null;

  // The promise outlives a destroyed activity. After a destroyed process, only the system has the result.
  function getPickerResult(): Promise<string[]> {
    return pickerResult ?? images.recoverPendingSelection();
  }

  function saveSnapshot(form: FormSnapshot): Promise<void> {
    pickerResult = null;
    return database.write((transaction) => saveFormSnapshot(transaction, form));
  }

  async function discardSnapshot(): Promise<void> {
    await database.write(takeFormSnapshot).catch(() => undefined);
  }

  return {
    saveSnapshot,
    discardSnapshot,
    openLibrary: async (form, limit) => {
      await saveSnapshot(form);
      pickerResult = images.pickFromLibrary(limit);
      await Promise.allSettled([pickerResult]);
    },
    takeSelection: async () => {
      await discardSnapshot();
      return getPickerResult();
    },
    takeInterruptedForm: async () => {
      // Until then, the snapshot is what keeps the form's drafts from being deleted as unused.
      await photoStore.initialization;
      const form = await database.write(takeFormSnapshot);
      return form && { ...form, selectedUris: await getPickerResult().catch(() => []) };
    },
  };
}
