import { seasonOf } from '@autocross/rules/event';
import type { Tally } from '@autocross/rules/tally';
import { LRUCache } from 'lru-cache';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';
import { perArchive } from '../archive/per-archive';
import { activityOf } from './activity';
import { entriesAt, type RatingMove, ratingMoveOver } from './rating-move';

export interface Career extends Tally {
  usualClass: string | null;
  latestCar: string | null;
  firstSeason: number | null;
  lastSeason: number | null;
  /** Over the latest event in which the driver was rated. */
  ratingChange: number | null;
  shownChange: number | null;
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
  const { events, classWins, trophies, winRate } = activity.tally(driverId);
  // Someone seen only at a school or on an entry list still has to be told from a namesake.
  const others = events === 0 ? archive.entriesOf(driverId) : [];
  const first = activity.firstEvent(driverId) ?? others[0]?.event;
  const last = activity.latestEvent(driverId, 1) ?? others.at(-1)?.event;
  const move = lastRatingMove(archive, driverId);
  return {
    events,
    classWins,
    trophies,
    winRate,
    usualClass: activity.usualClass(driverId) ?? others.at(-1)?.carClass ?? null,
    latestCar: activity.latestCar(driverId) ?? others.findLast(entry => entry.car)?.car ?? null,
    firstSeason: first ? seasonOf(first.date) : null,
    lastSeason: last ? seasonOf(last.date) : null,
    ratingChange: move ? move.after - move.before : null,
    shownChange: move?.shownChange ?? null,
  };
}

/** The whole career is read only for a driver who was rated in none of the last three events. */
function lastRatingMove(archive: Archive, driverId: number): RatingMove | null {
  const moveAt = (event: ArchivedEvent): RatingMove | null =>
    ratingMoveOver(entriesAt(archive, event, driverId));
  for (const nth of [1, 2, 3]) {
    const event = activityOf(archive).latestEvent(driverId, nth);
    if (!event) return null;
    const move = moveAt(event);
    if (move) return move;
  }
  const latest = archive.entriesOf(driverId).findLast(entry => entry.ratingDelta !== null);
  return latest ? moveAt(latest.event) : null;
}
