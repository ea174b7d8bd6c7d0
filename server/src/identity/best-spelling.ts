import { best, compareText, groupBy, sumOf } from '@autocross/rules/collections';
import { foldedWords } from '@autocross/rules/fold';
import { isKnownGiven } from './likeness';
import type { Name } from './name';

const PARTICLES = new Set('da de del della den der di dos du la le ten van von'.split(' '));

const isOneCase = (text: string): boolean =>
  text === text.toLowerCase() || text === text.toUpperCase();

/** "o'dell-mcrae" becomes "O'Dell-McRae". */
function capitalise(word: string): string {
  return word
    .toLowerCase()
    .replace(/(?<=^|[-.("“]|^\p{L}?['’]|(?:^|-)mc)\p{L}/gu, letter => letter.toUpperCase());
}

function recase(word: string, isInner: boolean, nameIsOneCase: boolean): string {
  if (!isOneCase(word)) return word;
  if (/^[^aeiouy]{2}$|^[aeo]j$/i.test(word) && !/^(ng|st|wm)$/i.test(word))
    return word.toUpperCase();
  // In a name that was typed with care, "van" and "AC" are meant.
  const meant = word === word.toLowerCase() ? isInner && PARTICLES.has(word) : word.length <= 2;
  return meant && !nameIsOneCase ? word : capitalise(word);
}

/** A name as it is shown: "SMITH JR, NICK" becomes "Nick Smith Jr." */
export function displayName({ printedWords, suffix }: Name): string {
  const oneCase = isOneCase(printedWords.join(''));
  const words = printedWords.map((word, at) =>
    recase(word.replace(/^[`*]+|[`*]+$/g, ''), at > 0 && at < printedWords.length - 1, oneCase),
  );
  if (suffix) words.push(suffix.endsWith('r') ? `${capitalise(suffix)}.` : suffix.toUpperCase());
  return words.join(' ');
}

/** Typists drop capitals, accents and apostrophes far more often than they add them. */
function care(name: Name): number {
  const text = name.printedWords.join(' ');
  const needsNoMending = displayName(name).startsWith(text);
  const hasAccents = /\p{M}/u.test(text.normalize('NFD'));
  const hasMarks = /\p{L}['’-]\p{L}/u.test(text);
  const hasInnerCapital = /\p{Ll}\p{Lu}\p{Ll}/u.test(text);
  return 8 * +hasAccents + 4 * +needsNoMending + 2 * +hasMarks + +hasInnerCapital;
}

/** `weights` says how much each printed name has been used. */
export function bestSpelling(weights: ReadonlyMap<Name, number>): {
  name: string;
  spellings: string[];
} {
  const uses = [...weights]
    .map(([name, weight]) => ({ name, weight, shown: displayName(name) }))
    .sort((a, b) => compareText(a.shown, b.shown));
  if (uses.length === 1) return { name: uses[0]?.shown ?? '', spellings: [] };

  const commonest = best(groupBy(uses, use => use.name.key).values(), group => {
    const weight = sumOf(group, use => use.weight);
    // A suffix tells a son from his father, and a known given name is seldom the slip.
    const hasSuffix = group.some(({ name }) => name.suffix !== '');
    const isKnown = group.some(({ name }) => isKnownGiven(name.givens[0] ?? ''));
    const hasStrayDigit = group.some(({ name }) => name.strayDigit !== '');
    return hasStrayDigit ? 0 : weight * (hasSuffix ? 8 : 1) * (isKnown ? 2 : 1);
  });
  const finest = (group: typeof uses): string =>
    best(group, use => care(use.name) + use.weight / (use.weight + 1))?.shown ?? '';
  const name = finest(commonest ?? uses);
  const folded = (text: string): string => foldedWords(text).join(' ');
  const others = groupBy(uses, use => folded(use.shown));
  others.delete(folded(name));
  return { name, spellings: [...others.values()].map(finest) };
}
