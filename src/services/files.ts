/**
 * Durable file storage. Every `path` and `directory` is relative, because iOS changes the absolute
 * location on app updates. Writes create parent directories, replace an existing file and reject
 * with `DiskFullError` when there is no space. Deletes are idempotent.
 */
export interface FileService {
  /** Moves a temporary file, such as the result of `compressImage`, into durable storage. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Atomic: an interrupted write leaves no partial file at `path`. */
  writeFile(path: string, bytes: ArrayBuffer): Promise<void>;
  readFile(path: string): Promise<ArrayBuffer | null>;
  /** Returns a URI for display, valid until the app restarts, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  /** Returns the names of the files directly inside `directory`, which may be missing. */
  listFiles(directory: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes temporary files, exported documents and cached images. */
  clearCaches(): Promise<void>;
}
