import * as Location from 'expo-location';

import { locationService } from '@/services/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

const GRANTED: Location.LocationPermissionResponse = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};
const DENIED = { ...GRANTED, status: Location.PermissionStatus.DENIED, granted: false };
const UNDETERMINED = { ...DENIED, status: Location.PermissionStatus.UNDETERMINED };

const PERMISSION_CASES: [string, string, Location.LocationPermissionResponse][] = [
  ['fine accuracy', 'precise', { ...GRANTED, android: { accuracy: 'fine' } }],
  ['coarse accuracy', 'approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['full accuracy', 'precise', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } }],
  [
    'reduced accuracy',
    'approximate',
    { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  ],
  ['no decision', 'undetermined', UNDETERMINED],
  ['a denial that allows another prompt', 'denied', DENIED],
  ['a permanent denial', 'blocked', { ...DENIED, canAskAgain: false }],
];

beforeEach(() => {
  jest.resetAllMocks();
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('getAccess', () => {
  it.each(PERMISSION_CASES)('maps %s to %s', async (_description, expectedAccess, permission) => {
    mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);

    await expect(locationService.getAccess()).resolves.toBe(expectedAccess);
  });

  it('reports the system-wide switch instead of the denial that iOS derives from it', async () => {
    mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(DENIED);

    await expect(locationService.getAccess()).resolves.toBe('switchedOff');
  });

  it('never prompts', async () => {
    mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);

    await locationService.getAccess();

    expect(mockedLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('requestAccess', () => {
  it.each(PERMISSION_CASES)('maps %s to %s', async (_description, expectedAccess, permission) => {
    mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    await expect(locationService.requestAccess()).resolves.toBe(expectedAccess);
  });

  it('does not prompt while location is switched off', async () => {
    mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(locationService.requestAccess()).resolves.toBe('switchedOff');
    expect(mockedLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});
