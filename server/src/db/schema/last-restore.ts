import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row, or none if this database was never restored. Notebook cursors carry its ID. */
export const lastRestore = pgTable('last_restore', {
  /** Random, since a count would repeat when one backup is restored twice. */
  id: uuid().primaryKey().defaultRandom(),
});
