import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

interface Snapshot {
  tables: Record<string, { name: string; foreignKeys: Record<string, { tableTo: string }> }>;
  sequences: Record<string, { name: string }>;
  enums: Record<string, { name: string }>;
}

/** Oldest first. Drizzle knows a migration by `folderMillis`, the time it was made. */
export function readMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
}

export function newerReleaseError(database: string, release = 'the newest'): OperatorError {
  return new OperatorError(
    `${database} was upgraded by a newer release, and its data has been left as it is. ` +
      `Install that release (${release}). To go back to this one, restore a backup from before the upgrade into a new database.`,
  );
}

/** How many migrations a database has had. One that has had more than we know is refused. */
export async function appliedMigrations(db: Database): Promise<number> {
  const { rows: tables } = await db.execute(
    sql`select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  if (!tables.length) return 0;
  const applied = await db.$count(sql`drizzle.__drizzle_migrations`);
  if (applied > readMigrations().length) throw newerReleaseError('The database');
  return applied;
}

/** What the first `applied` migrations make, with each table after those that it refers to. */
export function schemaObjects(
  applied = Infinity,
): Record<'tables' | 'sequences' | 'types', string[]> {
  const meta = join(MIGRATIONS_DIR, 'meta');
  const newest = readdirSync(meta)
    .filter(file => file.endsWith('_snapshot.json'))
    .sort()
    .slice(0, applied)
    .at(-1);
  const snapshot = JSON.parse(readFileSync(join(meta, newest ?? ''), 'utf8')) as Snapshot;

  const seen = new Set<string>();
  const tables: string[] = [];
  const add = (name: string): void => {
    if (seen.has(name)) return;
    seen.add(name);
    const keys = Object.values(snapshot.tables[`public.${name}`]?.foreignKeys ?? {});
    keys.forEach(key => add(key.tableTo));
    tables.push(name);
  };
  const names = (objects: Record<string, { name: string }>): string[] =>
    Object.values(objects).map(({ name }) => name);
  names(snapshot.tables).forEach(add);
  return { tables, sequences: names(snapshot.sequences), types: names(snapshot.enums) };
}
