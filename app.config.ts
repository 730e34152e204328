import type { ExpoConfig } from 'expo/config';

import englishLocale from './config/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'it.prontovicino.app';
const LIME = '#DBEE69';
const DARK_BACKGROUND = '#09090b';

const LOCALES = {
  en: './config/locales/en.json',
  it: './config/locales/it.json',
  de: './config/locales/de.json',
};

// Added by Expo's template, config plugins or library manifests, and unused by the app.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const PLUGINS: ExpoConfig['plugins'] = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // expo-location links CoreMotion, so the App Store rejects a build without this text.
      motionUsagePermission: englishLocale.ios.NSMotionUsageDescription,
    },
  ],
  ['expo-contacts', { contactsPermission: englishLocale.ios.NSContactsUsageDescription }],
  // Also adds the backup rules that keep stored data out of Android's device-to-device transfer.
  ['expo-secure-store', { faceIDPermission: false }],
  // Every supported language is left-to-right, including the fallback on a right-to-left phone.
  ['expo-localization', { supportedLocales: Object.keys(LOCALES), supportsRTL: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/brand/splash-light.png',
      imageWidth: 128,
      backgroundColor: LIME,
      dark: { image: './assets/brand/splash-dark.png', backgroundColor: DARK_BACKGROUND },
    },
  ],
];

/** Returns the URL without a trailing slash, or `undefined` when `value` is unset or empty. */
function parseRoutingUrl(value: string | undefined): string | undefined {
  if (!value) return undefined;
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:') {
    throw new Error('ROUTING_URL must be an https:// URL, such as https://routing.example.org');
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('ROUTING_URL must not contain credentials, a query or a fragment');
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

export default function createConfig(): ExpoConfig {
  return {
    name: 'ProntoVicino',
    slug: 'prontovicino',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon-light.png',
    locales: LOCALES,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      icon: {
        light: './assets/brand/icon-light.png',
        dark: './assets/brand/icon-dark.png',
        tinted: './assets/brand/icon-tinted.png',
      },
      // The app uses only the system's HTTPS and keychain encryption.
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Debug builds load the bundle from Metro over the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-foreground.png',
        monochromeImage: './assets/brand/adaptive-monochrome.png',
        backgroundColor: LIME,
      },
      // A backup would copy the last position to the cloud.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: PLUGINS,
    experiments: { reactCompiler: true },
    extra: { routingUrl: parseRoutingUrl(process.env.ROUTING_URL) },
  };
}
