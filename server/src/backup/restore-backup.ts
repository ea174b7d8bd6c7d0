import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import type { Connection, Database } from '../db/database';
import { readMigrations, schemaObjects } from '../db/migrations';
import { APPLICATION_PREFIX } from '../db/postgres';
import { lastRestore } from '../db/schema/last-restore';
import { OperatorError } from '../operator-error';
import { readBackup } from './read-backup';

async function refuseIfServed(db: Database): Promise<void> {
  const { rows } = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and starts_with(application_name, ${APPLICATION_PREFIX})
      and application_name <> current_setting('application_name')`);
  if (rows.length) throw new OperatorError('A server is using this database. Stop it first.');
}

async function refuseIfFilled(db: Database): Promise<void> {
  for (const table of schemaObjects().tables) {
    const { rows } = await db.execute(sql`select from ${sql.identifier(table)} limit 1`);
    if (rows.length) {
      throw new OperatorError(
        'This database already holds data. Restore into a new one, or add --replace to discard it.',
      );
    }
  }
}

async function dropEverything(tx: Database): Promise<void> {
  const { tables, sequences, types } = schemaObjects();
  for (const name of tables.reverse()) await tx.execute(sql`drop table ${sql.identifier(name)}`);
  for (const name of sequences) await tx.execute(sql`drop sequence ${sql.identifier(name)}`);
  for (const name of types) await tx.execute(sql`drop type ${sql.identifier(name)}`);
}

async function apply(tx: Database, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap(migration => migration.sql)) {
    await tx.execute(sql.raw(statement));
  }
}

/** Phones see the new ID in their next sync, and send again what the backup lacks. */
async function markRestored(tx: Database): Promise<void> {
  await tx.delete(lastRestore);
  await tx.insert(lastRestore).values({});
}

/**
 * Rebuilds the tables as they were when the backup was made, fills them, and then applies the
 * migrations since. It is one transaction, so a failure changes nothing. Returns the row count.
 */
export async function restoreBackup(
  { db, engine }: Connection,
  file: string,
  { replace = false } = {},
): Promise<number> {
  if (engine === 'postgresql') await refuseIfServed(db);
  if (!replace) await refuseIfFilled(db);
  const pending = readMigrations();

  return db.transaction(async tx => {
    const { rowCount, sequences } = await readBackup(file, {
      async header({ migration }) {
        const known = pending.findIndex(({ folderMillis }) => folderMillis === migration) + 1;
        if (!known) {
          throw new OperatorError(`${file} is from a newer release. Upgrade, then restore it.`);
        }
        await dropEverything(tx);
        await apply(tx, pending.splice(0, known));
      },
      async batch({ table, rows }) {
        const name = sql.identifier(table);
        await tx.execute(sql`
          insert into ${name} overriding system value
          select * from json_populate_recordset(null::${name}, ${JSON.stringify(rows)}::text::json)`);
      },
    });
    await tx.execute(sql`
      select setval(quote_ident(key), value::bigint)
      from json_each_text(${JSON.stringify(sequences)}::text::json)
      where to_regclass(quote_ident(key)) is not null`);
    await apply(tx, pending);
    await markRestored(tx);
    await tx.execute(sql`analyze`);
    return rowCount;
  });
}
