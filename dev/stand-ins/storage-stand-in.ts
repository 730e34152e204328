import type { KeyValueStorage } from '@/services/types';
import { FORMAT_VERSION, STORED_VALUES } from '@/stores/stored-values';

import type { DeviceSetup, SimulatedDevice } from './device-state';
import { runAsyncWithFault } from './faults';

type StorageName = 'settingsStorage' | 'secureStorage';
type StoredValueName = keyof typeof STORED_VALUES;

export function omitKey(items: Record<string, string>, key: string): Record<string, string> {
  return Object.fromEntries(Object.entries(items).filter(([itemKey]) => itemKey !== key));
}

export function createStorageStandIn(device: SimulatedDevice, name: StorageName): KeyValueStorage {
  const suffix = name === 'secureStorage' ? 'SecureStorage' : 'SettingsStorage';
  return {
    getItem: (key) =>
      runAsyncWithFault(device, `read${suffix}`, () => device.getState()[name][key] ?? null),
    setItem: (key, value) =>
      runAsyncWithFault(device, `write${suffix}`, () =>
        device.setState((state) => ({ [name]: { ...state[name], [key]: value } })),
      ),
    removeItem: (key) =>
      runAsyncWithFault(device, `remove${suffix}`, () =>
        device.setState((state) => ({ [name]: omitKey(state[name], key) })),
      ),
  };
}

/** The storage of a phone on which the app has already run and saved `values`. */
export function createStorageContents(
  values: Partial<Record<StoredValueName, unknown>>,
): Pick<DeviceSetup, StorageName> {
  const contents: Pick<DeviceSetup, StorageName> = { settingsStorage: {}, secureStorage: {} };
  for (const [name, value] of Object.entries({ installationMarker: true, ...values })) {
    const { storage, key } = STORED_VALUES[name as StoredValueName];
    contents[storage][key] = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
  }
  return contents;
}
