import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { UnreadableImageError } from '@/services/errors';
import type { PhotoCamera } from '@/services/images';

import { getSaveErrorMessage } from '../saveErrorMessage';
import { useServices } from '../useServices';
import { useAccount } from '../useSession';
import { useRecoverableRoute } from './useRecoverableRoute';

export interface PhotoInput {
  readonly isBusy: boolean;
  readonly errorMessage: string | undefined;
  readonly isCameraOpen: boolean;
  readonly openCamera: () => void;
  readonly closeCamera: () => void;
  readonly openCameraSettings: () => void;
  readonly addFromCamera: (camera: PhotoCamera) => void;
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
  { startsWithCamera = false } = {},
): PhotoInput {
  const { photos } = useAccount();
  const { images, openSettings } = useServices();
  const { values, setValues, setSubmitting } = useFormikContext<object>();
  const { route, interruptedForm, clearInterruptedForm } = useRecoverableRoute();
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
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
    setErrorMessage(undefined);
    updateBusyState(true);
    const keys: string[] = [];
    const uris = (await selection.catch(showError)) ?? [];
    for (const uri of uris) {
      try {
        keys.push(await photos.importPhoto(uri));
      } catch (error) {
        showError(error);
      }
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

  async function openCameraSettings(): Promise<void> {
    await photos.saveSnapshot({ route, values, photoKeys });
    await openSettings();
  }

  function closeCamera(): void {
    setIsCameraOpen(false);
    setErrorMessage(undefined);
    void photos.discardSnapshot();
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
    isCameraOpen,
    openCamera: () => setIsCameraOpen(true),
    closeCamera,
    openCameraSettings: () => void openCameraSettings().catch(showError),
    addFromCamera: (camera) => void addPhotos(images.capturePhoto(camera).then((uri) => [uri])),
    addFromLibrary: (limit) => void addPhotos(pickFromLibrary(limit)),
  };
}
