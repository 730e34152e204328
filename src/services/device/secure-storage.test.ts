import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/services/device/secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const mockedStore = jest.mocked(SecureStore);

beforeEach(() => jest.resetAllMocks());

it('writes items that stay on this device and are readable while it is locked', async () => {
  await secureStorage.setItem('contacts', '[]');

  expect(mockedStore.setItemAsync).toHaveBeenCalledWith('contacts', '[]', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it.each(['[]', null])('returns the stored value %s', async (value) => {
  mockedStore.getItemAsync.mockResolvedValue(value);

  await expect(secureStorage.getItem('contacts')).resolves.toBe(value);
});

it('rejects a failed read instead of reporting an absent key', async () => {
  mockedStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

  await expect(secureStorage.getItem('contacts')).rejects.toThrow('Could not decrypt');
});

it('rejects a failed write', async () => {
  mockedStore.setItemAsync.mockRejectedValue(new Error('Value too large'));

  await expect(secureStorage.setItem('contacts', '[]')).rejects.toThrow('Value too large');
});

it('deletes the given key', async () => {
  await secureStorage.removeItem('contacts');

  expect(mockedStore.deleteItemAsync).toHaveBeenCalledWith('contacts', expect.anything());
});
