import type { Archive } from '../archive/archive';
import { chanceAhead } from '../pace/chance';
import * as paced from '../pace/event-paces';
import { NATIONAL } from '../pace/knowledge';
import type { EventClass } from '../sport/event';

export const PAIRINGS = [
  'club-across-classes',
  'club-same-class',
  'national-across-classes',
  'national-same-class',
  'first-national',
] as const;

/** The favourite's chance runs from 50% to 100%. */
export const TENTHS = [5, 6, 7, 8, 9] as const;

/** How the pairs of one event's established drivers came out on PAX time. */
export interface PaxPairs {
  /** In the order of `PAIRINGS`: how many pairs, and how many each measure got right. */
  pairings: { pairs: number; rating: number; pace: number }[];
  /** In the order of `TENTHS`: how many pairs, and their favourites' summed chances and wins. */
  tenths: { pairs: number; chances: number; wins: number }[];
}

interface Tested {
  paxMs: number;
  class: EventClass;
  /** These four are from before the event. */
  rating: number;
  expected: number;
  pace: number;
  variance: number;
  isFirstNational: boolean;
}

/** Quickest on PAX first. */
function establishedAt(archive: Archive, { event, rows, marks }: paced.EventPaces): Tested[] {
  const figure = (row: number, field: number): number => rows[row * paced.ROW_WIDTH + field]!;
  return [...marks.keys()]
    .filter(row => marks[row]! & paced.ESTABLISHED)
    .map(row => {
      const entry = archive.entry(event, row);
      return {
        paxMs: entry.paxMs!,
        class: entry.class,
        rating: entry.ratingBefore,
        expected: figure(row, paced.EXPECTED),
        pace: figure(row, paced.PACE_BEFORE),
        variance: figure(row, paced.VARIANCE_BEFORE),
        isFirstNational: (marks[row]! & paced.FIRST_NATIONAL) !== 0,
      };
    })
    .sort((a, b) => a.paxMs - b.paxMs);
}

function countPairs(archive: Archive, paces: paced.EventPaces): PaxPairs {
  const pairings = PAIRINGS.map(() => ({ pairs: 0, rating: 0, pace: 0 }));
  const tenths = TENTHS.map(() => ({ pairs: 0, chances: 0, wins: 0 }));
  const [across, same] = paces.club === NATIONAL ? pairings.slice(2) : pairings;
  const firstNational = pairings.at(-1)!;
  const field = establishedAt(archive, paces);

  field.forEach((ahead, place) => {
    for (let next = place + 1; next < field.length; next++) {
      const behind = field[next]!;
      if (ahead.paxMs === behind.paxMs) continue;
      const byRating = Number(ahead.rating > behind.rating);
      const byPace = Number(ahead.expected < behind.expected);
      count((ahead.class === behind.class ? same : across)!, byRating, byPace);
      if (ahead.isFirstNational || behind.isFirstNational) count(firstNational, byRating, byPace);

      const lead = behind.pace - ahead.pace;
      const chance = chanceAhead(Math.abs(lead), ahead.variance + behind.variance);
      const tenth = tenths[Math.min(9, Math.floor(chance * 10)) - TENTHS[0]]!;
      tenth.pairs++;
      tenth.chances += chance;
      tenth.wins += Number(lead > 0);
    }
  });
  return { pairings, tenths };
}

function count(pairing: PaxPairs['pairings'][number], byRating: number, byPace: number): void {
  pairing.pairs++;
  pairing.rating += byRating;
  pairing.pace += byPace;
}

// An event's paces are replaced when it or any earlier event changes, so this cannot go stale.
const counted = new WeakMap<paced.EventPaces, PaxPairs>();

export function paxPairsAt(archive: Archive, paces: paced.EventPaces): PaxPairs {
  if (!counted.has(paces)) counted.set(paces, countPairs(archive, paces));
  return counted.get(paces)!;
}
