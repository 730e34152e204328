import * as Network from 'expo-network';

import { networkService } from '@/services/device/network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  ['online with internet access', { isConnected: true, isInternetReachable: true }, true],
  ['offline behind a captive portal', { isConnected: true, isInternetReachable: false }, false],
  ['offline in airplane mode', { isConnected: false, isInternetReachable: false }, false],
  ['offline when the state is unknown', {}, false],
])('is %s', async (_description, networkState, expectedIsOnline) => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(networkState);

  await expect(networkService.isOnline()).resolves.toBe(expectedIsOnline);
});
