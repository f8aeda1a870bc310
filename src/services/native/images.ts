import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import { createSerialQueue } from '@/utils/concurrency';

import { UnreadableImageError } from '../errors';
import { assertSelectionLimit, type ImageService } from '../images';

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;

/** Runs `write`, and replaces its error with a `DiskFullError` if a full disk caused it. */
type DiskFullDetector = <Result>(write: () => Promise<Result>) => Promise<Result>;

export function createImageService(detectDiskFull: DiskFullDetector): ImageService {
  // Images are decoded at full size, so decoding several at once can exhaust memory.
  const enqueueTask = createSerialQueue();
  return {
    capturePhoto: async (camera) => (await detectDiskFull(() => camera.takePictureAsync())).uri,
    pickFromLibrary: async (limit) => {
      assertSelectionLimit(limit);
      const result = await detectDiskFull(() => launchPicker(limit));
      // The fallback picker of older Android versions ignores selectionLimit.
      return getSelectedUris(result).slice(0, limit);
    },
    recoverPendingSelection: async () => {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? getSelectedUris(result) : [];
    },
    compressImage: (uri) => enqueueTask(() => compressImage(uri, detectDiskFull)),
  };
}

/** The picker decodes each image and copies it to the cache, so it is the first step that can fail. */
async function launchPicker(limit: number): Promise<ImagePickerResult> {
  try {
    return await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      orderedSelection: limit > 1,
      selectionLimit: limit,
    });
  } catch (error) {
    throw new UnreadableImageError('the photo library', { cause: error });
  }
}

function getSelectedUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Small images are re-encoded too, because that is what removes EXIF and GPS data. */
async function compressImage(uri: string, detectDiskFull: DiskFullDetector): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await renderWithinMaxEdge(context)
    .catch((error: unknown) => {
      throw new UnreadableImageError(uri, { cause: error });
    })
    .finally(() => context.release());
  try {
    const result = await detectDiskFull(() =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
    return result.uri;
  } finally {
    image.release();
  }
}

async function renderWithinMaxEdge(context: ImageManipulatorContext): Promise<ImageRef> {
  // Only a rendered image has dimensions that account for the EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) <= MAX_EDGE_PIXELS) {
    return original;
  }
  original.release();
  return context
    .resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
    .renderAsync();
}
