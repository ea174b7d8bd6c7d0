import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { giveWay } from '../give-way';
import type { Database } from '../db/database';
import { appliedMigrations, readMigrations } from '../db/migrations';
import type { Services } from '../services';
import { BACKUP_FORMAT, BACKUP_VERSION, CHUNK_BYTES, type Header, type Trailer } from './format';
import { type Snapshot, withSnapshot } from './snapshot';

const BATCH_BYTES = 500_000;
/** A backup holds locks, so a reader that has stopped taking it is not waited for. */
const STALLED_AFTER_MS = 60_000;

async function* backupLines(db: Database, snapshot: Snapshot, now: Date): AsyncGenerator<string> {
  const header: Header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    migration: readMigrations()[(await appliedMigrations(db)) - 1]?.folderMillis ?? 0,
    createdAt: now.toISOString(),
  };
  yield `${JSON.stringify(header)}\n`;

  let rowCount = 0;
  for (const [table, nextRows] of snapshot) {
    for (let count = 10; ;) {
      const rows = await nextRows(count);
      if (!rows.length) break;
      rowCount += rows.length;
      const json = rows.join();
      yield `{"table":${JSON.stringify(table)},"rows":[${json}]}\n`;
      count = Math.min(count * 4, Math.ceil((rows.length * BATCH_BYTES) / json.length));
      await giveWay();
    }
  }

  const { rows } = await db.execute<{ name: string; last: string }>(sql`
    select sequencename as name, last_value::text as last from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  const sequences = Object.fromEntries(rows.map(({ name, last }) => [name, last]));
  yield `${JSON.stringify({ rowCount, sequences } satisfies Trailer)}\n`;
}

/** The whole database as a backup file. Destroying the stream ends the work. */
export function backupStream(services: Pick<Services, 'engine' | 'locks' | 'clock'>): Readable {
  const file = createGzip({ level: 3, chunkSize: CHUNK_BYTES });
  withSnapshot(services, async (db, snapshot) => {
    const stalled = setTimeout(
      () => file.destroy(new Error('The backup was not being read.')),
      STALLED_AFTER_MS,
    );
    const lines = Readable.from(backupLines(db, snapshot, services.clock.now()), {
      highWaterMark: 2,
    });
    await pipeline(
      lines.on('data', () => stalled.refresh()),
      file,
    ).finally(() => clearTimeout(stalled));
  }).catch((error: Error) => file.destroy(error));
  return file;
}
