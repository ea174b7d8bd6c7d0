import { BUILT_IN_SEASONS, builtInIndex } from '@autocross/rules/class-index';
import { foldedWords } from '@autocross/rules/fold';

const nationalClasses = BUILT_IN_SEASONS.flatMap(builtInIndex);
const nationalCodes = new Set(nationalClasses.map(({ classCode }) => classCode));

/** The national names, and those that AXWare's own class list gave instead. */
const CODES_BY_NAME = new Map([
  ...nationalClasses.map(
    ({ name, classCode }) => [foldedWords(name).join(' '), classCode] as const,
  ),
  ['street touring tire', 'STS'],
  ['street touring 2', 'STS2'],
  ['street touring 2 tire', 'STS2'],
  ['super modified', 'SM'],
  ['super modified 2', 'SM2'],
  ...[1, 2, 3, 4].map(level => [`junior kart ${level}`, `FJ${level}`] as const),
]);

/** A national class of any season, or its Ladies class. */
export function isNationalCode(code: string): boolean {
  return nationalCodes.has(code) || nationalCodes.has(code.replace(/L$/, ''));
}

/** For a page that gives a class by name only: "C Stock Ladies" is CSL. */
export function codeForName(name: string): string {
  const words = foldedWords(name).map(word => (word === 'ii' ? '2' : word));
  if (words.length > 1 && words.at(-1) === 'ladies') {
    return `${codeForName(words.slice(0, -1).join(' '))}L`;
  }
  const spelled = words.map(word => word.toUpperCase()).find(word => nationalCodes.has(word));
  const initials = words
    .filter(word => word !== 'pax' && word !== 'class')
    .map(word => (/\d/.test(word) ? word : word[0]));
  return CODES_BY_NAME.get(words.join(' ')) ?? spelled ?? initials.join('').toUpperCase();
}
