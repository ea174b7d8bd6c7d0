import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { timeSlicer } from '../give-way';
import type { Database } from '../db/database';
import { picks } from '../db/schema/picks';
import { users } from '../db/schema/users';
import type { Contest } from './contest';
import type { Choice } from './pick-view';

const POOLS_KEPT = 16;
const PLAYERS_PER_PAGE = 500;

/** By class, what each user picked. */
type PicksByClass = Map<string, Map<number, Choice>>;

/** Everybody's picks in one contest. */
export interface Pool {
  picks: PicksByClass;
  /** Each player's claimed driver. A deleted account is missing here, and so scores nothing. */
  claims: Map<number, number | null>;
}

/** A class at a time, so that the embedded database answers others in between. */
async function readPicks(db: Database, contest: Contest): Promise<PicksByClass> {
  const giveWayIfDue = timeSlicer();
  const byClass: PicksByClass = new Map();
  const inContest = eq(picks.contestId, contest.id);
  for (let after = ''; ; await giveWayIfDue()) {
    const next = db
      .select({ code: sql`min(${picks.classCode})` })
      .from(picks)
      .where(and(inContest, gt(picks.classCode, after)));
    const { classCode, driverId, resultNumber } = picks;
    const choices = await db
      .select({ classCode, driverId, resultNumber, by: sql<number[]>`json_agg(${picks.userId})` })
      .from(picks)
      .where(and(inContest, eq(picks.classCode, next)))
      .groupBy(classCode, driverId, resultNumber);
    if (!choices[0]) return byClass;
    after = choices[0].classCode;
    const made = new Map<number, Choice>();
    for (const { by, ...choice } of choices) for (const userId of by) made.set(userId, choice);
    byClass.set(after, made);
  }
}

async function readPool(db: Database, contest: Contest): Promise<Pool> {
  const giveWayIfDue = timeSlicer();
  const pool: Pool = { picks: await keptPicks(db, contest), claims: new Map() };
  const players = new Set<number>();
  for (const made of pool.picks.values()) {
    for (const userId of made.keys()) players.add(userId);
    await giveWayIfDue();
  }
  const ids = [...players];
  for (let start = 0; start < ids.length; start += PLAYERS_PER_PAGE, await giveWayIfDue()) {
    const page = await db
      .select({ id: users.id, driverId: users.driverId })
      .from(users)
      .where(inArray(users.id, ids.slice(start, start + PLAYERS_PER_PAGE)));
    for (const { id, driverId } of page) pool.claims.set(id, driverId);
  }
  return pool;
}

type Read<T> = (db: Database, contest: Contest) => Promise<T>;

/** Reads once for each version of a contest, and keeps only the latest. */
function kept<T>(read: Read<T>, versionOf: (contest: Contest) => string): Read<T> {
  const caches = new WeakMap<Database, LRUCache<number, { version: string; value: Promise<T> }>>();
  return (db, contest) => {
    const cache = caches.get(db) ?? new LRUCache({ max: POOLS_KEPT });
    caches.set(db, cache);
    const version = versionOf(contest);
    const found = cache.get(contest.id);
    if (found?.version === version) return found.value;
    const value = read(db, contest);
    cache.set(contest.id, { version, value });
    value.catch(() => cache.delete(contest.id));
    return value;
  };
}

const keptPicks = kept(readPicks, ({ revision }) => String(revision));

/** A locked contest's picks do not change, so a new claim reads only the players again. */
export const poolOf = kept(readPool, contest => `${contest.revision} ${contest.playersRevision}`);
