import * as Network from 'expo-network';

import type { Services } from '@/services/types';

export const networkService: Services['network'] = {
  // Reads system state and sends no request. Unlike `isConnected`, `isInternetReachable` is false
  // behind a captive portal on Android.
  async isOnline() {
    const { isInternetReachable } = await Network.getNetworkStateAsync();
    return isInternetReachable === true;
  },
};
