import { placesOf } from '@autocross/rules/places';
import type { Entry } from '../archive/archive';
import type { EventClass } from '../sport/event';
import { perArchive } from '../archive/per-archive';
import { type Contest, contestClasses } from './contest';
import type { Pool } from './pool';

export interface Standing {
  userId: number;
  rank: number;
  points: number;
  name: string | null;
}

export interface Standings {
  /** By class code. */
  leaders: Map<string, Entry[]>;
  /** By user, best first. */
  players: Map<number, Standing>;
}

/** Whoever is first, with anyone on the same time. */
function leadersOf({ archive, event }: Contest, eventClass: EventClass): Entry[] {
  const finishers = archive
    .entriesIn(event, eventClass)
    .filter(({ status, position }) => status === 'finished' && position);
  const [first] = finishers;
  return finishers.filter(
    ({ position, classMs }) =>
      position === first?.position || (classMs && classMs === first?.classMs),
  );
}

function score(contest: Contest, pool: Pool): Standings {
  const { archive, event } = contest;
  const leaders = new Map(
    contestClasses(event).map(eventClass => [eventClass.code, leadersOf(contest, eventClass)]),
  );
  const points = new Map<number, number>();
  for (const [classCode, made] of pool.picks) {
    const leading = new Set(
      leaders.get(classCode)?.map(({ driverId }) => archive.driver(driverId)),
    );
    made.forEach((driverId, userId) => {
      if (leading.has(archive.driver(driverId))) points.set(userId, (points.get(userId) ?? 0) + 1);
    });
  }
  const table = [...pool.claims]
    .map(([userId, claim]) => ({
      userId,
      points: points.get(userId) ?? 0,
      name: archive.driver(claim ?? 0)?.name ?? null,
    }))
    .sort(
      (a, b) => b.points - a.points || Number(!a.name) - Number(!b.name) || a.userId - b.userId,
    );
  const ranks = placesOf(table.map(player => player.points));
  return {
    leaders,
    players: new Map(
      table.map((player, index) => [player.userId, { ...player, rank: ranks[index]! }]),
    ),
  };
}

const scored = perArchive(() => new WeakMap<Pool, Standings>());

/** Worked out once for each import, however many poll. */
export function standingsOf(contest: Contest, pool: Pool): Standings {
  const standings = scored(contest.archive).get(pool) ?? score(contest, pool);
  scored(contest.archive).set(pool, standings);
  return standings;
}
