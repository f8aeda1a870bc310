import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { saveRecords } from '@/storage/records';
import { buildCareAct, buildHorse, buildPrescription } from '@/test/builders';
import { buildJpegBytes } from '@/test/fakes/images';
import { flushUpdates, pressButton } from '@/test/renderApp';
import { renderHorseTab } from '@/test/renderHorseTab';
import type { TestDevice } from '@/test/testAccount';
import type { RecordSet } from '@/test/testDatabase';
import { listPhotoFileKeys } from '@/test/testPhotos';

const horse = buildHorse();
const syncedPrescription = buildPrescription({
  horseIds: [horse.id],
  pages: [{ remoteKey: 'key-1' }, { remoteKey: 'key-2' }],
});

async function openCamera(records: RecordSet = {}, permission: 'granted' | 'denied' = 'granted') {
  const device = await renderHorseTab(horse, 'Prescriptions', records);
  device.services.camera.setDialogResponse(permission);
  await pressButton('Add a prescription');
  return device;
}

async function pickPages({ services }: TestDevice, pageCount: number) {
  services.images.setNextSelection(Array.from({ length: pageCount }, () => buildJpegBytes()));
  await pressButton('Choose from library');
}

async function openFormWithPages(pageCount: number, records: RecordSet = {}) {
  const device = await openCamera(records);
  await pickPages(device, pageCount);
  await pressButton('Done');
  return device;
}

async function openSyncedPrescription(uploadedKeys: string[] = []) {
  const device = await renderHorseTab(horse, 'Prescriptions', {
    prescription: [syncedPrescription],
  });
  uploadedKeys.forEach((key) => device.serverAccount.media.set(key, buildJpegBytes()));
  await pressButton(/^1 January 2026/);
  return device;
}

describe('prescription camera', () => {
  it('opens Settings on request when the permission is denied', async () => {
    const { services } = await openCamera({}, 'denied');

    await pressButton('Open Settings');

    expect(services.getOpenSettingsCount()).toBe(1);
  });

  it('appears once the permission is granted in Settings', async () => {
    const { services } = await openCamera({}, 'denied');

    services.camera.setPermission('granted');
    act(() => services.appState.emitForeground());
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('stops at 10 pages', async () => {
    const device = await openCamera();
    await pickPages(device, 8);

    await pickPages(device, 5);

    expect(screen.getByText('10 pages')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
  });

  it('reports an unreadable image and keeps the others', async () => {
    const { services } = await openCamera();
    services.images.setNextSelection([buildJpegBytes(), new ArrayBuffer(8), buildJpegBytes()]);

    await pressButton('Choose from library');

    expect(screen.getByRole('alert', { name: /couldn’t be read/ })).toBeOnTheScreen();
    expect(screen.getByText('2 pages')).toBeOnTheScreen();
  });

  it('reports a full disk and keeps the earlier pages', async () => {
    const device = await openCamera();
    await pickPages(device, 1);
    device.services.files.setDiskFull(true);

    await pickPages(device, 1);

    expect(screen.getByRole('alert', { name: /storage is full/ })).toBeOnTheScreen();
    expect(screen.getByText('1 page')).toBeOnTheScreen();
  });
});

describe('prescription form', () => {
  it('requires a page', async () => {
    await openCamera();
    await pressButton('Close camera');

    await pressButton('Save prescription');

    expect(screen.getByRole('alert', { name: 'Add at least one page.' })).toBeOnTheScreen();
  });

  it('keeps no file of a page that was removed before saving', async () => {
    const device = await openFormWithPages(2);

    await pressButton('Remove page 1');
    await pressButton('Save prescription');

    expect(listPhotoFileKeys(device)).toHaveLength(1);
  });

  it('removes one page on a double tap', async () => {
    await openFormWithPages(3);

    await pressButton('Remove page 1');
    await pressButton('Remove page 1');

    expect(screen.getAllByRole('button', { name: /^Page \d/ })).toHaveLength(2);
  });

  it('links a care record', async () => {
    await openFormWithPages(1, { careAct: [buildCareAct({ horseId: horse.id })] });

    await pressButton('Care record: Not linked');
    await pressButton(/^ProteqFlu-Te/, 'checkbox');
    await pressButton('Done');
    await pressButton('Save prescription');

    expect(screen.getByRole('button', { name: /^Care record/ })).toHaveTextContent(/ProteqFlu-TeÉclair/);
  });

  it('opens with an edit that the previous screen does not show yet', async () => {
    const { database } = await openSyncedPrescription();
    const edited = { ...syncedPrescription, date: '2026-02-02' };
    void database.write((transaction) => saveRecords(transaction, 'prescription', [edited]));
    // The refresh is queued behind this read.
    void database.read(() => new Promise((resolve) => setTimeout(resolve, 1000)));

    await pressButton('Edit prescription');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Date: 2 Feb 2026' })).toBeOnTheScreen();
  });

  it('removes a page from a saved prescription', async () => {
    await openSyncedPrescription();
    await pressButton('Edit prescription');

    await pressButton('Remove page 2');
    await pressButton('Save prescription');

    expect(screen.getByText('1 page')).toBeOnTheScreen();
  });
});

describe('prescription detail', () => {
  it('uploads a failed page on Retry', async () => {
    const { server } = await openFormWithPages(1);
    server.routeErrors.set('uploadMedia', new ApiError('unreachable'));
    await pressButton('Save prescription');
    server.routeErrors.clear();

    await pressButton('Retry page 1');

    expect(screen.getByRole('button', { name: 'Page 1, Saved' })).toBeOnTheScreen();
  });

  it('shows "Pending upload" for pages that another device has not uploaded', async () => {
    await openSyncedPrescription();

    expect(screen.getByText('Pending upload')).toBeOnTheScreen();
  });

  it('fetches such a page on opening', async () => {
    await openSyncedPrescription(['key-1']);

    expect(screen.getByRole('button', { name: 'Page 1, Saved' })).toBeOnTheScreen();
  });

  it('explains a missing page in the viewer', async () => {
    await openSyncedPrescription(['key-1']);
    await pressButton('Page 1, Saved');

    await pressButton('Next page');

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  it('deletes the prescription after confirmation', async () => {
    await openSyncedPrescription();

    await pressButton('Delete prescription');
    await pressButton('Delete');

    expect(screen.getByText('No prescriptions yet')).toBeOnTheScreen();
  });
});
