import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import type { Connection, Database } from './database';
import { restoredError } from './faults';
import { appliedMigrations } from './migrations';
import { advisoryLock, databaseOn, type Lender, withAdvisoryLock } from './postgres-clients';

/** Every pooled client shares this advisory lock, which is how a restore finds them all. */
const PRESENCE_KEY = 0x61_75_74_6f;

async function withOwnClient<T>(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client(config).on('error', () => {});
  await client.connect();
  return work(client).finally(() => client.end());
}

/** While a restore is replacing the tables, this waits for it. */
async function readRestoreId(client: pg.ClientBase): Promise<string | undefined> {
  return (await client.query<{ id: string }>('select id from last_restore')).rows[0]?.id;
}

/** Makes new clients wait at `readRestoreId`, and ends those that are past it. */
async function dropOtherClients(tx: Database): Promise<void> {
  await tx.execute(sql`lock table last_restore`);
  await tx.execute(sql`
    select pg_terminate_backend(pid) from pg_locks
    where locktype = 'advisory' and classid = 0 and objid = ${PRESENCE_KEY}
      and database = (select oid from pg_database where datname = current_database())
      and pid <> pg_backend_pid()`);
}

/** Its clients reach only the tables of that restore. */
function connect(config: pg.ClientConfig, restoreId: string | undefined, log: Log): Connection {
  let cutOff = false;
  let clientDropped = false;
  let next: Connection | undefined;
  let ended: Promise<unknown> | undefined;

  function openPool(): pg.Pool {
    const pool = new pg.Pool({
      ...config,
      // One stays open, so that its loss tells of a restore.
      min: 1,
      async onConnect(client) {
        // Its query fails by itself, and the pool opens another.
        client.on('error', () => (clientDropped = true));
        await client.query('select pg_advisory_lock_shared($1)', [PRESENCE_KEY]);
        if ((await readRestoreId(client)) === restoreId) return;
        cutOff = true;
        throw restoredError();
      },
    });
    return pool.on('error', err => log.warn({ err }, 'Lost a database connection'));
  }

  const lenderOf =
    (pool: pg.Pool): Lender =>
    async work => {
      if (cutOff) throw restoredError();
      const client = await pool.connect();
      return work(client).finally(() => client.release(cutOff));
    };

  // Locks have their own clients, so that requests never starve an import, nor it them.
  const [pool, lockPool] = [openPool(), openPool()];
  const end = (): Promise<unknown> => (ended ??= Promise.all([pool.end(), lockPool.end()]));

  return {
    engine: 'postgresql',
    db: databaseOn(lenderOf(pool)),
    locks: {
      backup: advisoryLock('backup', lenderOf(lockPool)),
      archive: advisoryLock('archive', lenderOf(lockPool)),
    },
    async cutOff(tx) {
      await dropOtherClients(tx);
      cutOff = true;
    },
    async successor() {
      if (!cutOff && !clientDropped) return undefined;
      const latestId = await withOwnClient(config, readRestoreId);
      clientDropped = false;
      cutOff ||= latestId !== restoreId;
      return cutOff ? (next ??= connect(config, latestId, log)) : undefined;
    },
    close: async () => void (await Promise.all([end(), next?.close()])),
  };
}

export async function openPostgres(url: string, log: Log): Promise<Connection> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    application_name: 'autocross',
  };
  try {
    const restoreId = await withOwnClient(config, async client => {
      await withAdvisoryLock(client, 'migrate', async () => {
        await appliedMigrations(drizzle(client) as unknown as Database);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
      });
      return readRestoreId(client);
    });
    return connect(config, restoreId, log);
  } catch (error) {
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new OperatorError(`The database at DATABASE_URL cannot be opened: ${message || code}`);
  }
}
