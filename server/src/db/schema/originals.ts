import type { EventStatus } from '@autocross/rules/event';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { GivenDetails } from '../../sport/given-details';
import type { Answers } from '../../sport/question';
import { instant } from '../columns';
import { events } from './events';

/** A file as it was imported. It can hold private columns, so only the operator gets it back. */
export const originals = pgTable(
  'originals',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    eventId: integer()
      .notNull()
      .references(() => events.id),
    fileName: text().notNull(),
    /** The SHA-256 of its bytes. */
    digest: text().notNull(),
    size: integer().notNull(),
    given: jsonb().$type<GivenDetails>().notNull(),
    answers: jsonb().$type<Answers>().notNull(),
    status: text().$type<EventStatus>().notNull(),
    writtenAt: text(),
    /** It holds only some of its event's classes. */
    partial: boolean().notNull(),
    /** The classes that the event has from it now. None, once another version stands. */
    classCodes: jsonb().$type<string[]>().notNull(),
    importedAt: instant().notNull(),
    /** Its bytes, in Brotli and then base64. */
    packed: text().notNull(),
  },
  table => [
    index('originals_by_event').on(table.eventId),
    index('originals_by_digest').on(table.digest),
  ],
);
