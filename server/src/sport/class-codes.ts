import { BUILT_IN_SEASONS, builtInIndex } from '@autocross/rules/class-index';
import { foldedWords } from '@autocross/rules/fold';
import { LIMITS } from './limits';
import { printable } from './printable';

const NATIONAL = BUILT_IN_SEASONS.flatMap(season => builtInIndex(season));
const NATIONAL_CODES = new Set(NATIONAL.map(({ classCode }) => classCode));

const keyOf = (name: string): string => foldedWords(name).join(' ');

/** Later seasons come last, so a name that has had two codes gets the newer. */
const CODES_BY_NAME = new Map([
  ...NATIONAL.map(({ name, classCode }) => [keyOf(name), classCode] as const),
  ['electric vehicle', 'EV'],
  ['f125 shifter kart', 'F125'],
  ['heritage classic race tire', 'HCR'],
  ['heritage classic street tire', 'HCS'],
  ...[1, 2, 3, 4].map(level => [`junior kart ${level}`, `FJ${level}`] as const),
  ['junior kart a', 'JA'],
  ['junior kart b', 'JB'],
  ['street modified 2', 'SM2'],
  ['street touring 2', 'STS2'],
  ['street touring 2 tire', 'STS2'],
  ['street touring hatch', 'STH'],
  ['street touring tire', 'STS'],
  ['street touring unlimited', 'STU'],
  ['super modified', 'SM'],
  ['super modified 2', 'SM2'],
  ['super street r', 'SSR'],
  ['xtreme street s', 'XS'],
]);

/** For entries that the timing crew never put in a class. */
export const UNCLASSED = 'UNCLASSED';

/** `cam-c` is CAMC. */
export function bareCode(text: string): string {
  return text.toUpperCase().replace(/[-\s]/g, '');
}

/** "CAM-C" is national as CAMC, and "ASL" as the ladies' class of AS. */
export function isNationalClass(code: string): boolean {
  const plain = bareCode(code);
  return NATIONAL_CODES.has(plain) || NATIONAL_CODES.has(plain.replace(/L$/, ''));
}

/** A printed code as it is stored: "cam-c" is CAMC, "C/SP" CSP. A club's own codes keep their hyphens. */
export function plainClassCode(printed: string): string {
  const code = printable(printed.normalize('NFKC').toUpperCase(), LIMITS.codeLength);
  const own = code.replace(/\.$/, '');
  const bare = bareCode(own.replace(/[/.]/g, ''));
  return isNationalClass(bare) ? bare : own;
}

/** A report's column may cut a name short: "Street Touring Roadste". Only a sure one is completed. */
export function wholeClassName(printed: string): string {
  const key = keyOf(printed);
  const fitting = NATIONAL.filter(({ name }) => {
    const whole = keyOf(name);
    return whole.startsWith(key) && !whole.slice(key.length).includes(' ');
  });
  const isSure = new Set(fitting.map(({ classCode }) => classCode)).size === 1;
  return isSure && key.includes(' ') ? fitting.at(-1)!.name : printed;
}

/**
 * The usual code of a class that a file gives only by name: "A Stock Ladies" is ASL. Other names
 * give their initials, unless those are taken: "Spec Miata" must not get Street Modified's index.
 */
export function classCodeOf(name: string): string {
  const key = keyOf(name);
  const open = key.replace(/ ladies$/, '');
  const ladies = open === key ? '' : 'L';
  const known = CODES_BY_NAME.get(open);
  if (known) return known + ladies;

  const words = open.toUpperCase().split(' ');
  if (words.length === 1) return words.join('') + ladies;
  const initials = words.map(word => (/\d/.test(word) ? word : word.charAt(0))).join('') + ladies;
  return isNationalClass(initials) ? key.toUpperCase() : initials;
}

const UNCOUNTED = /^(to|time ?only|fun( runs?)?|exhibition|x ?fun)( class)?$/;

/** Time-only and fun classes show in a history and count for nothing. */
export function isCountedClass(code: string, name: string | null): boolean {
  return ![code, name ?? ''].some(text => UNCOUNTED.test(keyOf(text)));
}
