import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import packageJson from '../../package.json';

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
};

const PROJECT_ROOT = path.join(__dirname, '../..');
const LANGUAGE_CODES = ['en', 'it', 'de'];
const USAGE_DESCRIPTION_KEYS = [
  'NSContactsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

function introspectConfig(): IntrospectedConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest, and introspection does not include them. */
function getLibraryPermissions(): string[] {
  const lockFile = JSON.parse(readProjectFile('package-lock.json'));
  return Object.keys(lockFile.packages)
    .map((packageDirectory) => path.join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(path.join(PROJECT_ROOT, manifestPath)))
    .flatMap((manifestPath) => [
      ...readProjectFile(manifestPath).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission!);
}

const config = introspectConfig();
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

it('references only brand images that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g) ?? [];

  expect(imagePaths).not.toHaveLength(0);
  expect(imagePaths.filter((image) => !existsSync(path.join(PROJECT_ROOT, image)))).toEqual([]);
});

describe('Android manifest', () => {
  const applicationAttributes = manifest.application?.[0]?.$;

  it('holds only the documented permissions once library manifests are merged', () => {
    const permissions = new Set(getLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables cloud backup', () => {
    expect(applicationAttributes).toMatchObject({ 'android:allowBackup': 'false' });
  });

  it('keeps stored data out of device-to-device transfer', () => {
    expect(applicationAttributes).toMatchObject({
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

describe('Info.plist', () => {
  it('holds only the documented usage descriptions', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it("uses the English prompts instead of the libraries' defaults", () => {
    expect(infoPlist).toMatchObject(JSON.parse(readProjectFile('config/locales/en.json')).ios);
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('forbids cleartext internet requests', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('takes the version from package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
  });

  it("follows the system's appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('declares every supported language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_CODES);
  });
});

describe.each(LANGUAGE_CODES)('permission prompts in %s', (languageCode) => {
  const prompts = JSON.parse(readProjectFile(String(config.locales?.[languageCode]))).ios;

  it('cover every usage description', () => {
    expect(Object.keys(prompts).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('contain no quote or backslash, which Expo writes to InfoPlist.strings unescaped', () => {
    expect(Object.values(prompts).join()).not.toMatch(/["\\]/);
  });
});
