import { sql } from 'drizzle-orm';
import type { Archive } from '../archive/archive';
import type { Database } from '../db/database';
import { archiveRevision } from '../db/schema/archive-revision';
import { driverRulings } from '../db/schema/driver-rulings';

const stamps = new WeakMap<Archive, string>();

/**
 * Changes whenever a ruling is made or undone. Null while the database is ahead of the archive,
 * since it may then hold a ruling that readers cannot see yet.
 */
export async function rulingsStamp(db: Database, archive: Archive): Promise<string | null> {
  if (!stamps.has(archive)) {
    // A database that has never been written to has no revision.
    const [now = { written: 0, stamp: '0.0' }] = await db
      .select({
        written: archiveRevision.written,
        stamp: sql<string>`(select count(*) || '.' || coalesce(max(id), 0) from ${driverRulings})`,
      })
      .from(archiveRevision);
    if (now.written === archive.revision) stamps.set(archive, now.stamp);
  }
  return stamps.get(archive) ?? null;
}
