import { createCameraPermission } from './camera';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  },
}));

it('reads the permission without requesting it', async () => {
  expect(await createCameraPermission().getPermission()).toBe('undetermined');
});

it('returns the answer to a permission request', async () => {
  expect(await createCameraPermission().requestPermission()).toBe('denied');
});
