import { DiskFullError } from '@/services/errors';
import type { FileService } from '@/services/files';

export interface FakeFiles extends FileService {
  /** Contents by relative path. */
  readonly storedFiles: Map<string, ArrayBuffer>;
  /** Contents by URI. */
  readonly temporaryFiles: Map<string, ArrayBuffer>;
  /** Writes a file to the cache, as the camera and the picker do, and returns its URI. */
  addTemporaryFile(bytes: ArrayBuffer): string;
  setDiskFull(isDiskFull: boolean): void;
}

export function createFakeFiles(): FakeFiles {
  const storedFiles = new Map<string, ArrayBuffer>();
  const temporaryFiles = new Map<string, ArrayBuffer>();
  let temporaryFileCount = 0;
  let isDiskFull = false;

  async function writeFile(path: string, bytes: ArrayBuffer): Promise<void> {
    if (path.startsWith('/') || path.includes('://')) {
      throw new Error(`path must be relative, received ${path}`);
    }
    if (isDiskFull) {
      throw new DiskFullError();
    }
    storedFiles.set(path, bytes);
  }

  function listDescendantPaths(directory: string): string[] {
    return [...storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    storedFiles,
    temporaryFiles,
    addTemporaryFile: (bytes) => {
      temporaryFileCount += 1;
      const uri = `file:///cache/${temporaryFileCount}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    setDiskFull: (value) => {
      isDiskFull = value;
    },
    importFile: async (temporaryUri, path) => {
      const bytes = temporaryFiles.get(temporaryUri);
      if (!bytes) {
        throw new Error(`No temporary file exists at ${temporaryUri}`);
      }
      await writeFile(path, bytes);
      temporaryFiles.delete(temporaryUri);
    },
    writeFile,
    readFile: async (path) => storedFiles.get(path) ?? null,
    getUri: async (path) => (storedFiles.has(path) ? `file:///documents/${path}` : null),
    listFiles: async (directory) =>
      listDescendantPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    deleteFile: async (path) => {
      storedFiles.delete(path);
    },
    deleteDirectory: async (directory) =>
      listDescendantPaths(directory).forEach((path) => storedFiles.delete(path)),
    deleteTemporaryFile: async (uri) => {
      temporaryFiles.delete(uri);
    },
    clearCaches: async () => temporaryFiles.clear(),
  };
}
