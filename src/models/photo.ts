export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

/** `absent` means that the photo's file is not on this device. */
export type PhotoState = UploadState | 'absent';

/** What is needed to reopen a form after Android has destroyed the app behind the photo picker. */
export interface FormSnapshot {
  readonly route: { readonly name: string; readonly params?: object };
  readonly values: object;
  /** The photo keys within `values`. */
  readonly photoKeys: readonly string[];
}

export interface InterruptedForm extends FormSnapshot {
  /** The temporary files that the picker returned meanwhile. */
  readonly selectedUris: readonly string[];
}
