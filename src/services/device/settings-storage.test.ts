import AsyncStorage from '@react-native-async-storage/async-storage';

import { settingsStorage } from '@/services/device/settings-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('reads back a written value', async () => {
  await settingsStorage.setItem('settings', '{}');

  await expect(settingsStorage.getItem('settings')).resolves.toBe('{}');
});

it('returns null for a removed key', async () => {
  await settingsStorage.setItem('settings', '{}');

  await settingsStorage.removeItem('settings');

  await expect(settingsStorage.getItem('settings')).resolves.toBeNull();
});

it('rejects a failed read instead of reporting an absent key', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));

  await expect(settingsStorage.getItem('settings')).rejects.toThrow('Database is locked');
});
