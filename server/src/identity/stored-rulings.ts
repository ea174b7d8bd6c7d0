import type { Database } from '../db/database';
import { driverRulings } from '../db/schema/driver-rulings';

export type StoredRuling = typeof driverRulings.$inferSelect;

/** Oldest first. */
export function readRulings(db: Database): Promise<StoredRuling[]> {
  return db.select().from(driverRulings).orderBy(driverRulings.id);
}
