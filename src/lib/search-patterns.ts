// Every function here takes words from `splitQuery` and builds patterns for text from
// `normalizeText`. Both hold only [a-z0-9], so nothing needs escaping.

const PARTICLES = [
  'a ad ai al all alla alle allo agli con e ed in presso',
  'd da dal dall dalla de dei del dell della delle dello degli di',
  'i il l la le lo li nei nel nell nella nelle su sui sul sull sulla sulle sullo',
  'am an der im ob',
].flatMap((group) => group.split(' '));

const SAINT_ABBREVIATIONS = ['s', 'ss', 'st', 'sta', 'sto'];
const SAINT_WORDS = 'san sant santa santo santi santissima santissimo saint sankt'.split(' ');

const ANY_PARTICLES = `(?:(?:${PARTICLES.join('|')}) )*`;
/** Between typed words only: repeated between letters, it makes patterns slow to compile. */
const WORD_GAP = `(?: ${ANY_PARTICLES})?`;
const ANY_SAINT_WORD = `(?:${SAINT_WORDS.join('|')}|(?:${SAINT_ABBREVIATIONS.join('|')})\\b)`;

/** Spaces, apostrophes and hyphens may be left out: `laquila`, `sangimignano`. */
function createLettersSource(word: string): string {
  return word.split('').join(' ?');
}

/** The last word may be unfinished, so it is never an abbreviation or a particle. */
function createPhraseSource(words: string[]): string {
  const wordSources = words.map((word, index) => {
    if (index === words.length - 1) return createLettersSource(word);
    if (SAINT_ABBREVIATIONS.includes(word)) return `${ANY_SAINT_WORD}${WORD_GAP}`;

    const source = `${createLettersSource(word)}${WORD_GAP}`;
    return index > 0 && PARTICLES.includes(word) ? `(?:${source})?` : source;
  });
  return `^${ANY_PARTICLES}${wordSources.join('')}`;
}

/** Matches a name that `words` spell in full: `s benedetto tronto`, `laquila`. */
export function createFullNamePattern(words: string[]): RegExp {
  return new RegExp(`${createPhraseSource(words)}$`);
}

/** Matches a name that starts with `words`: `s benedetto tr`. */
export function createNameStartPattern(words: string[]): RegExp {
  return new RegExp(createPhraseSource(words));
}

function createWordSources(words: string[]): string[] {
  const significantWords = words.filter((word) => !PARTICLES.includes(word));
  return (significantWords.length > 0 ? significantWords : words).map((word, index, allWords) => {
    const isSaintWord = SAINT_ABBREVIATIONS.includes(word) || SAINT_WORDS.includes(word);
    const isFinished = index < allWords.length - 1;
    return `\\b${isSaintWord && isFinished ? ANY_SAINT_WORD : createLettersSource(word)}`;
  });
}

/** Matches a name with a word that starts with each of `words`, in order: `s giov rot`. */
export function createOrderedWordsPattern(words: string[]): RegExp {
  return new RegExp(createWordSources(words).join('.*'));
}

/** One pattern for each word except particles, matching the start of any word of a name. */
export function createWordStartPatterns(words: string[]): RegExp[] {
  return createWordSources(words).map((source) => new RegExp(source));
}

/** Like `createWordStartPatterns`, but each match must also end at the end of a word. */
export function createWholeWordPatterns(words: string[]): RegExp[] {
  return createWordSources(words).map((source) => new RegExp(`${source}\\b`));
}
