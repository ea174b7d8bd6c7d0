import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { events } from './events';

/** What an event's class sheets no longer show. Both are packed by `store/class-sheets.ts`. */
export const unshownSheets = pgTable('unshown_sheets', {
  eventId: integer()
    .primaryKey()
    .references(() => events.id),
  /** The classes as the file printed them, while edits lie over them. */
  printed: text(),
  /** The results that have left the event. They keep their IDs, in case they return. */
  withdrawn: text().notNull(),
});
