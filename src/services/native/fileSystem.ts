import { Directory, File, Paths } from 'expo-file-system';

import { DiskFullError } from '../errors';

const APP_CACHE_DIRECTORY = 'Equistre';
// The cache root also holds loaded fonts and, on iOS, entries that only the system may delete.
const CACHE_DIRECTORIES = [APP_CACHE_DIRECTORY, 'Camera', 'ImageManipulator', 'ImagePicker', 'Print'];
const LOW_DISK_SPACE_BYTES = 50 * 1024 * 1024;

/** Native write errors have no stable code and a localized message, so free space identifies a full disk. */
export async function detectDiskFull<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES ? new DiskFullError({ cause: error }) : error;
  }
}

export function getCacheFile(fileName: string): File {
  return new File(Paths.cache, APP_CACHE_DIRECTORY, fileName);
}

export function writeBytes(file: File, bytes: Uint8Array): Promise<void> {
  return detectDiskFull(() => {
    createParentDirectory(file);
    try {
      file.write(bytes);
    } catch (error) {
      // A partial file would keep occupying the remaining space.
      deleteIfExists(file);
      throw error;
    }
  });
}

export function moveFile(source: File, destination: File): Promise<void> {
  return detectDiskFull(() => {
    createParentDirectory(destination);
    return source.move(destination, { overwrite: true });
  });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function deleteCacheFiles(): void {
  CACHE_DIRECTORIES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}
