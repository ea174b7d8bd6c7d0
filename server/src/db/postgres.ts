import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { CASING, type Connection, type Database, type WithLock } from './database';
import { localLocks } from './local-locks';

/** Starts the name by which PostgreSQL knows each process's connections. */
export const APPLICATION_PREFIX = 'autocross ';

function openPool(url: string, name: string, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // One named connection stays open, so that a restore can tell that a server is running.
    application_name: name,
    min: 1,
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
  const name = APPLICATION_PREFIX + randomUUID();
  const pool = openPool(url, name, log);
  // Locks have their own connections, so that waiting for one never starves the work under it.
  const lockPool = openPool(url, name, log);
  const db = drizzle(pool, { casing: CASING });
  // Drizzle's own never gives the connection back when `begin` fails, as it can after a restart.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, { casing: CASING })
      .transaction(work, config)
      .finally(() => client.release());
  };
  const withLock = advisoryLocks(lockPool);
  const close = async (): Promise<void> => void (await Promise.all([pool.end(), lockPool.end()]));
  try {
    await withLock('migrate', () => migrate(db, { migrationsFolder: MIGRATIONS_DIR }));
  } catch (error) {
    await close();
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new OperatorError(`The database at DATABASE_URL cannot be opened: ${message || code}`);
  }
  return { engine: 'postgresql', db: db as unknown as Database, withLock, close };
}
