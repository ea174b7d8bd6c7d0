import { setTimeout } from 'node:timers/promises';
import { isRunEntry, type NotebookRecord } from '@autocross/rules/notebook';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { holdUser } from '../accounts/hold-user';
import { bulkRows } from '../db/bulk';
import type { Database } from '../db/database';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';
import { giveWay } from '../give-way';
import { parentIdOf, type Version } from './merge';

/** The embedded database answers nobody during a transaction, so none takes more records than this. */
export const SLICE = 20;

export function* slicesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += SLICE) yield items.slice(start, start + SLICE);
}

/** Long enough for all the queries of another's request, which would otherwise each wait for a slice. */
const REST_MS = 5;

/** For writes, which hold the database several times as long as reads do. */
export async function* slicesWithRests<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (const [at, slice] of [...slicesOf(items)].entries()) {
    if (at > 0) await setTimeout(REST_MS);
    yield slice;
  }
}

/** What was typed. The rest of a record has a fixed size. */
export function textBytesOf(record: NotebookRecord | undefined): number {
  if (!record) return 0;
  return Buffer.byteLength(
    isRunEntry(record) ? record.notes + record.swayFront + record.swayRear : record.title,
  );
}

type Notebook = typeof notebooks.$inferSelect;

/** One user's notebook in a transaction that has it locked. It keeps the notebook's row in step. */
export class HeldNotebook {
  private readonly storedBytes = new Map<string, number>();

  constructor(
    readonly tx: Database,
    readonly row: Notebook,
  ) {}

  async read(condition: SQL, limit = 2 * SLICE): Promise<Version[]> {
    const { record, clampedVersions } = notebookRecords;
    const versions = await this.tx
      .select({ record, clampedVersions })
      .from(notebookRecords)
      .where(this.own(condition))
      .limit(limit);
    for (const { record } of versions) this.storedBytes.set(record.id, textBytesOf(record));
    return versions;
  }

  /** Those that replace a stored version must have been `read`. */
  async store(versions: Version[], now: Date): Promise<void> {
    if (versions.length === 0) return;
    const { row } = this;
    // Following the clock keeps revisions ahead of cursors even if PostgreSQL's own tools rewind it.
    row.revision = Math.max(row.revision, now.getTime() - 1);
    const rows = versions.map(({ record, clampedVersions }) => ({
      userId: row.userId,
      id: record.id,
      parentId: parentIdOf(record),
      record,
      revision: ++row.revision,
      deletedAt: record.deleted ? now : null,
      clampedVersions,
    }));
    for (const { record } of versions) {
      if (!this.storedBytes.has(record.id)) row.recordCount++;
      row.textBytes += textBytesOf(record) - (this.storedBytes.get(record.id) ?? 0);
    }
    await this.tx
      .insert(notebookRecords)
      .select(bulkRows(notebookRecords, rows))
      .onConflictDoUpdate({
        target: [notebookRecords.userId, notebookRecords.id],
        set: {
          parentId: sql`excluded.parent_id`,
          record: sql`excluded.record`,
          revision: sql`excluded.revision`,
          deletedAt: sql`excluded.deleted_at`,
          clampedVersions: sql`excluded.clamped_versions`,
        },
      });
  }

  /** Removes those of the records that meet the condition, leaving no trace for phones to hear of. */
  async purge(ids: string[], condition?: SQL): Promise<void> {
    const { row } = this;
    const purged = await this.tx
      .delete(notebookRecords)
      .where(this.own(inArray(notebookRecords.id, ids), condition))
      .returning({ record: notebookRecords.record, revision: notebookRecords.revision });
    for (const { record, revision } of purged) {
      row.purgedRevision = Math.max(row.purgedRevision, revision);
      row.recordCount--;
      row.textBytes -= textBytesOf(record);
    }
  }

  private own(...conditions: (SQL | undefined)[]): SQL | undefined {
    return and(eq(notebookRecords.userId, this.row.userId), ...conditions);
  }
}

/** One slice of work on a notebook, made if need be. Whoever waits is served after it. */
export async function withNotebook<T>(
  db: Database,
  userId: number,
  work: (notebook: HeldNotebook) => Promise<T>,
): Promise<T> {
  const result = await db.transaction(async tx => {
    await holdUser(tx, userId);
    const [row] = await tx
      .insert(notebooks)
      .values({ userId })
      .onConflictDoUpdate({ target: notebooks.userId, set: { userId } })
      .returning();
    const done = await work(new HeldNotebook(tx, row!));
    await tx.update(notebooks).set(row!).where(eq(notebooks.userId, userId));
    return done;
  });
  await giveWay();
  return result;
}

/** As one value, which crosses far faster than thousands of rows. */
export async function recordIds(db: Database, userId: number, condition?: SQL): Promise<string[]> {
  const { id, revision } = notebookRecords;
  const [found] = await db
    .select({ ids: sql<string | null>`string_agg(${id}::text, ',' order by ${revision})` })
    .from(notebookRecords)
    .where(and(eq(notebookRecords.userId, userId), condition));
  return found?.ids?.split(',') ?? [];
}
