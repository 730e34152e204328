import { randomUUID } from 'expo-crypto';

import { getAppVersion, getRoutingUrl } from '@/services/device/app-config';
import { clipboardService } from '@/services/device/clipboard';
import { contactPickerService } from '@/services/device/contact-picker';
import { hapticsService } from '@/services/device/haptics';
import { linkingService } from '@/services/device/linking';
import { getLocale } from '@/services/device/locale';
import { locationService } from '@/services/device/location';
import { networkService } from '@/services/device/network';
import { createOsrmRouteProvider } from '@/services/device/osrm-route-provider';
import { screenReaderService } from '@/services/device/screen-reader';
import { secureStorage } from '@/services/device/secure-storage';
import { settingsStorage } from '@/services/device/settings-storage';
import { shareService } from '@/services/device/share';
import { smsService } from '@/services/device/sms';
import { fontScale, isForeground } from '@/services/device/system-values';
import type { Services } from '@/services/types';

export function createDeviceServices(): Services {
  const routingUrl = getRoutingUrl();
  return {
    location: locationService,
    sms: smsService,
    contactPicker: contactPickerService,
    secureStorage,
    settingsStorage,
    linking: linkingService,
    share: shareService,
    clipboard: clipboardService,
    network: networkService,
    haptics: hapticsService,
    screenReader: screenReaderService,
    routeProvider: routingUrl ? createOsrmRouteProvider(routingUrl) : null,
    isForeground,
    fontScale,
    getLocale,
    createUuid: randomUUID,
    appVersion: getAppVersion(),
  };
}
