import { createStore, type StoreApi } from 'zustand';

import type { Coordinates } from '@/lib/coordinates';
import type { LocationAccess, SmsResult } from '@/services/types';

import { SAMPLE_POSITIONS, type SAMPLE_PICK_RESULTS } from '../samples';
import type { Fault, Operation } from './faults';

export type Handoff =
  | { type: 'url'; url: string }
  | { type: 'settings'; page: 'app' | 'location' }
  | { type: 'share' | 'clipboard'; text: string }
  | { type: 'sms'; recipients: string[]; body: string };

/** How the simulated phone behaves, and what it holds. */
export type DeviceSetup = {
  position: Coordinates;
  accuracyM: number | null;
  /** The age of a requested position. */
  positionAgeS: number;
  /** The age of the system's cached position; `null` when it has none. */
  cachedPositionAgeS: number | null;
  access: LocationAccess;
  /** What the user answers when the permission prompt opens. */
  promptAnswer: LocationAccess;
  smsOutcome: SmsResult | 'unavailable';
  pickerOutcome: keyof typeof SAMPLE_PICK_RESULTS;
  hasRoutingService: boolean;
  isOnline: boolean;
  isForeground: boolean;
  /** Makes the app throw as it mounts, to show the crash screen. */
  shouldCrash: boolean;
  fontScale: number;
  languageCode: string;
  regionCode: string;
  faults: Partial<Record<Operation, Fault>>;
  settingsStorage: Record<string, string>;
  secureStorage: Record<string, string>;
};

/** What the app has done to the simulated phone. */
type DeviceLog = {
  handoffs: Handoff[];
  routeRequests: { from: Coordinates; to: Coordinates }[];
  announcements: string[];
  promptCount: number;
  positionRequestCount: number;
  activeWatchCount: number;
  hapticCount: number;
};

export type DeviceState = DeviceSetup & DeviceLog;
export type SimulatedDevice = StoreApi<DeviceState>;

export const DEFAULT_SETUP: DeviceSetup = {
  position: SAMPLE_POSITIONS.Milan,
  accuracyM: 12,
  positionAgeS: 0,
  cachedPositionAgeS: null,
  access: 'undetermined',
  promptAnswer: 'precise',
  smsOutcome: 'sent',
  pickerOutcome: 'oneNumber',
  hasRoutingService: true,
  isOnline: true,
  isForeground: true,
  shouldCrash: false,
  fontScale: 1,
  languageCode: 'en',
  regionCode: 'IT',
  faults: {},
  settingsStorage: {},
  secureStorage: {},
};

export const EMPTY_LOG: DeviceLog = {
  handoffs: [],
  routeRequests: [],
  announcements: [],
  promptCount: 0,
  positionRequestCount: 0,
  activeWatchCount: 0,
  hapticCount: 0,
};

export function createSimulatedDevice(setup: Partial<DeviceSetup> = {}): SimulatedDevice {
  return createStore<DeviceState>(() => ({ ...DEFAULT_SETUP, ...setup, ...EMPTY_LOG }));
}
