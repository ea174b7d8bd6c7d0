import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Connection } from '../src/db/database';
import { emptyDatabaseFile } from '../src/db/empty-database';
import { connectPglite } from '../src/db/pglite';
import { clientBeside } from '../src/db/pglite-calls';
import { openPostgres } from '../src/db/postgres';
import { createLog } from '../src/log';

/** A PostgreSQL account that may create databases. Without it, tests run on PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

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

/** An empty database, which closing removes. */
export async function openTestDatabase(postgresUrl = POSTGRES_URL): Promise<Connection> {
  if (!postgresUrl) {
    const loadDataDir = new File([await readFile(await emptyDatabaseFile())], 'empty.tgz');
    return connectPglite(clientBeside(await PGlite.create({ loadDataDir })));
  }
  const { url, drop } = await createPostgresDatabase(postgresUrl);
  const connection = await openPostgres(url, createLog('silent'));
  return { ...connection, close: () => connection.close().then(drop) };
}
