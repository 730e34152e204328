import { FACILITIES, type Facility } from './catalog';
import { createLazyGetter } from './lazy-value';
import { createWholeWordPatterns, createWordStartPatterns, matchesAll } from './search-patterns';
import { normalizeText, splitQuery } from './search-text';
import { getTownSpellings } from './towns';

type IndexEntry = { facility: Facility; nameText: string; fullText: string };

const MAX_RESULT_COUNT = 30;

/** People type these before any hospital's name: `ospedale gemelli` is a "Policlinico". */
const GENERIC_WORDS = [
  'ospedale',
  'pronto',
  'soccorso',
  'hospital',
  'emergency',
  'room',
  'krankenhaus',
  'notaufnahme',
];

/** Shorter names come first: the same words match a larger part of them. */
export function createFacilityIndex(facilities: readonly Facility[]): IndexEntry[] {
  const spellingsByName = getTownSpellings();
  return facilities
    .map((facility) => {
      const nameText = normalizeText(facility.name);
      const citySpellings = spellingsByName[facility.city] ?? [normalizeText(facility.city)];
      const fullText = [nameText, ...citySpellings, facility.province.toLowerCase()].join(',');
      return { facility, nameText, fullText };
    })
    .sort((first, second) => first.nameText.length - second.nameText.length);
}

const getCatalogIndex = createLazyGetter(() => createFacilityIndex(FACILITIES));

/**
 * Facilities whose name, city or province code has every word of `query`, in any order. Whole
 * words rank above word starts, then matches in the name alone above those that need the city.
 */
export function searchFacilities(query: string, index?: IndexEntry[]): Facility[] {
  const typedWords = splitQuery(query);
  if (typedWords.length === 0) return [];

  const specificWords = typedWords.filter((word) => !GENERIC_WORDS.includes(word));
  const words = specificWords.length > 0 ? specificWords : typedWords;
  const wordStartPatterns = createWordStartPatterns(words);
  const wholeWordPatterns = createWholeWordPatterns(words);
  const rankEntry = ({ nameText, fullText }: IndexEntry): number => {
    if (matchesAll(nameText, wholeWordPatterns)) return 0;
    if (matchesAll(fullText, wholeWordPatterns)) return 1;
    return matchesAll(nameText, wordStartPatterns) ? 2 : 3;
  };

  return (index ?? getCatalogIndex())
    .filter((entry) => matchesAll(entry.fullText, wordStartPatterns))
    .map((entry) => ({ facility: entry.facility, rank: rankEntry(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ facility }) => facility);
}
