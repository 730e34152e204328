import { getLocales, type Locale } from 'expo-localization';

import { getLocale } from '@/services/device/locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function mockLocales(...locales: Pick<Locale, 'languageCode' | 'regionCode'>[]): void {
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);
}

it('lists the known language codes in order of preference', () => {
  mockLocales(
    { languageCode: 'de', regionCode: 'AT' },
    { languageCode: null, regionCode: 'AT' },
    { languageCode: 'it', regionCode: 'IT' },
  );

  expect(getLocale().languageCodes).toEqual(['de', 'it']);
});

it('takes the region from the first locale that has one', () => {
  mockLocales({ languageCode: 'en', regionCode: null }, { languageCode: 'de', regionCode: 'AT' });

  expect(getLocale().regionCode).toBe('AT');
});

it('returns a null region when no locale has one', () => {
  mockLocales({ languageCode: 'en', regionCode: null });

  expect(getLocale().regionCode).toBeNull();
});
