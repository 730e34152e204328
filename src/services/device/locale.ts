import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/types';

export function getLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => (languageCode ? [languageCode] : [])),
    // On Android, the first locale can be a per-app language, which has no region.
    regionCode: locales.find(({ regionCode }) => regionCode)?.regionCode ?? null,
  };
}
