import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Connection } from '../src/db/database';
import { connectPglite } from '../src/db/pglite';
import { openPostgres } from '../src/db/postgres';
import { createLog } from '../src/log';
import { MIGRATIONS_DIR } from '../src/paths';

/** A PostgreSQL account that may create databases. Without it, tests run on PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const CACHE_DIR = join(import.meta.dirname, '../../.cache');

/** A migrated, empty database as a tar file. Loading it is much faster than making one. */
async function pgliteTemplate(): Promise<Blob> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const file = join(CACHE_DIR, `pglite-${hash('sha1', JSON.stringify(migrations))}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    await connectPglite(client);
    const dump = await client.dumpDataDir('none');
    await client.close();
    await mkdir(CACHE_DIR, { recursive: true });
    const partial = `${file}.${randomUUID()}`;
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, file);
  }
  return new Blob([await readFile(file)]);
}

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
    return connectPglite(await PGlite.create({ loadDataDir: await pgliteTemplate() }));
  }
  const { url, drop } = await createPostgresDatabase(postgresUrl);
  const connection = await openPostgres(url, createLog('silent'));
  return { ...connection, close: () => connection.close().then(drop) };
}
