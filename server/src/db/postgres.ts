import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { CASING, type Connection, type Database, type WithLock } from './database';
import { localLocks } from './local-locks';

function openPool(url: string, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A dropped connection raises an event that would end the process if nobody listened. Its
  // query fails by itself, and the pool opens another connection.
  pool.on('error', err => log.warn({ err }, 'Lost a database connection'));
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

function advisoryLocks(pool: pg.Pool): WithLock {
  const withLocalLock = localLocks();
  return (name, work) =>
    withLocalLock(name, async () => {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [name]);
        return await work();
      } finally {
        await client.query('select pg_advisory_unlock_all()').then(
          () => client.release(),
          () => client.release(true),
        );
      }
    });
}

export async function openPostgres(url: string, log: Log): Promise<Connection> {
  const pool = openPool(url, log);
  // Locks have their own connections, so that waiting for one never starves the work under it.
  const lockPool = openPool(url, log);
  const db = drizzle(pool, { casing: CASING });
  const withLock = advisoryLocks(lockPool);
  const close = async (): Promise<void> => void (await Promise.all([pool.end(), lockPool.end()]));
  try {
    await withLock('migrate', () => migrate(db, { migrationsFolder: MIGRATIONS_DIR }));
  } catch (error) {
    await close();
    throw error;
  }
  return { engine: 'postgresql', db: db as unknown as Database, withLock, close };
}
