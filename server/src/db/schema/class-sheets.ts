import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { events } from './events';

/** A class as its file printed it. An old edition stays until the new one is published. */
export const classSheets = pgTable(
  'class_sheets',
  {
    eventId: integer()
      .notNull()
      .references(() => events.id),
    edition: integer().notNull(),
    /** The event's row that the class starts at. */
    firstRow: integer().notNull(),
    /** Packed by `archive/class-sheets.ts`. */
    sheet: text().notNull(),
  },
  table => [primaryKey({ columns: [table.eventId, table.edition, table.firstRow] })],
);
