import { de } from '@/constants/translations/de';
import { en, type Translations } from '@/constants/translations/en';
import { it } from '@/constants/translations/it';
import type { Language } from '@/lib/language';

export const TRANSLATIONS: Record<Language, Translations> = { it, en, de };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
