import { describe, expect, it } from 'vitest';

import { buildJpegBytes } from '@/test/fakes/images';
import { getSignedInAccount, signInTestDevice } from '@/test/testAccount';
import { importDraftPhoto, listPhotoFileKeys, relaunchAndTransferPhotos } from '@/test/testPhotos';

describe('a form behind the photo picker', () => {
  async function openLibraryFromForm() {
    const device = await signInTestDevice();
    const form = {
      route: { name: 'CareForm' },
      values: { batch: 'L1' },
      photoKeys: [await importDraftPhoto(device)],
    };
    device.services.images.setNextSelection([buildJpegBytes()]);
    await device.account.photos.openLibrary(form, 1);
    return { device, form };
  }

  it('keeps its drafts when it unmounts', async () => {
    const { device, form } = await openLibraryFromForm();

    await device.account.photos.discardDrafts(form.photoKeys);

    expect(listPhotoFileKeys(device)).toEqual(form.photoKeys);
  });

  it('is recovered with its selection after the activity was destroyed', async () => {
    const { device, form } = await openLibraryFromForm();

    const interruptedForm = await device.account.photos.takeInterruptedForm();

    expect(interruptedForm).toEqual({ ...form, selectedUris: [expect.any(String)] });
  });

  it('is not recovered once it has taken its selection', async () => {
    const { device } = await openLibraryFromForm();
    await device.account.photos.takeSelection();

    const { sessionManager } = await relaunchAndTransferPhotos(device);

    expect(await getSignedInAccount(sessionManager).photos.takeInterruptedForm()).toBeNull();
  });

  it('is not recovered with a selection that it has already taken', async () => {
    const { device, form } = await openLibraryFromForm();
    await device.account.photos.takeSelection();
    await device.account.photos.saveSnapshot(form);

    const interruptedForm = await device.account.photos.takeInterruptedForm();

    expect(interruptedForm?.selectedUris).toEqual([]);
  });
});
