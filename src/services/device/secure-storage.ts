import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/services/types';

// The default accessibility makes reads fail while the phone is locked. The keychain keeps the
// value given at an item's first write, so a change here does not reach existing items.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
