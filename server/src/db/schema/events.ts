import type { EventLevel, EventStatus } from '@autocross/rules/event';
import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { GivenDetails } from '../../sport/given-details';

/** A deleted event keeps its row, so that other processes notice and it can be restored. */
export const events = pgTable(
  'events',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    date: date().notNull(),
    endDate: date().notNull(),
    locationName: text().notNull(),
    region: text().notNull(),
    level: text().$type<EventLevel>().notNull(),
    rated: boolean().notNull(),
    status: text().$type<EventStatus>().notNull(),
    /** What the operator said. It outranks a corrected file. */
    given: jsonb().$type<GivenDetails>().notNull(),
    sourceFile: text().notNull(),
    sourceFormat: text().notNull(),
    /** What the file itself said, to know it again after the operator has corrected the event. */
    sourceName: text(),
    sourceDate: date(),
    fingerprint: text().notNull(),
    edition: integer().notNull(),
    /** These three are packed by `store/lineup.ts`. Result numbers are empty while they are the rows. */
    lineup: text().notNull(),
    driverIds: text().notNull(),
    resultNumbers: text().notNull().default(''),
    deleted: boolean().notNull(),
    revision: integer().notNull(),
  },
  table => [
    index('events_by_revision').on(table.revision, table.id),
    index('events_by_end_date').on(table.endDate),
    index('events_by_source_date').on(table.sourceDate),
    index('events_by_fingerprint').on(table.fingerprint),
    index('events_by_source_file').on(table.sourceFile),
  ],
);
