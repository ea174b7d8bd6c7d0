import { countOne } from '@autocross/rules/collections';
import { winsClass } from '@autocross/rules/finish';
import { placesOf } from '@autocross/rules/places';
import type { Entry } from '../archive/archive';
import { perArchive } from '../archive/per-archive';
import { type Contest, contestClasses } from './contest';
import { pickOf } from './pick-view';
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

function score(contest: Contest, pool: Pool): Standings {
  const { archive, event } = contest;
  const leaders = new Map(
    contestClasses(event).map(eventClass => [
      eventClass.code,
      archive.entriesIn(event, eventClass).filter(winsClass),
    ]),
  );
  const points = new Map<number, number>();
  for (const made of pool.picks.values()) {
    const winning = new Set(
      [...new Set(made.values())].filter(choice => pickOf(contest, choice).state === 'first'),
    );
    made.forEach((choice, userId) => {
      if (winning.has(choice)) countOne(points, userId);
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
