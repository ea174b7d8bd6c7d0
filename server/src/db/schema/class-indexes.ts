import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** The operator's own indexes. They add to the built-in tables, and outrank them. */
export const classIndexes = pgTable(
  'class_indexes',
  {
    season: integer().notNull(),
    classCode: text().notNull(),
    name: text().notNull(),
    index: doublePrecision().notNull(),
  },
  table => [primaryKey({ columns: [table.season, table.classCode] })],
);
