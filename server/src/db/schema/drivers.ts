import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Who is who. Ratings and careers are derived from results, and never stored. */
export const drivers = pgTable(
  'drivers',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    region: text().notNull(),
    spellings: jsonb().$type<readonly string[]>().notNull(),
    hidden: boolean().notNull(),
    mergedInto: integer(),
    signatureIds: jsonb().$type<readonly number[]>().notNull(),
    revision: integer().notNull(),
  },
  table => [index('drivers_by_revision').on(table.revision, table.id)],
);
