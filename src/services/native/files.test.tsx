import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { DiskFullError } from '../errors';
import { createFileService } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const PATH = 'media/user/page.jpg';
const files = createFileService();

function createTestFile(root: Directory, path: string, bytes = [1]) {
  const file = new File(root, path);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

async function readBytes(path: string) {
  return [...new Uint8Array((await files.readFile(path))!)];
}

function failWritesMidway({ availableDiskSpace }: { availableDiskSpace: number }) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableDiskSpace);
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    this.create({ overwrite: true });
    throw new Error('write failed');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('importFile', () => {
  it('moves a temporary file into a new directory', async () => {
    const temporaryUri = createTestFile(Paths.cache, 'ImageManipulator/a.jpg', [1, 2]);

    await files.importFile(temporaryUri, PATH);

    expect(await readBytes(PATH)).toEqual([1, 2]);
    expect(new File(temporaryUri).exists).toBe(false);
  });
});

describe('writeFile', () => {
  const newBytes = new Uint8Array([3, 4]).buffer;

  it('replaces an existing file', async () => {
    createTestFile(Paths.document, PATH, [1, 2]);

    await files.writeFile(PATH, newBytes);

    expect(await readBytes(PATH)).toEqual([3, 4]);
  });

  it('keeps the previous contents when a write fails', async () => {
    createTestFile(Paths.document, PATH, [1, 2]);
    failWritesMidway({ availableDiskSpace: 1e9 });

    await expect(files.writeFile(PATH, newBytes)).rejects.toThrow('write failed');

    expect(await readBytes(PATH)).toEqual([1, 2]);
  });

  it('leaves no partial file when a write fails', async () => {
    failWritesMidway({ availableDiskSpace: 1e9 });

    await expect(files.writeFile(PATH, newBytes)).rejects.toThrow('write failed');

    expect(new Directory(Paths.cache, 'Equistre').list()).toEqual([]);
  });

  it('rejects with DiskFullError when no space is left', async () => {
    failWritesMidway({ availableDiskSpace: 0 });

    await expect(files.writeFile(PATH, newBytes)).rejects.toThrow(DiskFullError);
  });
});

describe('reading', () => {
  it('resolves a path against the document directory', async () => {
    const expectedUri = createTestFile(Paths.document, PATH);

    expect(await files.getUri(PATH)).toBe(expectedUri);
  });

  it.each(['readFile', 'getUri'] as const)('%s returns null for a missing file', async (method) => {
    expect(await files[method](PATH)).toBeNull();
  });

  it('lists file names and omits subdirectories', async () => {
    createTestFile(Paths.document, 'media/a.jpg');
    createTestFile(Paths.document, 'media/user/b.jpg');

    expect(await files.listFiles('media')).toEqual(['a.jpg']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await files.listFiles('media')).toEqual([]);
  });
});

describe('deleting', () => {
  it('deletes a directory with its contents', async () => {
    createTestFile(Paths.document, PATH);

    await files.deleteDirectory('media');

    expect(await files.getUri(PATH)).toBeNull();
  });

  it.each([
    ['deleteFile', PATH],
    ['deleteDirectory', 'media'],
    ['deleteTemporaryFile', 'file:///missing.jpg'],
  ] as const)('%s accepts a missing entry', async (method, path) => {
    await expect(files[method](path)).resolves.toBeUndefined();
  });
});

describe('clearCaches', () => {
  it('deletes photos and exports and keeps other cache entries', async () => {
    ['Camera/a.jpg', 'ImagePicker/b.jpg', 'Equistre/register.csv', 'font.ttf'].forEach((path) =>
      createTestFile(Paths.cache, path),
    );

    await files.clearCaches();

    expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['font.ttf']);
  });

  it('clears both image caches', async () => {
    await files.clearCaches();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});
