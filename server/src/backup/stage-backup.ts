import type { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { giveWay } from '../give-way';
import type { Database } from '../db/database';
import { readMigrations, schemaObjects } from '../db/migrations';
import type { TableRows, Trailer } from './format';
import { DamagedBackup, NewerBackup, readBackup } from './read-backup';

const STAGE_NAME = 'autocross_restoring';

/** The schema in which a backup's tables are built, where no request looks. */
export const STAGE = sql.identifier(STAGE_NAME);

/** The SQLSTATEs of a bad value, a broken constraint and an unknown table. */
const ROWS_DO_NOT_FIT = /^(22...|23...|42P01|42704)$/;

export async function discardStage(db: Database): Promise<void> {
  await db.execute(sql`drop schema if exists ${STAGE} cascade`);
}

function migrate(db: Database, migrations: MigrationMeta[]): Promise<void> {
  return db.transaction(async tx => {
    await tx.execute(sql`set local search_path = ${STAGE}`);
    for (const statement of migrations.flatMap(migration => migration.sql)) {
      await tx.execute(sql.raw(statement.replaceAll('"public".', `"${STAGE_NAME}".`)));
    }
  });
}

async function insert(db: Database, { table, rows }: TableRows): Promise<void> {
  const name = sql`${STAGE}.${sql.identifier(table)}`;
  await db.execute(sql`
    insert into ${name} overriding system value
    select * from json_populate_recordset(null::${name}, ${JSON.stringify(rows)}::text::json)`);
}

async function setSequences(db: Database, sequences: Trailer['sequences']): Promise<void> {
  await db.execute(sql`
    select setval(to_regclass(${STAGE_NAME} || '.' || quote_ident(key)), value::bigint)
    from json_each_text(${JSON.stringify(sequences)}::text::json)`);
}

function blameFile(error: Error): never {
  const { code = '' } = (error.cause ?? {}) as { code?: string };
  throw ROWS_DO_NOT_FIT.test(code) ? new DamagedBackup() : error;
}

/**
 * Makes the tables as they were when the backup was made, fills them, and applies the migrations
 * since. Each step is short, so that the embedded database answers others in between.
 */
export async function stageBackup(
  db: Database,
  file: Readable,
  signal?: AbortSignal,
): Promise<number> {
  const pending = readMigrations();
  const { rowCount, sequences } = await readBackup(file, {
    async header({ migration }) {
      const known = pending.findIndex(({ folderMillis }) => folderMillis === migration) + 1;
      if (!known) throw new NewerBackup();
      await discardStage(db);
      await db.execute(sql`create schema ${STAGE}`);
      await migrate(db, pending.splice(0, known));
    },
    async batch(batch) {
      signal?.throwIfAborted();
      await insert(db, batch).catch(blameFile);
      await giveWay();
    },
  });
  await setSequences(db, sequences).catch(blameFile);
  await migrate(db, pending);
  for (const table of schemaObjects().tables) {
    await db.execute(sql`analyze ${STAGE}.${sql.identifier(table)}`);
    await giveWay();
  }
  return rowCount;
}
