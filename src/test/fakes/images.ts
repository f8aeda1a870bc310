import { UnreadableImageError } from '@/services/errors';
import { assertSelectionLimit, type ImageService } from '@/services/images';

import type { FakeFiles } from './files';

const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_END = [0xff, 0xd9];

export interface FakeImages extends ImageService {
  /** Sets the images that the next picker returns. Without a selection the picker is cancelled. */
  setNextSelection(images: ArrayBuffer[]): void;
  /** Sets the images that `recoverPendingSelection` returns. */
  setPendingSelection(images: ArrayBuffer[]): void;
}

/** Returns bytes with JPEG markers. `contentByte` tells images apart. */
export function buildJpegBytes(contentByte = 0): ArrayBuffer {
  return new Uint8Array([...JPEG_START, 0xe0, contentByte, ...JPEG_END]).buffer;
}

function isJpeg(bytes: ArrayBuffer): boolean {
  return JPEG_START.every((byte, index) => new Uint8Array(bytes)[index] === byte);
}

/** Compression copies the bytes, and rejects any that do not start like a JPEG. */
export function createFakeImages(files: FakeFiles): FakeImages {
  let nextSelection: ArrayBuffer[] = [];
  let pendingSelection: ArrayBuffer[] = [];
  return {
    setNextSelection: (images) => {
      nextSelection = [...images];
    },
    setPendingSelection: (images) => {
      pendingSelection = [...images];
    },
    capturePhoto: async () => files.addTemporaryFile(buildJpegBytes()),
    pickFromLibrary: async (limit) => {
      assertSelectionLimit(limit);
      return nextSelection.splice(0).slice(0, limit).map(files.addTemporaryFile);
    },
    recoverPendingSelection: async () => pendingSelection.splice(0).map(files.addTemporaryFile),
    compressImage: async (uri) => {
      const bytes = files.temporaryFiles.get(uri);
      if (!bytes || !isJpeg(bytes)) {
        throw new UnreadableImageError(uri);
      }
      return files.addTemporaryFile(bytes);
    },
  };
}
