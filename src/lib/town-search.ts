import {
  createFullNamePattern,
  createNameStartPattern,
  createWordStartPatterns,
  matchesAll,
} from './search-patterns';
import { splitQuery } from './search-text';
import { getTowns, getTownSpellings, type Town } from './towns';

const MAX_RESULT_COUNT = 50;
const PROVINCE_CODE_LENGTH = 2;

/** Lower is better. */
const RANK = { verbatim: 0, fullName: 1, nameStart: 2, anyWords: 3, none: Infinity };

type SpellingRanker = (spelling: string, province: string) => number;

function createNameRanker(words: string[]): (spelling: string) => number {
  const fullNamePattern = createFullNamePattern(words);
  const nameStartPattern = createNameStartPattern(words);
  const wordStartPatterns = createWordStartPatterns(words);

  return (spelling) => {
    if (nameStartPattern.test(spelling)) {
      return fullNamePattern.test(spelling) ? RANK.fullName : RANK.nameStart;
    }
    return matchesAll(spelling, wordStartPatterns) ? RANK.anyWords : RANK.none;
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
    return Math.min(rank, isPartialName ? RANK.anyWords : rankWithProvince);
  };
}

/** Towns that match `query`: full names, then name starts, then any words; larger towns first. */
export function searchTowns(query: string): Town[] {
  const words = splitQuery(query);
  if (words.length === 0) return [];

  const verbatimName = query.trim().toLowerCase();
  const rankSpelling = createSpellingRanker(words);
  const spellingsByName = getTownSpellings();
  const rankTown = ({ name, province }: Town): number => {
    const lowerCaseName = name.toLowerCase();
    if (lowerCaseName === verbatimName) return RANK.verbatim;

    const spellings = spellingsByName[name];
    if (!spellings) return rankSpelling(lowerCaseName, province);
    return Math.min(...spellings.map((spelling) => rankSpelling(spelling, province)));
  };

  // `getTowns` is ordered by population, so grouping by rank needs no sort.
  const townsByRank: Town[][] = [];
  for (const town of getTowns()) {
    const rank = rankTown(town);
    if (rank !== RANK.none) (townsByRank[rank] ??= []).push(town);
  }
  return townsByRank.flat().slice(0, MAX_RESULT_COUNT);
}
