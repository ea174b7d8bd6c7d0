import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../paths';

interface Snapshot {
  tables: Record<string, { name: string; foreignKeys: Record<string, { tableTo: string }> }>;
  sequences: Record<string, { name: string }>;
  enums: Record<string, { name: string }>;
}

/** Oldest first. Drizzle knows a migration by `folderMillis`, the time it was made. */
export function readMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
}

/** What the migrations make, with each table after those that it refers to. */
export function schemaObjects(): Record<'tables' | 'sequences' | 'types', string[]> {
  const meta = join(MIGRATIONS_DIR, 'meta');
  const newest = readdirSync(meta)
    .filter(file => file.endsWith('_snapshot.json'))
    .sort()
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
