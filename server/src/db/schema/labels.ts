import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Cars and class names, each stored once. Lineups refer to them by ID. */
export const labels = pgTable('labels', {
  id: integer().primaryKey(),
  text: text().notNull(),
});
