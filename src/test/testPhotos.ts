import { saveRecords } from '@/storage/records';
import { getPrescription } from '@/storage/repositories/prescriptions';

import { buildHorse, buildPrescription } from './builders';
import { buildJpegBytes } from './fakes/images';
import { getSignedInAccount, relaunchTestDevice, type TestDevice } from './testAccount';

/** Stores a photo as a form does before it is saved, and returns its key. */
export function importDraftPhoto({ services, sessionManager }: TestDevice, bytes = buildJpegBytes()) {
  return getSignedInAccount(sessionManager).photos.importPhoto(services.files.addTemporaryFile(bytes));
}

/** Saves a horse and its prescription of `pageCount` new photos. */
export async function savePhotographedPrescription(device: TestDevice, pageCount = 1) {
  const pageKeys = await Promise.all(Array.from({ length: pageCount }, () => importDraftPhoto(device)));
  const horse = buildHorse();
  const prescription = buildPrescription({
    horseIds: [horse.id],
    pages: pageKeys.map((remoteKey) => ({ remoteKey })),
  });
  await getSignedInAccount(device.sessionManager).database.write(async (transaction) => {
    await saveRecords(transaction, 'horse', [horse]);
    await saveRecords(transaction, 'prescription', [prescription]);
  });
  return { horse, prescription, pageKeys };
}

export async function getPageStates({ sessionManager }: TestDevice, prescriptionId: string) {
  const { database } = getSignedInAccount(sessionManager);
  const prescription = await database.read((reader) => getPrescription(reader, prescriptionId));
  return prescription?.pages.map((page) => page.state);
}

export function listPhotoFileKeys({ services }: TestDevice) {
  return [...services.files.storedFiles.keys()].map((path) => path.replace(/^.*\/|\.jpg$/g, ''));
}

/** Relaunches the app and waits for its clean-up of photos and its first transfer. */
export async function relaunchAndTransferPhotos(device: TestDevice) {
  const relaunchedDevice = await relaunchTestDevice(device);
  await getSignedInAccount(relaunchedDevice.sessionManager).photos.requestTransfer();
  return relaunchedDevice;
}
