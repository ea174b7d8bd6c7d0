import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { pacer } from '../archive/pacer';
import type { Database } from '../db/database';
import { picks } from '../db/schema/picks';
import { users } from '../db/schema/users';
import type { Contest } from './contest';

const POOLS_KEPT = 16;
const PLAYERS_PER_PAGE = 2000;

/** Everybody's picks in one contest. */
export interface Pool {
  /** By class, the driver that each user picked. */
  picks: Map<string, Map<number, number>>;
  /** Each player's claimed driver. */
  claims: Map<number, number | null>;
}

/** A class at a time, so that the embedded database answers others in between. */
async function readPool(db: Database, contestId: number): Promise<Pool> {
  const pace = pacer();
  const pool: Pool = { picks: new Map(), claims: new Map() };
  const inContest = eq(picks.contestId, contestId);
  for (let after = ''; ; await pace()) {
    const next = db
      .select({ code: sql`min(${picks.classCode})` })
      .from(picks)
      .where(and(inContest, gt(picks.classCode, after)));
    const [row] = await db
      .select({
        code: picks.classCode,
        made: sql<[number, number][]>`json_agg(array[${picks.userId}, ${picks.driverId}])`,
      })
      .from(picks)
      .where(and(inContest, eq(picks.classCode, next)))
      .groupBy(picks.classCode);
    if (!row) break;
    pool.picks.set(row.code, new Map(row.made));
    after = row.code;
  }

  const players = new Set<number>();
  for (const made of pool.picks.values()) for (const userId of made.keys()) players.add(userId);
  const ids = [...players];
  for (let start = 0; start < ids.length; start += PLAYERS_PER_PAGE, await pace()) {
    const page = inArray(users.id, ids.slice(start, start + PLAYERS_PER_PAGE));
    for (const { id, driverId } of await db
      .select({ id: users.id, driverId: users.driverId })
      .from(users)
      .where(page)) {
      pool.claims.set(id, driverId);
    }
  }
  return pool;
}

const pools = new WeakMap<Database, LRUCache<string, Pool, number>>();

/** Read once and kept, since a locked contest's picks do not change. */
export function poolOf(db: Database, { id, revision }: Contest): Promise<Pool> {
  const kept =
    pools.get(db) ??
    new LRUCache<string, Pool, number>({
      max: POOLS_KEPT,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => readPool(db, context),
    });
  pools.set(db, kept);
  return kept.forceFetch(`${id} ${revision}`, { context: id });
}
