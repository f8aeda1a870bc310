import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** `userId` and `key` must be validated UUIDs, since they become path segments. */
export interface MediaStore {
  saveImage(userId: string, key: string, image: Uint8Array): Promise<void>;
  readImage(userId: string, key: string): Promise<Buffer | undefined>;
  deleteUserImages(userId: string): Promise<void>;
}

/** Stores images as `<rootDirectory>/<userId>/<key>.jpg`. Rejects if `rootDirectory` is not writable. */
export async function openMediaStore(rootDirectory: string): Promise<MediaStore> {
  await mkdir(rootDirectory, { recursive: true });
  await access(rootDirectory, constants.W_OK);

  const getImagePath = (userId: string, key: string): string =>
    path.join(rootDirectory, userId, `${key}.jpg`);

  return {
    async saveImage(userId, key, image) {
      const imagePath = getImagePath(userId, key);
      // The rename is atomic, so a reader never sees a partial image.
      const temporaryPath = `${imagePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(imagePath), { recursive: true, mode: 0o750 });
      try {
        await writeFile(temporaryPath, image, { flush: true });
        await rename(temporaryPath, imagePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readImage(userId, key) {
      try {
        return await readFile(getImagePath(userId, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },

    async deleteUserImages(userId) {
      await rm(path.join(rootDirectory, userId), { recursive: true, force: true });
    },
  };
}
