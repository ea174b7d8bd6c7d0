import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Each way that a file has described a person, stored once. Never public. */
export const signatures = pgTable('signatures', {
  id: integer().primaryKey(),
  name: text().notNull(),
  town: text().notNull(),
  region: text().notNull(),
  memberNumber: text().notNull(),
});
