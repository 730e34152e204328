import { createLazyGetter } from './lazy-value';
import {
  createFullNamePattern,
  createNameStartPattern,
  createOrderedWordsPattern,
} from './search-patterns';
import { NO_MATCH, selectBestRanked } from './search-ranking';
import { splitQuery } from './search-text';
import { getTown, getTownTable, type Town } from './towns';

export type TownSearchIndex = {
  /** Towns with a word that starts with the letter in any spelling, largest first. */
  townIndexesByInitial: Record<string, number[]>;
  /**
   * Normalised Italian name, official second name and aliases. A town is absent when its only
   * spelling is its name in lower case.
   */
  spellingsByTownIndex: Record<number, string[]>;
};

const MAX_RESULT_COUNT = 50;
const PROVINCE_CODE_LENGTH = 2;

const RANK = { verbatim: 0, fullName: 1, nameStart: 2, someWords: 3, none: NO_MATCH };

type SpellingRanker = (spelling: string, province: string) => number;

const getSearchIndex = createLazyGetter((): TownSearchIndex =>
  require('../../assets/data/town-search-index.json'),
);

function createNameRanker(words: string[]): (spelling: string) => number {
  const fullNamePattern = createFullNamePattern(words);
  const nameStartPattern = createNameStartPattern(words);
  const orderedWordsPattern = createOrderedWordsPattern(words);

  return (spelling) => {
    if (nameStartPattern.test(spelling)) {
      return fullNamePattern.test(spelling) ? RANK.fullName : RANK.nameStart;
    }
    return orderedWordsPattern.test(spelling) ? RANK.someWords : RANK.none;
  };
}

/** A short last word is read both ways: as the name's next word and as a province code. */
function createSpellingRanker(words: string[]): SpellingRanker {
  const rankName = createNameRanker(words);
  const provincePrefix = words.at(-1)?.toUpperCase() ?? '';
  if (words.length < 2 || provincePrefix.length > PROVINCE_CODE_LENGTH) return rankName;

  const rankNameBeforeProvince = createNameRanker(words.slice(0, -1));
  return (spelling, province) => {
    const rank = rankName(spelling);
    if (!province.startsWith(provincePrefix)) return rank;

    const rankWithProvince = rankNameBeforeProvince(spelling);
    // `san pa` more likely starts San Paolo than asks for every San… in the province of Palermo.
    const isPartialName = rankWithProvince === RANK.nameStart;
    return Math.min(rank, isPartialName ? RANK.someWords : rankWithProvince);
  };
}

/** Towns that match `query`: full names, then name starts, then some words; larger towns first. */
export function searchTowns(query: string): Town[] {
  const words = splitQuery(query);
  const initial = words[0]?.charAt(0);
  if (!initial) return [];

  const { townIndexesByInitial, spellingsByTownIndex } = getSearchIndex();
  const { names, provinces } = getTownTable();
  const verbatimName = query.trim().toLowerCase();
  const rankSpelling = createSpellingRanker(words);
  const rankTown = (townIndex: number): number => {
    const lowerCaseName = names[townIndex]?.toLowerCase() ?? '';
    if (lowerCaseName === verbatimName) return RANK.verbatim;

    const province = provinces[townIndex] ?? '';
    const spellings = spellingsByTownIndex[townIndex];
    if (!spellings) return rankSpelling(lowerCaseName, province);
    return Math.min(...spellings.map((spelling) => rankSpelling(spelling, province)));
  };

  const candidates = townIndexesByInitial[initial] ?? [];
  return selectBestRanked(candidates, rankTown, MAX_RESULT_COUNT).map(getTown);
}
