import { MAX_INDEX } from '@autocross/rules/pax';
import { totalMs } from '@autocross/rules/run';
import { LIMITS } from '../../../sport/limits';
import type { ParsedClass, ParsedEntry } from '../../../sport/parsed-event';
import { printable } from '../../../sport/printable';
import {
  classCodeOf,
  isCountedClass,
  isNationalClass,
  plainClassCode,
} from '../../../sport/class-codes';
import type { Listing } from './listings';

/** The one class whose index is 1. */
const SCRATCH_CLASS = /^AML?$/;

/** Sorts listings into classes. `P-STS` is the indexed group P, in a car of class STS. */
export function classesOf(listings: readonly Listing[]): ParsedClass[] {
  const texts = new Set(listings.map(({ classText }) => classText));
  const groups = new Set([...texts].flatMap(text => groupOf(text, isNationalClass) ?? []));
  const classes = new Map<string, ParsedClass>();
  for (const { classText, className, entry } of listings) {
    const group = groupOf(classText, (_, prefix) => groups.has(prefix));
    const code = group ?? codeOf(classText);
    const carText = entry.carClass ?? (group && classText.slice(classText.indexOf('-') + 1));
    const carClass = carText ? codeOf(carText) : code;
    const name = (!group && (className || (/\s/.test(classText) && classText))) || null;
    const counted = isCountedClass(code, name);
    const parsed = classes.get(code) ?? { code, name, counted, indexed: false, entries: [] };
    parsed.entries.push({ ...entry, carClass: carClass === code ? null : carClass });
    parsed.indexed ||= carClass !== code && `${carClass}L` !== code;
    classes.set(code, parsed);
  }
  const all = [...classes.values()];
  for (const parsed of all) {
    dropFalseIndexes(parsed);
    parsed.indexed ||= new Set(parsed.entries.flatMap(({ index }) => index ?? [])).size > 1;
  }
  dropOverallPlaces(all);
  return all;
}

/** AXti.me puts `INVALID:` before a class that is not in its list. */
function cleaned(text: string): string {
  return printable(text.replace(/^invalid:(undefined)?/i, ''), LIMITS.codeLength);
}

function groupOf(text: string, fits: (own: string, prefix: string) => boolean): string | null {
  const [, prefix, own] = /^(\w+)-(\S+)$/.exec(cleaned(text).toUpperCase()) ?? [];
  return prefix && own && fits(own, prefix) ? prefix : null;
}

/** From a code ("cam-c"), a name ("A Street") or both ("AS - A Street"). */
function codeOf(text: string): string {
  const [code = ''] = cleaned(text).split(/ [-–] |: /);
  return code.includes(' ') && !isNationalClass(code) ? classCodeOf(code) : plainClassCode(code);
}

/** Software gives a class that it has no index for an index of 1, and a fun class one of 4. */
function dropFalseIndexes({ code, entries }: ParsedClass): void {
  const isFalse = ({ carClass, index, paxMs, timeMs, runs }: ParsedEntry): boolean => {
    if (SCRATCH_CLASS.test(carClass ?? code)) return false;
    const time = timeMs ?? totalMs(runs);
    // Truncation can leave a time at an index of 1 a millisecond short.
    return (index ?? MAX_INDEX) >= MAX_INDEX && (paxMs === null || paxMs >= (time ?? Infinity) - 1);
  };
  if (!entries.every(isFalse)) return;
  for (const entry of entries) [entry.index, entry.paxMs] = [null, null];
}

/** A place column that ranks the whole event says nothing of places in class. */
function dropOverallPlaces(classes: readonly ParsedClass[]): void {
  const placed = classes.filter(({ entries }) => entries.some(({ position }) => position !== null));
  const won = placed.filter(({ entries }) => entries.some(({ position }) => position === 1));
  if (placed.length < 2 || won.length > placed.length / 2) return;
  for (const entry of placed.flatMap(({ entries }) => entries)) entry.position = null;
}
