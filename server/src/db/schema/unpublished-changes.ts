import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';

/** Written with each change and cleared once it is published, so a crash in between is noticed. */
export const unpublishedChanges = pgTable('unpublished_changes', {
  revision: integer().primaryKey(),
  /** The people who need identifying afresh. */
  signatureIds: jsonb().$type<number[]>().notNull(),
  /** An event whose old class sheets can then go. */
  outdatedEventId: integer(),
});
