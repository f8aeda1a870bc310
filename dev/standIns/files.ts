import { DiskFullError } from '@/services/errors';
import type { FileService } from '@/services/files';

const STORE_NAME = 'files';

function openFileDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(STORE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps each file's bytes in IndexedDB, keyed by its path. */
export function createBrowserFiles(): FileService {
  const database = openFileDatabase();
  const objectUrlsByPath = new Map<string, string>();

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => {
        const { error } = transaction;
        reject(error?.name === 'QuotaExceededError' ? new DiskFullError({ cause: error }) : error);
      };
    });
  }

  async function writeFile(path: string, bytes: ArrayBuffer): Promise<void> {
    await runRequest((store) => store.put(bytes, path));
    objectUrlsByPath.delete(path);
  }

  async function readFile(path: string): Promise<ArrayBuffer | null> {
    return (await runRequest<ArrayBuffer | undefined>((store) => store.get(path))) ?? null;
  }

  async function deleteFile(path: string): Promise<void> {
    await runRequest((store) => store.delete(path));
    objectUrlsByPath.delete(path);
  }

  async function listDescendants(directory: string): Promise<string[]> {
    const prefix = `${directory}/`;
    const paths = await runRequest((store) => store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)));
    return paths.map((path) => String(path).slice(prefix.length));
  }

  return {
    importFile: async (temporaryUri, path) => {
      const response = await fetch(temporaryUri);
      await writeFile(path, await response.arrayBuffer());
      URL.revokeObjectURL(temporaryUri);
    },
    writeFile,
    readFile,
    getUri: async (path) => {
      const bytes = await readFile(path);
      if (bytes && !objectUrlsByPath.has(path)) {
        objectUrlsByPath.set(path, URL.createObjectURL(new Blob([bytes])));
      }
      return objectUrlsByPath.get(path) ?? null;
    },
    listFiles: async (directory) => (await listDescendants(directory)).filter((name) => !name.includes('/')),
    deleteFile,
    deleteDirectory: async (directory) => {
      const names = await listDescendants(directory);
      await Promise.all(names.map((name) => deleteFile(`${directory}/${name}`)));
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // Temporary files are object URLs, which the browser releases with the page.
    clearCaches: async () => objectUrlsByPath.clear(),
  };
}
