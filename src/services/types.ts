import type { HostInstance } from 'react-native';

import type { Coordinates } from '@/lib/coordinates';

export type Unsubscribe = () => void;

/**
 * `undetermined`: never requested. `denied`: refused, and the system would prompt again.
 * `blocked`: only system settings can grant it. `switchedOff`: location is off system-wide.
 */
export const LOCATION_ACCESS_VALUES = [
  'precise',
  'approximate',
  'undetermined',
  'denied',
  'blocked',
  'switchedOff',
] as const;
export type LocationAccess = (typeof LOCATION_ACCESS_VALUES)[number];

export type DevicePosition = Coordinates & {
  /** `null` when the system reports no accuracy. */
  accuracyM: number | null;
  /** Measurement time, in epoch milliseconds. */
  timestampMs: number;
};

export type LocationService = {
  /** Never prompts. */
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** The system's cached position, of any age. */
  getLastKnownPosition: () => Promise<DevicePosition | null>;
  /** High accuracy. May never settle, so callers apply a timeout. */
  getCurrentPosition: () => Promise<DevicePosition>;
  /** Foreground updates. A watch that fails emits nothing. */
  watchPosition: (listener: (position: DevicePosition) => void) => Unsubscribe;
};

export const SMS_RESULTS = ['sent', 'cancelled', 'unknown'] as const;
export type SmsResult = (typeof SMS_RESULTS)[number];

export type SmsService = {
  isAvailable: () => Promise<boolean>;
  /** Settles when the composer closes, which can be never. */
  openComposer: (recipients: string[], body: string) => Promise<SmsResult>;
};

export type ContactPickResult =
  | { status: 'picked'; name: string; phoneNumbers: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export type ContactPickerService = {
  pickContact: () => Promise<ContactPickResult>;
};

export type KeyValueStorage = {
  /** Resolves to `null` only when `key` is absent; a failed read rejects. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  /** May resolve without deleting (the iOS keychain does), so callers read `key` back. */
  removeItem: (key: string) => Promise<void>;
};

export type LinkingService = {
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** The system-wide location switch, or the closest page that the platform can open. */
  openLocationSettings: () => Promise<void>;
};

export type RouteSummary = { distanceM: number; durationS: number };

export const ROUTE_TIMEOUT_MS = 8_000;

export type RouteProvider = {
  /** Rejects on any failure, including no answer within `ROUTE_TIMEOUT_MS`. */
  estimate: (from: Coordinates, to: Coordinates) => Promise<RouteSummary>;
};

export type ScreenReaderService = {
  announce: (text: string) => void;
  moveFocus: (element: HostInstance) => void;
};

export type DeviceLocale = {
  /** ISO 639-1 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
};

/** A value that the system can change while the app runs; fits `useSyncExternalStore`. */
export type SystemValue<Value> = {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
};

/** Everything that the app needs from the device. Each entry point supplies its own. */
export type Services = {
  location: LocationService;
  sms: SmsService;
  contactPicker: ContactPickerService;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  linking: LinkingService;
  share: { shareText: (text: string) => Promise<void> };
  clipboard: { copyText: (text: string) => Promise<void> };
  network: { isOnline: () => Promise<boolean> };
  haptics: { playConfirmation: () => Promise<void> };
  screenReader: ScreenReaderService;
  /** `null` when the build has no routing URL. */
  routeProvider: RouteProvider | null;
  /** `false` in the background, and on Android also under a permission prompt. */
  isForeground: SystemValue<boolean>;
  fontScale: SystemValue<number>;
  getLocale: () => DeviceLocale;
  createUuid: () => string;
  appVersion: string;
};
