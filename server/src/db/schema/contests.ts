import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { events } from './events';

/** A contest's status, classes and scores all follow from its event, and are not stored. */
export const contests = pgTable(
  'contests',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    eventId: integer()
      .notNull()
      .references(() => events.id),
    lockAt: instant().notNull(),
    /** Rises when its picks change, which tells every process to read them again. */
    revision: integer().notNull().default(0),
    /** Rises when a player's claim or account changes. Those are read apart from the picks. */
    playersRevision: integer().notNull().default(0),
    /** A deleted contest keeps its picks, so that it can be restored. */
    deleted: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('contests_by_event')
      .on(table.eventId)
      .where(sql`not deleted`),
  ],
);
