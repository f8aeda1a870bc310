import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { DiskFullError, UnreadableImageError } from '../errors';
import { detectDiskFull } from './fileSystem';
import { createImageService } from './images';

const mockManipulate = jest.fn();
const mockPaths = { availableDiskSpace: Infinity };

jest.mock('expo-file-system', () => ({
  get Paths() {
    return mockPaths;
  },
}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const images = createImageService(detectDiskFull);

function buildSelection(uris: string[]) {
  return { canceled: false as const, assets: uris.map((uri) => ({ uri, width: 1, height: 1 })) };
}

function mockNextImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
  };
  mockManipulate.mockReturnValueOnce(context);
  return { context, image };
}

beforeEach(() => {
  mockPaths.availableDiskSpace = Infinity;
});

describe('capturePhoto', () => {
  it('rejects with DiskFullError when the camera fails on a full disk', async () => {
    mockPaths.availableDiskSpace = 0;
    const camera = { takePictureAsync: () => Promise.reject(new Error('Failed to save image')) };

    await expect(images.capturePhoto(camera)).rejects.toThrow(DiskFullError);
  });
});

describe('pickFromLibrary', () => {
  it('requests the images in the order of selection', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildSelection(['a', 'b']));

    await images.pickFromLibrary(2);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ orderedSelection: true }),
    );
  });

  it.each([
    { availableDiskSpace: Infinity, expectedError: UnreadableImageError },
    { availableDiskSpace: 0, expectedError: DiskFullError },
  ])(
    'rejects with $expectedError.name when the picker fails with $availableDiskSpace free bytes',
    async ({ availableDiskSpace, expectedError }) => {
      mockPaths.availableDiskSpace = availableDiskSpace;
      jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));

      await expect(images.pickFromLibrary(2)).rejects.toThrow(expectedError);
    },
  );

  it('returns no more images than the limit', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildSelection(['a', 'b', 'c']));

    expect(await images.pickFromLibrary(2)).toEqual(['a', 'b']);
  });

  it('returns no images when cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await images.pickFromLibrary(2)).toEqual([]);
  });

  it('rejects a limit of 0, which the picker would read as unlimited', async () => {
    await expect(images.pickFromLibrary(0)).rejects.toThrow(RangeError);
  });
});

describe('recoverPendingSelection', () => {
  it.each([
    ['a selection', buildSelection(['a']), ['a']],
    ['a picker error', { code: 'ERR_FAILED', message: 'Failed' }, []],
    ['no result', null, []],
  ])('maps %s to its URIs', async (_description, pendingResult, expectedUris) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await images.recoverPendingSelection()).toEqual(expectedUris);
  });
});

describe('compressImage', () => {
  it.each([
    [4000, 3000, { width: 2000 }],
    [3000, 4000, { height: 2000 }],
  ])('limits only the long edge of a %ix%i image', async (width, height, expectedSize) => {
    const { context } = mockNextImage(width, height);

    await images.compressImage('file:///in.heic');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small image without upscaling it', async () => {
    const { context, image } = mockNextImage(800, 600);

    await images.compressImage('file:///in.png');

    expect(context.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('rejects with UnreadableImageError when decoding fails', async () => {
    mockNextImage(0, 0).context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(images.compressImage('file:///in.txt')).rejects.toThrow(UnreadableImageError);
  });

  it('releases each image before it decodes the next', async () => {
    const first = mockNextImage(800, 600);
    const second = mockNextImage(800, 600);

    await Promise.all([images.compressImage('file:///1.jpg'), images.compressImage('file:///2.jpg')]);

    const [secondDecodeOrder] = second.context.renderAsync.mock.invocationCallOrder;
    expect(first.context.release.mock.invocationCallOrder[0]).toBeLessThan(secondDecodeOrder!);
    expect(first.image.release.mock.invocationCallOrder[0]).toBeLessThan(secondDecodeOrder!);
  });
});
