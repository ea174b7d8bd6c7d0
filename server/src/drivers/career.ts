import { seasonOf } from '@autocross/rules/event';
import { LRUCache } from 'lru-cache';
import type { Archive, Entry } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';
import { perArchive } from '../archive/per-archive';
import { activityOf } from './activity';
import type { Tally } from './tally';

export { isClassWin, isUnopposedWin, type Tally, tallyOf } from './tally';

export interface Career extends Tally {
  usualClass: string | null;
  latestCar: string | null;
  firstSeason: number | null;
  lastSeason: number | null;
  /** Over the latest event in which the driver was rated. */
  ratingChange: number | null;
}

const MOST_KEPT = 20_000;

/** Searches and rankings show the same few thousand drivers again and again. */
const careersIn = perArchive(
  archive => new LRUCache<number, Career>({ max: MOST_KEPT, memoMethod: id => sumUp(archive, id) }),
);

export function careerOf(archive: Archive, driverId: number): Readonly<Career> {
  return careersIn(archive).memo(driverId);
}

function sumUp(archive: Archive, driverId: number): Career {
  const activity = activityOf(archive);
  const { events, classWins, unopposedWins, trophies, winRate } = activity.tally(driverId);
  // Someone seen only at a school or on an entry list still has to be told from a namesake.
  const others = events === 0 ? archive.entriesOf(driverId) : [];
  const first = activity.firstEvent(driverId) ?? others[0]?.event;
  const last = activity.latestEvent(driverId, 1) ?? others.at(-1)?.event;
  return {
    events,
    classWins,
    unopposedWins,
    trophies,
    winRate,
    usualClass: activity.usualClass(driverId) ?? others.at(-1)?.carClass ?? null,
    latestCar: activity.latestCar(driverId) ?? others.findLast(entry => entry.car)?.car ?? null,
    firstSeason: first ? seasonOf(first.date) : null,
    lastSeason: last ? seasonOf(last.date) : null,
    ratingChange: lastRatingChange(archive, driverId),
  };
}

/** The whole career is read only for a driver who was rated in none of the last three events. */
function lastRatingChange(archive: Archive, driverId: number): number | null {
  for (const nth of [1, 2, 3]) {
    const event = activityOf(archive).latestEvent(driverId, nth);
    if (!event) return null;
    const change = lastChangeIn(entriesAt(archive, event, driverId));
    if (change !== null) return change;
  }
  return lastChangeIn(archive.entriesOf(driverId));
}

function entriesAt(archive: Archive, event: ArchivedEvent, driverId: number): Entry[] {
  const entries = [];
  for (let row = -1; (row = event.driverIds.indexOf(driverId, row + 1)) >= 0;) {
    entries.push(archive.entry(event, row));
  }
  return entries;
}

function lastChangeIn(entries: readonly Entry[]): number | null {
  const latest = entries.findLast(entry => entry.ratingDelta !== null);
  if (!latest) return null;
  return entries
    .filter(entry => entry.event === latest.event)
    .reduce((sum, entry) => sum + (entry.ratingDelta ?? 0), 0);
}
