import type { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Connection, Database } from '../db/database';
import { schemaObjects } from '../db/migrations';
import { lastRestore } from '../db/schema/last-restore';
import { OperatorError } from '../operator-error';
import { discardStage, STAGE, stageBackup } from './stage-backup';

type Target = Pick<Connection, 'locks' | 'cutOff'>;

export interface RestoreOptions {
  /** Discards what the database holds. */
  replace?: boolean;
  signal?: AbortSignal;
}

export class DatabaseFilled extends OperatorError {
  override message =
    'This database already holds data. Restore into a new one, or add --replace to discard it.';
}

async function refuseIfFilled(db: Database): Promise<void> {
  for (const table of schemaObjects().tables) {
    // The restore itself is on record there.
    if (table === 'operator_changes') continue;
    const { rows } = await db.execute(sql`select from ${sql.identifier(table)} limit 1`);
    if (rows.length) throw new DatabaseFilled();
  }
}

async function replaceTables(tx: Database): Promise<void> {
  const { tables, sequences, types } = schemaObjects();
  const objects = Object.entries({
    table: tables.reverse(),
    sequence: sequences,
    type: types,
  }).flatMap(([kind, names]) => names.map(name => [sql.raw(kind), sql.identifier(name)]));
  for (const [kind, name] of objects) await tx.execute(sql`drop ${kind} ${name}`);
  for (const [kind, name] of objects) {
    await tx.execute(sql`alter ${kind} ${STAGE}.${name} set schema public`);
  }
  await discardStage(tx);
}

/** Phones see the new ID in their next sync, and send again what the backup lacks. */
async function markRestored(tx: Database): Promise<void> {
  await tx.delete(lastRestore);
  await tx.insert(lastRestore).values({});
}

/** A backup from before an operator was withdrawn must not let them in again. */
async function keepWithdrawals(tx: Database): Promise<void> {
  await tx.execute(sql`
    update ${STAGE}.operators restored set withdrawn_at = held.withdrawn_at
    from public.operators held
    where (held.id, held.invited_at) = (restored.id, restored.invited_at)
      and held.withdrawn_at is not null`);
}

function takeOver({ locks, cutOff }: Target, { replace, signal }: RestoreOptions): Promise<void> {
  return locks.archive.hold(() =>
    locks.archive.db.transaction(async tx => {
      signal?.throwIfAborted();
      // Every request would otherwise wait with it, behind something such as pg_dump.
      await tx.execute(sql`set local lock_timeout = '5s'`);
      await cutOff(tx);
      // Someone may have signed up meanwhile.
      if (!replace) await refuseIfFilled(tx);
      await keepWithdrawals(tx);
      await replaceTables(tx);
      await markRestored(tx);
    }),
  );
}

/**
 * Builds the backup's tables beside those in use, and puts them in their place in one short
 * transaction, so a failure changes nothing. It cuts `target` off. Returns the row count.
 */
export function restoreBackup(
  target: Target,
  file: Readable,
  options: RestoreOptions = {},
): Promise<number> {
  const { db, hold } = target.locks.backup;
  return hold(async () => {
    if (!options.replace) await refuseIfFilled(db);
    try {
      const rowCount = await stageBackup(db, file, options.signal);
      await takeOver(target, options);
      return rowCount;
    } catch (error) {
      // If the database is what failed, `discardUnfinishedRestore` does it later.
      await discardStage(db).catch(() => {});
      throw error;
    }
  });
}

/** A restore that was killed leaves its tables behind. */
export function discardUnfinishedRestore({ locks }: Pick<Target, 'locks'>): Promise<void> {
  return locks.backup.hold(() => discardStage(locks.backup.db));
}
