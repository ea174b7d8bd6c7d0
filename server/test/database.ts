import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { test } from 'vitest';
import type { Connection } from '../src/db/database';
import { emptyDatabaseFile } from '../src/db/empty-database';
import { connectPglite } from '../src/db/pglite';
import { clientBeside } from '../src/db/pglite-calls';
import { openPostgres } from '../src/db/postgres';
import { createLog } from '../src/log';

/** A PostgreSQL account that may create databases. Without it, tests run on PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A test that has no use for that account, so the run on PostgreSQL need not repeat it. */
export const testOnce = test.skipIf(POSTGRES_URL);

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} (force)`) };
}

const idleEngines: PGlite[] = [];

async function startEngine(): Promise<PGlite> {
  const loadDataDir = new File([await readFile(await emptyDatabaseFile())], 'empty.tgz');
  return PGlite.create({ loadDataDir });
}

/** For a test of the embedded engine itself, which closing stops. */
export async function openOwnEngine(): Promise<Connection> {
  return connectPglite(clientBeside(await startEngine()));
}

/** Starting an engine takes a second, so one that a test has closed is emptied and used again. */
async function openReusedEngine(): Promise<Connection> {
  const engine = idleEngines.pop() ?? (await startEngine());
  let own: PGlite | undefined = engine;
  return connectPglite(
    clientBeside({
      query: (...args) => own!.query(...args),
      transaction: work => own!.transaction(work),
      async close() {
        if (!own) return;
        own = undefined;
        await engine.exec('reset all; drop schema public, drizzle cascade; create schema public');
        idleEngines.push(engine);
      },
    }),
  );
}

/** An empty database, which closing removes. */
export async function openTestDatabase(): Promise<Connection> {
  if (!POSTGRES_URL) return openReusedEngine();
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  const connection = await openPostgres(url, createLog('silent'));
  return { ...connection, close: () => connection.close().then(drop) };
}
