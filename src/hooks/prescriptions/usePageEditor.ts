import { useFormField } from '@/components/form/useFormField';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { MAX_PAGE_COUNT } from '@/models/prescription';

import { usePhotoInput, type PhotoInput } from '../photos/usePhotoInput';

export interface PageEditor {
  readonly pageKeys: string[];
  readonly remainingCount: number;
  readonly error: string | undefined;
  readonly input: PhotoInput;
  readonly removePage: (pageKey: string) => void;
}

/** Edits the `pageKeys` value of the enclosing Formik form. */
export function usePageEditor({ startsWithCamera = false } = {}): PageEditor {
  const { value: pageKeys, error, setValue } = useFormField<string[]>('pageKeys');
  const input = usePhotoInput(pageKeys, setValue, { startsWithCamera });
  const runUnlessDoubleTap = useDoubleTapGuard();

  return {
    pageKeys,
    remainingCount: MAX_PAGE_COUNT - pageKeys.length,
    // The camera shows import errors itself.
    error: input.isCameraOpen ? undefined : (input.errorMessage ?? error),
    input,
    removePage: (pageKey) => runUnlessDoubleTap(() => setValue(pageKeys.filter((key) => key !== pageKey))),
  };
}
