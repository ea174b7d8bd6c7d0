import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { CASING, type Database, type Lock } from './database';

/** Lends a client for one query or one transaction. */
export type Lender = <T>(use: (client: pg.PoolClient) => Promise<T>) => Promise<T>;

export function databaseOn(lend: Lender): Database {
  const query = (config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> =>
    lend(client => client.query(config, values));
  const db = drizzle({ client: { query } as pg.Pool, casing: CASING });
  db.transaction = (work, config) =>
    lend(client => drizzle(client, { casing: CASING }).transaction(work, config));
  return db as unknown as Database;
}

export async function withAdvisoryLock<T>(
  client: pg.Client,
  name: string,
  work: () => Promise<T>,
): Promise<T> {
  await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [name]);
  try {
    return await work();
  } finally {
    await client
      .query('select pg_advisory_unlock(hashtextextended($1, 0))', [name])
      .catch(() => client.end());
  }
}

/**
 * PostgreSQL frees an advisory lock when its connection drops, and tells nobody. The holder's
 * queries go over that same connection, so none can succeed once another process may hold it.
 */
export function advisoryLock(name: string, lend: Lender): Lock {
  const holders = new Mutex();
  const queries = new Mutex();
  let held: pg.PoolClient | undefined;

  return {
    db: databaseOn(use => {
      const client = held;
      return client ? queries.runExclusive(() => use(client)) : lend(use);
    }),
    hold: work =>
      holders.runExclusive(() =>
        lend(client =>
          withAdvisoryLock(client, name, async () => {
            held = client;
            try {
              return await work();
            } finally {
              held = undefined;
              await queries.waitForUnlock();
            }
          }),
        ),
      ),
  };
}
