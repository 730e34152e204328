import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device';
import { createOsrmRouteProvider } from '@/services/device/osrm-route-provider';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('@/services/device/osrm-route-provider', () => ({
  createOsrmRouteProvider: jest.fn(() => ({ estimate: jest.fn() })),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function mockAppConfig(expoConfig: object | null): void {
  Object.assign(Constants, { expoConfig });
}

it('creates a route provider for the configured URL', () => {
  mockAppConfig({ extra: { routingUrl: 'https://routing.example.org' } });

  expect(createDeviceServices().routeProvider).not.toBeNull();
  expect(createOsrmRouteProvider).toHaveBeenCalledWith('https://routing.example.org');
});

it.each([
  null,
  {},
  { extra: {} },
  { extra: { routingUrl: {} } },
  { extra: { routingUrl: 'http://routing.example.org' } },
])('has no route provider with the app config %j', (expoConfig) => {
  mockAppConfig(expoConfig);

  expect(createDeviceServices().routeProvider).toBeNull();
});

it('reads the app version from the app config', () => {
  mockAppConfig({ version: '2.3.4' });

  expect(createDeviceServices().appVersion).toBe('2.3.4');
});
