/** The part of a mounted `CameraView` that takes photos. */
export interface PhotoCamera {
  takePictureAsync(): Promise<{ readonly uri: string }>;
}

/** Every URI here names a temporary file that the system may purge. */
export interface ImageService {
  /** Returns the photo's URI. May reject with `DiskFullError`. */
  capturePhoto(camera: PhotoCamera): Promise<string>;
  /**
   * Returns at most `limit` URIs in the order of selection, or none when cancelled. `limit` must be
   * at least 1. Rejects with `UnreadableImageError` or `DiskFullError`.
   */
  pickFromLibrary(limit: number): Promise<string[]>;
  /** Returns, once, the selection that was lost when Android destroyed the app behind the picker. */
  recoverPendingSelection(): Promise<string[]>;
  /**
   * Writes a new JPEG (quality 0.7, long edge at most 2000 px, no metadata) and returns its URI.
   * Rejects with `UnreadableImageError` or `DiskFullError`. Concurrent calls run sequentially.
   */
  compressImage(uri: string): Promise<string>;
}

export function assertSelectionLimit(limit: number): void {
  // The system picker reads 0 as unlimited.
  if (limit < 1) {
    throw new RangeError(`limit must be at least 1, received ${limit}`);
  }
}
