import { getName, registerLocale } from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';

import type { Language } from './language';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES = { it: italianNames, en: englishNames, de: germanNames };

export function getCountryName(countryCode: string, language: Language): string {
  registerLocale(COUNTRY_NAMES[language]);
  return getName(countryCode, language) ?? countryCode;
}
