export const LANGUAGES = ['it', 'en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCodes: string[],
): Language {
  return preference === 'system' ? (deviceLanguageCodes.find(isLanguage) ?? 'en') : preference;
}
