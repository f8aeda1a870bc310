import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { listHorses } from '@/storage/repositories/horses';
import { buildHorse } from '@/test/builders';
import { buildJpegBytes } from '@/test/fakes/images';
import { fillField, pressButton, relaunchApp } from '@/test/renderApp';
import { renderHorseTab } from '@/test/renderHorseTab';
import type { TestDevice } from '@/test/testAccount';
import { listPhotoFileKeys } from '@/test/testPhotos';

async function openHorseForm(photoKey: string | null = null) {
  const device = await renderHorseTab(buildHorse({ photoKey }), 'Care');
  await pressButton('Edit horse');
  return device;
}

async function pickPhoto({ services }: TestDevice, buttonName: string) {
  services.images.setNextSelection([buildJpegBytes()]);
  await pressButton(buttonName);
  await pressButton('Choose from library');
}

describe('portrait', () => {
  it('is stored and uploaded with the horse', async () => {
    const device = await openHorseForm();

    await pickPhoto(device, 'Add a photo');
    await pressButton('Save');

    const [horse] = await device.database.read(listHorses);
    expect([...device.serverAccount.media.keys()]).toEqual([horse?.photoKey]);
  });

  it('keeps no file of a photo that was replaced before saving', async () => {
    const device = await openHorseForm();
    await pickPhoto(device, 'Add a photo');

    await pickPhoto(device, 'Change photo');
    await pressButton('Save');

    const [horse] = await device.database.read(listHorses);
    expect(listPhotoFileKeys(device)).toEqual([horse?.photoKey]);
  });

  it('leaves the camera open after a photo is chosen from its library button', async () => {
    const device = await openHorseForm();
    await pressButton('Add a photo');

    await pickPhoto(device, 'Take a photo');

    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
  });

  it('keeps showing a camera failure that is followed by a ready event', async () => {
    await openHorseForm();
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    const { onMountError, onCameraReady } = screen.UNSAFE_getByType(CameraView).props;

    act(() => {
      onMountError();
      onCameraReady();
    });

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  it('is removed on request', async () => {
    const { database } = await openHorseForm('key-1');

    await pressButton('Change photo');
    await pressButton('Remove photo');
    await pressButton('Save');

    expect(await database.read(listHorses)).toMatchObject([{ photoKey: null }]);
  });

  it('disables Save while the photo is being compressed', async () => {
    const device = await openHorseForm();
    jest.spyOn(device.services.images, 'compressImage').mockReturnValue(new Promise(() => undefined));

    await pickPhoto(device, 'Add a photo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('after Android destroys the app behind the photo picker', () => {
  it('reopens the form with its input, its earlier page and the new one', async () => {
    const device = await renderHorseTab(buildHorse(), 'Care');
    await pressButton('Record care');
    await fillField('Product', 'Tetapur');
    await pickPhoto(device, 'Attach a prescription');
    jest.spyOn(device.services.images, 'pickFromLibrary').mockReturnValue(new Promise(() => undefined));
    await pickPhoto(device, 'Add a page');
    device.services.images.setPendingSelection([buildJpegBytes()]);

    await relaunchApp();

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Tetapur');
    expect(screen.getAllByRole('button', { name: /^Page \d$/ })).toHaveLength(2);
    expect(listPhotoFileKeys(device)).toHaveLength(2);
  });

  it('does not reopen a form that was discarded before the picker returned', async () => {
    const device = await renderHorseTab(buildHorse(), 'Care');
    await pressButton('Record care');
    await fillField('Product', 'Tetapur');
    jest.spyOn(device.services.images, 'pickFromLibrary').mockReturnValue(new Promise(() => undefined));
    await pickPhoto(device, 'Attach a prescription');
    await pressButton('Close');
    await pressButton('Discard');

    await relaunchApp();

    expect(screen.queryByLabelText('Product')).toBeNull();
  });
});

describe('after iOS terminates the app for a changed camera permission', () => {
  async function openSettingsFromCareForm() {
    const device = await renderHorseTab(buildHorse(), 'Care');
    device.services.camera.setDialogResponse('denied');
    await pressButton('Record care');
    await fillField('Product', 'Tetapur');
    await pickPhoto(device, 'Attach a prescription');
    await pressButton('Add a page');
    await pressButton('Open Settings');
  }

  it('reopens the form with its input and its page', async () => {
    await openSettingsFromCareForm();

    await relaunchApp();

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Tetapur');
    expect(screen.getByRole('button', { name: 'Page 1' })).toBeOnTheScreen();
  });

  it('does not reopen a form that was saved meanwhile', async () => {
    await openSettingsFromCareForm();
    await pressButton('Done');
    await pressButton('Save care');

    await relaunchApp();

    expect(screen.queryByLabelText('Product')).toBeNull();
  });
});
