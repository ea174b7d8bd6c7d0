import { MAX_INDEX } from '@autocross/rules/pax';
import { totalMs } from '@autocross/rules/run';
import { isCountedClass } from '../../../sport/class-codes';
import type { ParsedClass, ParsedEntry } from '../../../sport/parsed-event';
import type { Interview } from '../../../sport/question';
import { codeOf, nameOf } from './class-text';
import { placementsOf } from './groups';
import type { Listing } from './listings';

/** The one class whose index is 1. */
const SCRATCH_CLASS = /^AML?$/;

/** Sorts listings into classes. `P-STS` is the indexed group P, in a car of class STS. */
export function classesOf(listings: readonly Listing[], interview: Interview): ParsedClass[] {
  const classes = new Map<string, ParsedClass>();
  for (const [listing, { classText, carText }] of placementsOf(listings, interview)) {
    const code = codeOf(classText);
    const carClass = carText ? codeOf(carText) : code;
    const name = (classText === listing.classText && listing.className) || nameOf(classText);
    const counted = isCountedClass(code, name);
    const parsed = classes.get(code) ?? { code, name, counted, indexed: false, entries: [] };
    const { entry } = listing;
    parsed.entries.push({
      ...entry,
      carClass: carClass === code ? null : carClass,
      position: code === 'TO' ? null : entry.position,
    });
    parsed.indexed ||= counted && carClass !== code && `${carClass}L` !== code;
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

/** Software gives a class that it has no index for an index of 1, and a fun class one of 4. */
function dropFalseIndexes({ code, entries }: ParsedClass): void {
  const isFalse = ({ carClass, index, paxMs, timeMs, runs }: ParsedEntry): boolean => {
    if (SCRATCH_CLASS.test(carClass ?? code)) return false;
    const time = timeMs ?? totalMs(runs);
    // Truncation can leave a time at an index of 1 a millisecond short.
    const isUnchanged = (ms: number | null): boolean => Math.abs((ms ?? 0) - paxMs!) <= 1;
    // AXWare's PAX time sometimes leaves the cones out.
    const hasNoIndex = paxMs === null || [time, ...runs.map(run => run.rawMs)].some(isUnchanged);
    return index === null ? hasNoIndex : index >= MAX_INDEX;
  };
  if (!entries.every(isFalse)) return;
  for (const entry of entries) [entry.index, entry.paxMs] = [null, null];
}

/** A place column that ranks the whole event says nothing of places in class. */
function dropOverallPlaces(classes: readonly ParsedClass[]): void {
  const placed = classes.filter(({ entries }) => entries.some(({ position }) => position !== null));
  const winners = placed.flatMap(({ entries }) => entries.filter(({ position }) => position === 1));
  const winningTimes = new Set(winners.map(({ timeMs, runs }) => timeMs ?? totalMs(runs)));
  if (placed.length < 2 || winningTimes.size > 1 || winners.length >= placed.length) return;
  for (const entry of placed.flatMap(({ entries }) => entries)) entry.position = null;
}
