import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { UnreadableImageError } from '@/services/errors';

import { getSaveErrorMessage } from '../saveErrorMessage';
import { useAccount } from '../useSession';
import { useRecoverableRoute } from './useFormRecovery';

export interface PhotoInput {
  readonly isBusy: boolean;
  readonly errorMessage: string | null;
  readonly clearError: () => void;
  /** `takePicture` returns the URI of a temporary file. */
  readonly addFromCamera: (takePicture: () => Promise<string>) => void;
  readonly addFromLibrary: (limit: number) => void;
}

function getImportErrorMessage(error: unknown): string {
  return error instanceof UnreadableImageError
    ? 'A photo couldn’t be read. Choose another or take a new one.'
    : getSaveErrorMessage(error);
}

/**
 * Adds photos to the field of the enclosing Formik form that holds `photoKeys`. Each photo is stored
 * at once as a draft, and the drafts that were not saved with a record are deleted on unmount.
 */
export function usePhotoInput(
  photoKeys: readonly string[],
  setPhotoKeys: (keys: string[]) => void,
): PhotoInput {
  const { photos } = useAccount();
  const { values, setValues, setSubmitting } = useFormikContext<object>();
  const { route, interruptedForm, clearInterruptedForm } = useRecoverableRoute();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const addedKeysRef = useRef(interruptedForm?.photoKeys ?? []);
  const isMountedRef = useRef(true);

  function showError(error: unknown): void {
    setErrorMessage(getImportErrorMessage(error));
  }

  function updateBusyState(nextIsBusy: boolean): void {
    setIsBusy(nextIsBusy);
    // This disables Save, which would otherwise store the record without the photo.
    setSubmitting(nextIsBusy);
  }

  async function addPhotos(selection: Promise<readonly string[]>, previousKeys = photoKeys): Promise<void> {
    setErrorMessage(null);
    updateBusyState(true);
    const keys: string[] = [];
    for (const uri of (await selection.catch(showError)) ?? []) {
      await photos.importPhoto(uri).then((key) => keys.push(key), showError);
    }
    if (!isMountedRef.current) return photos.discardDrafts(keys);
    addedKeysRef.current = [...addedKeysRef.current, ...keys];
    if (keys.length > 0) setPhotoKeys([...previousKeys, ...keys]);
    updateBusyState(false);
  }

  async function pickFromLibrary(limit: number): Promise<string[]> {
    await photos.openLibrary({ route, values, photoKeys }, limit);
    // If Android destroyed this form meanwhile, the selection belongs to the reopened one.
    return isMountedRef.current ? photos.takeSelection() : [];
  }

  const restoreInterruptedForm = useEffectEvent(() => {
    if (!interruptedForm) return;
    clearInterruptedForm();
    void setValues(interruptedForm.values).then(() =>
      addPhotos(Promise.resolve(interruptedForm.selectedUris), interruptedForm.photoKeys),
    );
  });

  useEffect(() => {
    isMountedRef.current = true;
    void restoreInterruptedForm();
    return () => {
      isMountedRef.current = false;
      void photos.discardDrafts(addedKeysRef.current);
    };
  }, [photos]);

  return {
    isBusy,
    errorMessage,
    clearError: () => setErrorMessage(null),
    addFromCamera: (takePicture) => void addPhotos(takePicture().then((uri) => [uri])),
    addFromLibrary: (limit) => void addPhotos(pickFromLibrary(limit)),
  };
}
