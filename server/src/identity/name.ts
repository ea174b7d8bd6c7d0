import { foldedWords } from '@autocross/rules/fold';

/** A printed name taken apart. Everything but `printedWords` is folded. */
export interface Name {
  /** The same for spellings that differ only in case, accents, punctuation, spacing or order. */
  key: string;
  /** What the driver may be called: the first word, a quoted nickname, the word after an initial. */
  givens: string[];
  middles: string[];
  /** The last word and, where there are several, all of them run together: dyke, vandyke. */
  surnames: string[];
  /** jr, sr, ii, iii, iv or empty. */
  suffix: string;
  /** A lone digit that was typed into the name, as in Pat2 Lee. Only `key` holds it too. */
  strayDigit: string;
  /** Given name first, without the title and the suffix. */
  printedWords: string[];
}

const SUFFIXES = new Map([
  ...['jr', 'sr', 'ii', 'iii', 'iv'].map(suffix => [suffix, suffix] as const),
  ['jnr', 'jr'],
  ['snr', 'sr'],
  ['2nd', 'ii'],
  ['3rd', 'iii'],
  ['4th', 'iv'],
]);
const TITLE = /^(dr|mr|mrs|ms)\.?$/i;
/** Timing crews mark a second entry "Pat Lee (2)". */
const ENTRY_NUMBER = /\(\s*\d+\s*\)/g;
const ASIDE = /["“”][^"“”]*["“”]|\([^()]*\)|(?<=\s)['‘][^'’\s]+['’](?=\s|$)/g;
/** Letters that begin a surname, as in O Dell, and so are not initials. */
const SURNAME_LETTERS = new Set(['o', 'd', 'l']);

const suffixIn = (word: string): string | undefined => SUFFIXES.get(foldedWords(word).join(''));
const hasLetters = (word: string): boolean => /[\p{L}\p{N}]/u.test(word);

/** "Lee, Jr., Pat", "Lee Jr., Pat" and "Pat Lee, Jr." all give Pat, Lee and jr. */
function inSpokenOrder(printed: string): { words: string[]; suffix: string } {
  let suffix = '';
  const [beforeComma = [], ...afterComma] = printed
    .replace(ENTRY_NUMBER, ' ')
    .replace(/\s+-\s+/g, '-')
    .split(',')
    .map(part => part.split(/\s+/).filter(hasLetters));
  const all = [...afterComma.flat(), ...beforeComma];
  const words = all.filter(word => {
    // In "JR Lee" the letters are a given name, since nothing else could be.
    const found = all.length > 2 ? suffixIn(word) : undefined;
    suffix = found ?? suffix;
    return !found;
  });
  if (words.length === 0) return { words: all, suffix: '' };
  return { words: words.length > 2 && TITLE.test(words[0] ?? '') ? words.slice(1) : words, suffix };
}

/** Spacing is dropped, but a middle initial is marked: Paul A Lee is not Paula Lee. */
function keyOf(words: string[], suffix: string): string {
  const marked = words.map((word, at) =>
    word.length === 1 && (words[at - 1]?.length ?? 0) > 2 && !SURNAME_LETTERS.has(word)
      ? word.toUpperCase()
      : word,
  );
  return marked.join('') + (suffix && ` ${suffix}`);
}

/** "J. R. Lee" goes by jr, and "J. Scott Lee" by j or scott. */
function givensOf(forenames: string[]): { givens: string[]; middles: string[] } {
  const [first, second] = forenames;
  if (first === undefined) return { givens: [], middles: [] };
  if (first.length > 1 || second === undefined) {
    return { givens: [first], middles: forenames.slice(1) };
  }
  return {
    givens: second.length === 1 ? [first + second] : [second, first],
    middles: forenames.slice(2),
  };
}

/** "Driver 2" keeps its number, since too little would be left. */
function withoutStrayDigit(words: string[]): { plain: string[]; strayDigit: string } {
  const [strayDigit = '', ...more] = words.join('').match(/\d/g) ?? [];
  const plain = strayDigit
    ? words.map(word => word.replace(strayDigit, '')).filter(Boolean)
    : words;
  return more.length > 0 || plain.length < 2
    ? { plain: words, strayDigit: '' }
    : { plain, strayDigit };
}

/** "Tom R" or "Tom": too many people could have been printed so. */
export function isPartial({ givens, surnames }: Name): boolean {
  return (
    /^[a-z]$/.test(surnames[0] ?? '') || (givens.length === 0 && /^[a-z]+$/.test(surnames[0] ?? ''))
  );
}

export function parseName(printed: string): Name {
  const { words: printedWords, suffix } = inSpokenOrder(printed);
  const spoken = printedWords.join(' ');
  const withoutAsides = foldedWords(spoken.replace(ASIDE, ' '));
  const hasAside = withoutAsides.length > 1 && spoken.search(ASIDE) >= 0;
  const words = withoutAsides.length > 1 ? withoutAsides : foldedWords(spoken);
  const { plain, strayDigit } = withoutStrayDigit(words);
  const { givens, middles } = givensOf(plain.slice(0, -1));
  const last = plain.at(-1) ?? '';
  const surnames = middles.length > 0 ? [last, middles.join('') + last] : [last];
  const nicknames = hasAside
    ? (spoken.match(ASIDE) ?? []).map(aside => foldedWords(aside).join(''))
    : [];
  return {
    // A name with no letters at all, such as "???", is still some entrant's.
    key: keyOf(words, suffix) || printed,
    givens: [...givens, ...nicknames.filter(Boolean)],
    middles,
    surnames,
    suffix,
    strayDigit,
    printedWords: printedWords.length > 0 ? printedWords : [printed],
  };
}

/** Empty text is unknown, and differs from nothing. */
export function differ(a: string, b: string): boolean {
  return a !== '' && b !== '' && a !== b;
}
