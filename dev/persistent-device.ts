import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import {
  createSimulatedDevice,
  DEFAULT_SETUP,
  EMPTY_LOG,
  type DeviceSetup,
  type SimulatedDevice,
} from './stand-ins/device-state';

const STORAGE_KEY = 'simulatedDevice';

function getInitialSetup(): DeviceSetup {
  const [{ languageCode }] = getLocales();
  return { ...DEFAULT_SETUP, languageCode: languageCode ?? 'en' };
}

/** A simulated phone whose state survives a reload. */
export async function loadPersistentDevice(): Promise<SimulatedDevice> {
  const storedState = await AsyncStorage.getItem(STORAGE_KEY);
  const device = createSimulatedDevice({
    ...getInitialSetup(),
    ...JSON.parse(storedState ?? '{}'),
  });
  device.subscribe((state) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return device;
}

export function resetDevice(device: SimulatedDevice): void {
  device.setState({
    ...getInitialSetup(),
    ...EMPTY_LOG,
    activeWatchCount: device.getState().activeWatchCount,
  });
}
