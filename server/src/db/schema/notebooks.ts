import type { NotebookRecord } from '@autocross/rules/notebook';
import { bigint, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { users } from './users';

/** An event that was deleted or came back, and whose runs have not all followed it yet. */
export interface UnsettledEvent {
  id: string;
  before: NotebookRecord | null;
}

/** One row for each user who has synced. A sync locks it, so revisions commit in order. */
export const notebooks = pgTable('notebooks', {
  userId: integer()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The newest that any of its records was given. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** The newest among its purged deletions. A phone that stopped before it has missed one. */
  purgedRevision: bigint({ mode: 'number' }).notNull().default(0),
  /** What its limits count, kept here so that no sync reads the whole notebook. */
  recordCount: integer().notNull().default(0),
  textBytes: integer().notNull().default(0),
  unsettled: jsonb().$type<UnsettledEvent[]>().notNull().default([]),
});
