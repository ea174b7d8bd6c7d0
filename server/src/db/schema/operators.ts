import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Everyone who has been invited. The row stays after withdrawal, for the changes that they made. */
export const operators = pgTable('operators', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  name: text(),
  /** Null for everything. */
  club: text(),
  invitedAt: instant().notNull(),
  joinedAt: instant(),
  withdrawnAt: instant(),
});

/** Works once, and gives a token of its operator. */
export const invitations = pgTable('invitations', {
  secretHash: text().primaryKey(),
  operatorId: integer()
    .notNull()
    .references(() => operators.id),
  /** Null for the data folder's token. */
  madeBy: integer().references(() => operators.id),
  expiresAt: instant().notNull(),
});

/** One for each browser or laptop. */
export const operatorTokens = pgTable('operator_tokens', {
  tokenHash: text().primaryKey(),
  operatorId: integer()
    .notNull()
    .references(() => operators.id),
  createdAt: instant().notNull(),
});

export const operatorChanges = pgTable(
  'operator_changes',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    /** Null for the data folder's token. */
    operatorId: integer().references(() => operators.id),
    eventId: integer(),
    summary: text().notNull(),
    /** How often it was made in a row. `madeAt` is the last time. */
    times: integer().notNull().default(1),
    madeAt: instant().notNull(),
  },
  table => [index('operator_changes_by_event').on(table.eventId, table.id)],
);
