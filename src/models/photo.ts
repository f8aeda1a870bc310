export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

/** A photo whose file is not on this device is `notDownloaded`, or `notOnServer` after a 404. */
export type PhotoState = UploadState | 'notDownloaded' | 'notOnServer';

/** What is needed to reopen a form after the system has terminated the app behind one of its own screens. */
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
