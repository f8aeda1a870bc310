import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores values so that a locked phone can read them', async () => {
  await createSecureStorage().setItem('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects on a read error instead of reporting a missing value', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(createSecureStorage().getItem('session')).rejects.toThrow('User interaction is not allowed');
});
