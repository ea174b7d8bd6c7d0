import { foldedWords } from '../fold';
import { COST } from './costs';

export const MIN_QUERY_LENGTH = 2;
/** Anything after this many characters is ignored. */
export const MAX_QUERY_LENGTH = 100;
const MOST_WORDS = 8;
const MOST_READINGS = 24;
/** "johndelacruz" is four words. */
const MOST_PIECES = 4;
const INITIAL_OR_SUFFIX = /^(.|jr|sr|ii|iii|iv)$/;
const TITLE = /^(dr|doctor|mr|mrs|ms|miss|prof|professor|rev|sir|capt|sgt|lt)$/;

/** The folded words to search for: none if there are too few letters, and only the first eight. */
export function queryWords(query: string): string[] {
  const words = foldedWords(query.trim().slice(0, MAX_QUERY_LENGTH)).slice(0, MOST_WORDS);
  return words.join('').length < MIN_QUERY_LENGTH ? [] : words;
}

/** One way to divide a query into words. */
export interface Reading {
  words: string[];
  cost: number;
  /** Set where a word was left out, which might have been the very detail that was meant. */
  namesOnly?: boolean;
}

export interface Known {
  isWord(letters: string): boolean;
  /** True if the letters could be the last piece of a word that is really several. */
  canEnd(letters: string): boolean;
}

/** The query as typed, then with spaces moved: "o dell" as odell, "patlee" as pat lee. */
export function readingsOf(query: string[], known: Known): Reading[] {
  const hasTitle = query.length > 1 && TITLE.test(query[0]!);
  const typed = hasTitle && query.length > 2 ? query.slice(1) : query;
  const readings = new Map<string, Reading>([[typed.join(' '), { words: typed, cost: 0 }]]);
  const add = (words: string[], cost: number): void => {
    const key = words.join(' ');
    const fits = readings.size < MOST_READINGS && words.length <= MOST_WORDS;
    if (fits && !readings.has(key)) readings.set(key, { words, cost });
  };

  if (hasTitle && typed === query) add(query.slice(1), COST.title);
  const plain = typed.filter(word => !INITIAL_OR_SUFFIX.test(word));
  if (plain.length >= 2) add(plain, COST.dropped);

  for (let span = 1; span < MOST_PIECES; span++) {
    for (let at = 0; at + span <= typed.length; at++) {
      const letters = typed.slice(at, at + span).join('');
      const divisions = [[letters], ...(span < 3 ? divide(letters, known, MOST_PIECES) : [])];
      for (const pieces of divisions) {
        add([...typed.slice(0, at), ...pieces, ...typed.slice(at + span)], COST.respaced);
      }
    }
  }
  return [...readings.values(), ...withoutAWord(plain)];
}

/** Each way to leave out one word, and the first and the last word alone. */
function withoutAWord(words: string[]): Reading[] {
  if (words.length < 3) return [];
  const last = words.length - 1;
  const readings = words.map((_, left) => ({
    words: words.filter((_word, at) => at !== left),
    cost: left > 0 && left < last ? COST.extraMiddle : COST.extraWord,
  }));
  if (last > 2) readings.push({ words: [words[0]!, words[last]!], cost: COST.extraWord });
  return readings.map(reading => ({ ...reading, namesOnly: true }));
}

/** The ways to cut letters into whole words and a last piece, fewest pieces first. */
function divide(letters: string, known: Known, mostPieces: number): string[][] {
  const divisions: string[][] = [];
  for (let cut = 1; cut < letters.length && mostPieces > 1; cut++) {
    const [first, rest] = [letters.slice(0, cut), letters.slice(cut)];
    if (!known.isWord(first)) continue;
    // Any word at all starts with somebody's initial, so only a whole word may follow one.
    if (cut === 1 ? known.isWord(rest) : known.canEnd(rest)) divisions.push([first, rest]);
    for (const pieces of divide(rest, known, mostPieces - 1)) {
      if (known.isWord(pieces[pieces.length - 1]!)) divisions.push([first, ...pieces]);
    }
  }
  return divisions.sort((a, b) => a.length - b.length);
}
