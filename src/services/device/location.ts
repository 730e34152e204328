import * as Location from 'expo-location';

import type {
  DevicePosition,
  LocationAccess,
  LocationService,
  Unsubscribe,
} from '@/services/types';

const POSITION_OPTIONS: Location.LocationOptions = {
  // The default, Balanced, may not use satellites, the only source in airplane mode.
  accuracy: Location.Accuracy.High,
  // Declining Google's settings dialog rejects the request even when GPS works.
  mayShowUserSettingsDialog: false,
};

const WATCH_OPTIONS: Location.LocationOptions = {
  ...POSITION_OPTIONS,
  // With a distance filter, a stationary user gets no updates and the position goes stale.
  distanceInterval: 0,
  // Android only; iOS chooses its own rate.
  timeInterval: 10_000,
};

function convertPermission(permission: Location.LocationPermissionResponse): LocationAccess {
  if (permission.granted) {
    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  }
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** Returns `null` for a negative accuracy, which is how iOS marks invalid coordinates. */
function convertLocation({ coords, timestamp }: Location.LocationObject): DevicePosition | null {
  // Android reports 0 for a location that has no accuracy.
  const accuracyM = coords.accuracy || null;
  if (accuracyM !== null && accuracyM < 0) return null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, timestampMs: timestamp };
}

async function resolveAccess(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // Checked first, because iOS reports the system-wide switch as a denied permission.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  return convertPermission(await getPermission());
}

async function getLastKnownPosition(): Promise<DevicePosition | null> {
  const location = await Location.getLastKnownPositionAsync();
  return location ? convertLocation(location) : null;
}

async function getCurrentPosition(): Promise<DevicePosition> {
  const location = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
  const position = convertLocation(location);
  if (!position) throw new Error(`Invalid location: accuracy is ${location.coords.accuracy}`);
  return position;
}

function watchPosition(listener: (position: DevicePosition) => void): Unsubscribe {
  let isSubscribed = true;
  // A watch that fails to start emits nothing and leaves nothing to remove.
  const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
    const position = convertLocation(location);
    if (isSubscribed && position) listener(position);
  }).catch(() => null);

  return () => {
    isSubscribed = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

export const locationService: LocationService = {
  getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync),
  requestAccess: () => resolveAccess(Location.requestForegroundPermissionsAsync),
  getLastKnownPosition,
  getCurrentPosition,
  watchPosition,
};
