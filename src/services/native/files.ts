import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileService } from '../files';
import { deleteCacheFiles, deleteIfExists, getCacheFile, moveFile, writeBytes } from './fileSystem';

function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

export function createFileService(): FileService {
  return {
    importFile: async (temporaryUri, path) => moveFile(new File(temporaryUri), getStoredFile(path)),
    writeFile: async (path, bytes) => {
      const temporaryFile = getCacheFile(`${randomUUID()}.tmp`);
      await writeBytes(temporaryFile, new Uint8Array(bytes));
      await moveFile(temporaryFile, getStoredFile(path));
    },
    readFile: async (path) => {
      const file = getStoredFile(path);
      return file.exists ? file.arrayBuffer() : null;
    },
    getUri: async (path) => {
      const file = getStoredFile(path);
      return file.exists ? file.uri : null;
    },
    listFiles: async (path) => {
      const directory = new Directory(Paths.document, path);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    deleteFile: async (path) => deleteIfExists(getStoredFile(path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
    deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
    clearCaches: async () => {
      deleteCacheFiles();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
