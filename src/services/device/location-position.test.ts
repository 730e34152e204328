import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Location from 'expo-location';

import { locationService } from '@/services/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

const POSITION = { lat: 45.4642, lon: 9.19, accuracyM: 12, timestampMs: 1_700_000_000_000 };
const OFFLINE_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

function createLocation(accuracy: number | null = POSITION.accuracyM): Location.LocationObject {
  return {
    timestamp: POSITION.timestampMs,
    coords: {
      latitude: POSITION.lat,
      longitude: POSITION.lon,
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  };
}

beforeEach(() => jest.resetAllMocks());

describe('getCurrentPosition', () => {
  it('returns the coordinates, accuracy and measurement time', async () => {
    mockedLocation.getCurrentPositionAsync.mockResolvedValue(createLocation());

    await expect(locationService.getCurrentPosition()).resolves.toEqual(POSITION);
  });

  it('requests high accuracy without the Google settings dialog', async () => {
    mockedLocation.getCurrentPositionAsync.mockResolvedValue(createLocation());

    await locationService.getCurrentPosition();

    expect(mockedLocation.getCurrentPositionAsync).toHaveBeenCalledWith(OFFLINE_OPTIONS);
  });

  it.each([null, 0])('reports an accuracy of %s as unknown', async (accuracy) => {
    mockedLocation.getCurrentPositionAsync.mockResolvedValue(createLocation(accuracy));

    await expect(locationService.getCurrentPosition()).resolves.toMatchObject({ accuracyM: null });
  });

  it('rejects a location with a negative accuracy', async () => {
    mockedLocation.getCurrentPositionAsync.mockResolvedValue(createLocation(-1));

    await expect(locationService.getCurrentPosition()).rejects.toThrow('accuracy is -1');
  });
});

describe('getLastKnownPosition', () => {
  it('returns the cached position with its original measurement time', async () => {
    mockedLocation.getLastKnownPositionAsync.mockResolvedValue(createLocation());

    await expect(locationService.getLastKnownPosition()).resolves.toEqual(POSITION);
  });

  it('returns null when the system has no cached location', async () => {
    mockedLocation.getLastKnownPositionAsync.mockResolvedValue(null);

    await expect(locationService.getLastKnownPosition()).resolves.toBeNull();
  });

  it('discards a location with a negative accuracy', async () => {
    mockedLocation.getLastKnownPositionAsync.mockResolvedValue(createLocation(-1));

    await expect(locationService.getLastKnownPosition()).resolves.toBeNull();
  });
});

describe('watchPosition', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  function emitLocation(location: Location.LocationObject): void {
    const [, callback] = mockedLocation.watchPositionAsync.mock.lastCall!;
    callback(location);
  }

  beforeEach(() => {
    mockedLocation.watchPositionAsync.mockResolvedValue(subscription);
  });

  it('emits each position', () => {
    locationService.watchPosition(listener);

    emitLocation(createLocation());

    expect(listener.mock.calls).toEqual([[POSITION]]);
  });

  it('requests high accuracy with no distance filter, so a stationary user gets updates', () => {
    locationService.watchPosition(listener);

    expect(mockedLocation.watchPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ ...OFFLINE_OPTIONS, distanceInterval: 0 }),
      expect.any(Function),
    );
  });

  it('discards a location with a negative accuracy', () => {
    locationService.watchPosition(listener);

    emitLocation(createLocation(-1));

    expect(listener).not.toHaveBeenCalled();
  });

  it('emits nothing after unsubscribing', () => {
    const unsubscribe = locationService.watchPosition(listener);

    unsubscribe();
    emitLocation(createLocation());

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes a running watch', async () => {
    const unsubscribe = locationService.watchPosition(listener);
    await flushPromises();

    unsubscribe();
    await flushPromises();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('removes a watch that starts after unsubscribing', async () => {
    let startWatch = (): void => {};
    mockedLocation.watchPositionAsync.mockReturnValue(
      new Promise((resolve) => (startWatch = () => resolve(subscription))),
    );
    const unsubscribe = locationService.watchPosition(listener);

    unsubscribe();
    await flushPromises();
    startWatch();
    await flushPromises();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('can unsubscribe from a watch that failed to start', async () => {
    mockedLocation.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    const unsubscribe = locationService.watchPosition(listener);
    await flushPromises();

    expect(unsubscribe).not.toThrow();
    await flushPromises();
  });
});
