import { TRANSLATIONS } from '@/constants/translations';
import type { Language } from '@/lib/language';
import type { PositionFix } from '@/lib/position-fix';
import { buildSosMessage } from '@/lib/sos-message';

type TranslationTree = { [key: string]: string | TranslationTree };

const LANGUAGES = Object.keys(TRANSLATIONS) as Language[];

/** The lookbehinds allow the one sentence that says arrival is unknown. */
const DELIVERY_CLAIM_PATTERNS: Record<Language, RegExp> = {
  en: /delivered|received|(?<!whether it )arrived/i,
  it: /consegnat|recapitat|ricevut|(?<!se è )arrivat/i,
  de: /zugestellt|empfangen|erhalten|(?<!ob sie )angekommen/i,
};

/** Three UCS-2 SMS segments. */
const MAX_SOS_MESSAGE_LENGTH = 201;

const WORST_CASE_FIX: PositionFix = {
  lat: -89.12345,
  lon: -179.12345,
  accuracyM: 20_000_000,
  takenAt: '2027-01-09T12:00:00Z',
  coverage: 'unknown',
  isApproximate: false,
};

/** Returns every leaf string of `tree` with its dotted key path. */
function flattenTree(tree: TranslationTree, prefix = ''): { key: string; text: string }[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + key, text: value }]
      : flattenTree(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree: TranslationTree): Record<string, string[]> {
  return Object.fromEntries(
    flattenTree(tree).map(({ key, text }) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s placeholders', (language) => {
  test('match the English placeholders of each key', () => {
    expect(getPlaceholdersByKey(TRANSLATIONS[language])).toEqual(
      getPlaceholdersByKey(TRANSLATIONS.en),
    );
  });
});

describe.each(LANGUAGES)('%s translations', (language) => {
  const translations = TRANSLATIONS[language];

  test('contain no empty string', () => {
    const emptyEntries = flattenTree(translations).filter(({ text }) => text.trim() === '');

    expect(emptyEntries).toEqual([]);
  });

  test('claim delivery in no SOS result', () => {
    const deliveryClaims = flattenTree(translations.sos.results).filter(({ text }) =>
      DELIVERY_CLAIM_PATTERNS[language].test(text),
    );

    expect(deliveryClaims).toEqual([]);
  });

  test('start the accessibility label of GO with its visible label', () => {
    const { go, goTo } = translations.facility;

    expect(goTo.slice(0, go.length)).toBe(go);
  });

  test('fit the SOS message for a stale worst-case fix in three SMS segments', () => {
    const nowMs = Date.parse('2027-01-10T12:00:00Z');

    const message = buildSosMessage(WORST_CASE_FIX, nowMs, translations.sosMessage);

    expect(message.length).toBeLessThanOrEqual(MAX_SOS_MESSAGE_LENGTH);
  });
});
