import { useAppStore } from '@/hooks/use-app-store';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { resolveLanguage, type Language } from '@/lib/language';

export function useLanguage(): Language {
  const preference = useAppStore('settings', (state) => state.language);
  return resolveLanguage(preference, useDeviceLocale().languageCodes);
}
