import { describe, expect, it } from 'vitest';

import { DiskFullError, UnreadableImageError } from '@/services/errors';
import { buildHorse } from '@/test/builders';
import { signInTestDevice } from '@/test/testAccount';
import {
  getPageStates,
  importDraftPhoto,
  listPhotoFileKeys,
  relaunchAndTransferPhotos,
  savePhotographedPrescription,
} from '@/test/testPhotos';

import { deleteRecords, saveRecords } from './records';
import { countPendingPhotos, deletePhotos } from './repositories/photos';

async function signInAndDisconnect() {
  const device = await signInTestDevice();
  device.services.network.setConnected(false);
  return device;
}

describe('importPhoto', () => {
  it('moves the photo to durable storage and leaves no temporary file', async () => {
    const device = await signInTestDevice();

    const key = await importDraftPhoto(device);

    expect(listPhotoFileKeys(device)).toEqual([key]);
    expect(device.services.files.temporaryFiles.size).toBe(0);
  });

  it('rejects an unreadable image', async () => {
    const device = await signInTestDevice();

    await expect(importDraftPhoto(device, new ArrayBuffer(8))).rejects.toThrow(UnreadableImageError);
  });

  it('leaves no temporary file when the disk is full', async () => {
    const device = await signInTestDevice();
    device.services.files.setDiskFull(true);

    await expect(importDraftPhoto(device)).rejects.toThrow(DiskFullError);

    expect(device.services.files.temporaryFiles.size).toBe(0);
  });
});

describe('discardDrafts', () => {
  it('deletes a draft and keeps a saved page', async () => {
    const device = await signInAndDisconnect();
    const draftKey = await importDraftPhoto(device);
    const { pageKeys } = await savePhotographedPrescription(device);

    await device.account.photos.discardDrafts([draftKey, ...pageKeys]);

    expect(listPhotoFileKeys(device)).toEqual(pageKeys);
  });

  it('keeps a portrait that was added to an existing horse', async () => {
    const device = await signInAndDisconnect();
    const horse = buildHorse();
    await device.database.write((transaction) => saveRecords(transaction, 'horse', [horse]));
    const photoKey = await importDraftPhoto(device);
    await device.database.write((transaction) => saveRecords(transaction, 'horse', [{ ...horse, photoKey }]));

    await device.account.photos.discardDrafts([photoKey]);

    expect(listPhotoFileKeys(device)).toEqual([photoKey]);
  });
});

describe('countPendingPhotos', () => {
  it('counts saved photos and no drafts', async () => {
    const device = await signInAndDisconnect();
    await importDraftPhoto(device);
    await savePhotographedPrescription(device, 2);

    expect(await device.database.read(countPendingPhotos)).toBe(2);
  });
});

describe('clean-up at launch', () => {
  it('deletes the drafts of a form that was never closed', async () => {
    const device = await signInTestDevice();
    await importDraftPhoto(device);

    await relaunchAndTransferPhotos(device);

    expect(listPhotoFileKeys(device)).toEqual([]);
  });

  it('keeps the only copy of a page whose horse was deleted', async () => {
    const device = await signInAndDisconnect();
    const { horse, pageKeys } = await savePhotographedPrescription(device);
    await device.database.write((transaction) => deleteRecords(transaction, 'horse', [horse.id]));

    await relaunchAndTransferPhotos(device);

    expect(listPhotoFileKeys(device)).toEqual(pageKeys);
  });

  it('keeps the only copy of a portrait that was removed from its horse', async () => {
    const device = await signInAndDisconnect();
    const horse = buildHorse({ photoKey: await importDraftPhoto(device) });
    await device.database.write((transaction) => saveRecords(transaction, 'horse', [horse]));
    await device.database.write((transaction) =>
      saveRecords(transaction, 'horse', [{ ...horse, photoKey: null }]),
    );

    await relaunchAndTransferPhotos(device);

    expect(listPhotoFileKeys(device)).toEqual([horse.photoKey]);
  });

  it('deletes the uploaded pages of a deleted prescription', async () => {
    const device = await signInTestDevice();
    const { prescription } = await savePhotographedPrescription(device);
    await device.account.photos.requestTransfer();
    await device.database.write((transaction) =>
      deleteRecords(transaction, 'prescription', [prescription.id]),
    );

    await relaunchAndTransferPhotos(device);

    expect(listPhotoFileKeys(device)).toEqual([]);
  });

  it('keeps the prescription of a lost file', async () => {
    const device = await signInAndDisconnect();
    const { prescription } = await savePhotographedPrescription(device);
    device.services.files.storedFiles.clear();

    const relaunchedDevice = await relaunchAndTransferPhotos(device);

    expect(await getPageStates(relaunchedDevice, prescription.id)).toEqual(['notDownloaded']);
  });

  it('uploads a referenced file that has no row', async () => {
    const device = await signInAndDisconnect();
    const { pageKeys } = await savePhotographedPrescription(device);
    await device.database.write((transaction) => deletePhotos(transaction, pageKeys));
    device.services.network.setConnected(true);

    await relaunchAndTransferPhotos(device);

    expect([...device.serverAccount.media.keys()]).toEqual(pageKeys);
  });

  it('downloads a lost file again', async () => {
    const device = await signInTestDevice();
    const { pageKeys } = await savePhotographedPrescription(device);
    await device.account.photos.requestTransfer();
    device.services.files.storedFiles.clear();

    await relaunchAndTransferPhotos(device);

    expect(listPhotoFileKeys(device)).toEqual(pageKeys);
  });
});
