import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiError } from '@/api/apiError';
import { deleteRecords } from '@/storage/records';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { buildJpegBytes } from '@/test/fakes/images';
import { createTestDevice, signInTestDevice } from '@/test/testAccount';
import {
  getPageStates,
  importDraftPhoto,
  listPhotoFileKeys,
  relaunchAndTransferPhotos,
  savePhotographedPrescription,
} from '@/test/testPhotos';

const SERVER_ERROR = new ApiError('unexpected_response', 500);

/** Returns a device whose one page failed to upload, with the server working again. */
async function createFailedUpload() {
  const device = await signInTestDevice();
  device.server.routeErrors.set('uploadMedia', SERVER_ERROR);
  const saved = await savePhotographedPrescription(device);
  await vi.advanceTimersByTimeAsync(0);
  device.server.routeErrors.clear();
  return { device, ...saved };
}

async function createStalledUpload() {
  const device = await signInTestDevice();
  vi.spyOn(device.account.api, 'uploadMedia').mockReturnValue(new Promise(() => undefined));
  const saved = await savePhotographedPrescription(device);
  await vi.advanceTimersByTimeAsync(0);
  return { device, ...saved };
}

/** Returns a second device that has yet to pull a prescription whose pages are on the server. */
async function createSecondDevice(pageCount = 1) {
  const deviceA = await signInTestDevice();
  const deviceB = await signInTestDevice(createTestDevice(deviceA.server));
  const saved = await savePhotographedPrescription(deviceA, pageCount);
  await vi.advanceTimersByTimeAsync(0);
  return { deviceB, ...saved };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('uploads', () => {
  it('uploads the pages of a saved prescription', async () => {
    const device = await signInTestDevice();

    const { pageKeys } = await savePhotographedPrescription(device, 2);
    await vi.advanceTimersByTimeAsync(0);

    expect([...device.serverAccount.media.keys()]).toEqual(pageKeys);
  });

  it('does not upload a draft', async () => {
    const device = await signInTestDevice();
    await importDraftPhoto(device);

    await device.account.photos.requestTransfer();

    expect(device.serverAccount.media.size).toBe(0);
  });

  it('keeps a page pending while offline', async () => {
    const device = await signInTestDevice();
    device.services.network.setConnected(false);

    const { prescription } = await savePhotographedPrescription(device);
    await vi.advanceTimersByTimeAsync(60_000);

    expect(await getPageStates(device, prescription.id)).toEqual(['pending']);
  });

  it('keeps a page pending when the connection is lost during its upload', async () => {
    const device = await signInTestDevice();
    vi.spyOn(device.account.api, 'uploadMedia').mockImplementation(async () => {
      device.services.network.setConnected(false);
      throw new ApiError('unreachable');
    });

    const { prescription } = await savePhotographedPrescription(device);
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPageStates(device, prescription.id)).toEqual(['pending']);
  });

  it('uploads the page of a deleted horse, which another device can restore', async () => {
    const device = await signInTestDevice();
    device.services.network.setConnected(false);
    const { horse, pageKeys } = await savePhotographedPrescription(device);
    await device.database.write((transaction) => deleteRecords(transaction, 'horse', [horse.id]));

    device.services.network.setConnected(true);
    await vi.advanceTimersByTimeAsync(0);

    expect([...device.serverAccount.media.keys()]).toEqual(pageKeys);
  });

  it('continues with the next page after a failure', async () => {
    const device = await signInTestDevice();
    vi.spyOn(device.account.api, 'uploadMedia').mockRejectedValueOnce(new ApiError('unreachable'));

    const { prescription } = await savePhotographedPrescription(device, 2);
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPageStates(device, prescription.id)).toEqual(['failed', 'done']);
  });

  it.each([
    { elapsedMs: 4_999, attemptCount: 1 },
    { elapsedMs: 5_000, attemptCount: 2 },
    { elapsedMs: 34_999, attemptCount: 2 },
    { elapsedMs: 35_000, attemptCount: 3 },
    { elapsedMs: 155_000, attemptCount: 4 },
    { elapsedMs: 755_000, attemptCount: 5 },
  ])(
    'has made $attemptCount attempts after $elapsedMs ms of failures',
    async ({ elapsedMs, attemptCount }) => {
      const { device } = await createFailedUpload();
      device.server.routeErrors.set('uploadMedia', SERVER_ERROR);

      await vi.advanceTimersByTimeAsync(elapsedMs);

      expect(device.server.requestLog.filter((route) => route === 'uploadMedia')).toHaveLength(attemptCount);
    },
  );

  it('skips the retry delay on request', async () => {
    const { device, prescription } = await createFailedUpload();

    await device.account.photos.retryUploads();
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPageStates(device, prescription.id)).toEqual(['done']);
  });

  it('skips the retry delay on reconnection', async () => {
    const { device, prescription } = await createFailedUpload();

    device.services.network.setConnected(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPageStates(device, prescription.id)).toEqual(['done']);
  });

  it('syncs records while an upload is stalled', async () => {
    const { device } = await createStalledUpload();

    await savePhotographedPrescription(device);
    await vi.advanceTimersByTimeAsync(0);

    expect(await device.database.read(countPendingChanges)).toMatchObject({ pendingCount: 0 });
  });

  it('resumes an upload that closing the app cut off', async () => {
    const { device, prescription } = await createStalledUpload();

    const relaunchedDevice = await relaunchAndTransferPhotos(device);

    expect(await getPageStates(relaunchedDevice, prescription.id)).toEqual(['done']);
  });

  it('uploads again after the server was restored from a backup', async () => {
    const device = await signInTestDevice();
    const { pageKeys } = await savePhotographedPrescription(device);
    await vi.advanceTimersByTimeAsync(0);
    device.serverAccount.media.clear();
    device.server.epoch = 'restored';

    await device.account.sync.requestSync();
    await vi.advanceTimersByTimeAsync(0);

    expect([...device.serverAccount.media.keys()]).toEqual(pageKeys);
  });

  it('ends the session on a 401 and keeps the file', async () => {
    const device = await signInTestDevice();
    device.account.sync.stop();
    device.serverAccount.tokens.clear();

    const { pageKeys } = await savePhotographedPrescription(device);
    await vi.advanceTimersByTimeAsync(0);

    expect(device.sessionManager.getState().status).toBe('signedOut');
    expect(listPhotoFileKeys(device)).toEqual(pageKeys);
  });
});

describe('downloads', () => {
  it('finishes the downloads within the background task', async () => {
    const { deviceB, pageKeys } = await createSecondDevice(2);

    await deviceB.account.runBackgroundWork();

    expect(listPhotoFileKeys(deviceB)).toEqual(pageKeys);
  });

  it('reports a page that the first device has not uploaded', async () => {
    const { device, prescription } = await createFailedUpload();

    const deviceB = await signInTestDevice(createTestDevice(device.server));
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPageStates(deviceB, prescription.id)).toEqual(['notOnServer']);
  });

  it('fetches such a page again after the next sync', async () => {
    const { device, prescription } = await createFailedUpload();
    const deviceB = await signInTestDevice(createTestDevice(device.server));
    await vi.advanceTimersByTimeAsync(0);
    await device.account.photos.retryUploads();
    await vi.advanceTimersByTimeAsync(0);

    await deviceB.account.sync.requestSync();
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPageStates(deviceB, prescription.id)).toEqual(['done']);
  });

  it('fetches such a page again after the retry delay', async () => {
    const { device, prescription } = await createFailedUpload();
    const deviceB = await signInTestDevice(createTestDevice(device.server));

    await vi.advanceTimersByTimeAsync(35_000);

    expect(await getPageStates(deviceB, prescription.id)).toEqual(['done']);
  });

  it('continues with the next page after a server error', async () => {
    const { deviceB, prescription } = await createSecondDevice(2);
    vi.spyOn(deviceB.account.api, 'downloadMedia').mockImplementation(async (key) => {
      if (key === prescription.pages[0]?.remoteKey) throw SERVER_ERROR;
      return buildJpegBytes();
    });

    await deviceB.account.runBackgroundWork();

    expect(await getPageStates(deviceB, prescription.id)).toEqual(['notDownloaded', 'done']);
  });

  it('retries once the disk has space again', async () => {
    const { deviceB, pageKeys } = await createSecondDevice();
    deviceB.services.files.setDiskFull(true);
    await deviceB.account.runBackgroundWork();
    deviceB.services.files.setDiskFull(false);

    await vi.advanceTimersByTimeAsync(5_000);

    expect(listPhotoFileKeys(deviceB)).toEqual(pageKeys);
  });

  it('stores no file that arrives after sign-out', async () => {
    const { deviceB } = await createSecondDevice();
    vi.spyOn(deviceB.account.api, 'downloadMedia').mockImplementation(async () => {
      await deviceB.sessionManager.signOut();
      return buildJpegBytes();
    });

    await deviceB.account.sync.requestSync();
    await vi.advanceTimersByTimeAsync(0);

    expect(listPhotoFileKeys(deviceB)).toEqual([]);
  });
});
