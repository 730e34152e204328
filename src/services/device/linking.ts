import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkingService } from '@/services/types';

const LOCATION_SETTINGS_ACTION = 'android.settings.LOCATION_SOURCE_SETTINGS';

export const linkingService: LinkingService = {
  // No `canOpenURL` check: it reports false, or rejects, for schemes that the app does not declare.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),

  openLocationSettings() {
    // iOS has no public URL for the system-wide location switch.
    if (Platform.OS === 'ios') return Linking.openSettings();
    return Linking.sendIntent(LOCATION_SETTINGS_ACTION).catch(() => Linking.openSettings());
  },
};
