import { integer, pgTable } from 'drizzle-orm/pg-core';

/** One row. Every write to events or drivers takes the next revision and stamps its rows with it. */
export const archiveRevision = pgTable('archive_revision', {
  id: integer().primaryKey(),
  written: integer().notNull(),
  /** Readers must see at least this much. */
  published: integer().notNull(),
});
