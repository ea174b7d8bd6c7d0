import { bigint, integer, pgTable } from 'drizzle-orm/pg-core';
import { users } from './users';

/** One row for each user who has synced. A sync locks it, so revisions commit in order. */
export const notebooks = pgTable('notebooks', {
  userId: integer()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The newest that any of its records was given. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** The newest among its purged deletions. A phone that stopped before it has missed one. */
  purgedRevision: bigint({ mode: 'number' }).notNull().default(0),
});
