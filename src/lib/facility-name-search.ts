import { FACILITIES, type Facility } from './catalog';
import { createLazyGetter } from './lazy-value';
import {
  createFullNamePattern,
  createWholeWordPatterns,
  createWordStartPatterns,
} from './search-patterns';
import { NO_MATCH, selectBestRanked } from './search-ranking';
import { splitQuery } from './search-text';

/**
 * `searchText` is the normalised name, each spelling of the city, and the province code, joined
 * by commas. Shorter names come first in the index: the same words match a larger part of them.
 */
export type FacilitySearchEntry = { facilityIndex: number; searchText: string };

const MAX_RESULT_COUNT = 30;

const RANK = {
  locality: 0,
  wholeWordsInName: 1,
  wholeWords: 2,
  wordStartsInName: 3,
  wordStarts: 4,
  none: NO_MATCH,
};

/** People type these before any hospital's name: `ospedale gemelli` is a "Policlinico". */
const GENERIC_WORDS = [
  'ospedale',
  'civile',
  'pronto',
  'soccorso',
  'hospital',
  'emergency',
  'room',
  'krankenhaus',
  'notaufnahme',
];

const getSearchIndex = createLazyGetter((): FacilitySearchEntry[] =>
  require('../../assets/data/facility-search-index.json'),
);

function matchesAll(text: string, patterns: RegExp[]): boolean {
  return patterns.every((pattern) => pattern.test(text));
}

function createEntryRanker(words: string[]): (entry: FacilitySearchEntry) => number {
  const fullNamePattern = createFullNamePattern(words);
  const wholeWordPatterns = createWholeWordPatterns(words);
  const wordStartPatterns = createWordStartPatterns(words);

  return ({ searchText }) => {
    if (!matchesAll(searchText, wordStartPatterns)) return RANK.none;

    const [nameText = '', ...localityTexts] = searchText.split(',');
    if (localityTexts.some((localityText) => fullNamePattern.test(localityText)))
      return RANK.locality;
    if (matchesAll(nameText, wholeWordPatterns)) return RANK.wholeWordsInName;
    if (matchesAll(searchText, wholeWordPatterns)) return RANK.wholeWords;
    return matchesAll(nameText, wordStartPatterns) ? RANK.wordStartsInName : RANK.wordStarts;
  };
}

/** Facilities whose name, city or province code has every word of `query`, in any order. */
export function searchFacilities(query: string, index?: FacilitySearchEntry[]): Facility[] {
  const typedWords = splitQuery(query);
  if (typedWords.length === 0) return [];

  const specificWords = typedWords.filter((word) => !GENERIC_WORDS.includes(word));
  const rankEntry = createEntryRanker(specificWords.length > 0 ? specificWords : typedWords);
  const entries = selectBestRanked(index ?? getSearchIndex(), rankEntry, MAX_RESULT_COUNT);
  return entries.flatMap(({ facilityIndex }) => FACILITIES[facilityIndex] ?? []);
}
