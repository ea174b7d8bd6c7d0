import { seasonOf } from '@autocross/rules/event';
import type { Archive, Entry } from '../archive/archive';
import { perArchive } from '../archive/per-archive';
import { activityOf } from './activity';

export interface Tally {
  /** An event counts once, and gives at most one win, however often the driver entered it. */
  events: number;
  classWins: number;
  /** The class wins in which nobody else started. */
  unopposedWins: number;
  trophies: number;
  /** Class wins ÷ events, and 0 with no events. */
  winRate: number;
}

export interface Career extends Tally {
  usualClass: string | null;
  latestCar: string | null;
  firstSeason: number | null;
  lastSeason: number | null;
  /** Over the latest event in which the driver was rated. */
  ratingChange: number | null;
}

export function isClassWin(entry: Entry): boolean {
  return entry.counts && entry.status === 'finished' && entry.position === 1;
}

export function isUnopposedWin(entry: Entry): boolean {
  return isClassWin(entry) && entry.class.fieldSize === 1;
}

/** Counts any set of one driver's entries: a career, a season, a class. */
export function tallyOf(entries: readonly Entry[]): Tally {
  const entered = new Set<number>();
  const won = new Set<number>();
  const wonOpposed = new Set<number>();
  let trophies = 0;
  for (const entry of entries) {
    if (!entry.counts) continue;
    entered.add(entry.event.id);
    if (entry.trophy) trophies++;
    if (!isClassWin(entry)) continue;
    won.add(entry.event.id);
    if (!isUnopposedWin(entry)) wonOpposed.add(entry.event.id);
  }
  return {
    events: entered.size,
    classWins: won.size,
    unopposedWins: won.size - wonOpposed.size,
    trophies,
    winRate: entered.size === 0 ? 0 : won.size / entered.size,
  };
}

const careersIn = perArchive(() => new Map<number, Career>());

export function careerOf(archive: Archive, driverId: number): Career {
  const careers = careersIn(archive);
  let career = careers.get(driverId);
  if (!career) careers.set(driverId, (career = readCareer(archive, driverId)));
  return career;
}

function readCareer(archive: Archive, driverId: number): Career {
  const entries = archive.entriesOf(driverId);
  const counting = entries.filter(entry => entry.counts);
  // Someone seen only at a school or on an entry list still has to be told from a namesake.
  const telling = counting.length > 0 ? counting : entries;
  const [first, last] = [telling[0], telling.at(-1)];
  return {
    ...tallyOf(counting),
    usualClass: activityOf(archive).usualClass(driverId) ?? last?.carClass ?? null,
    latestCar: telling.findLast(entry => entry.car !== '')?.car ?? null,
    firstSeason: first ? seasonOf(first.event.date) : null,
    lastSeason: last ? seasonOf(last.event.date) : null,
    ratingChange: lastRatingChange(counting),
  };
}

function lastRatingChange(entries: readonly Entry[]): number | null {
  const latest = entries.findLast(entry => entry.ratingDelta !== null);
  if (!latest) return null;
  return entries
    .filter(entry => entry.event === latest.event)
    .reduce((sum, entry) => sum + (entry.ratingDelta ?? 0), 0);
}
