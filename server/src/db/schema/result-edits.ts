import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { ResultChange, ResultEdit } from '../../sport/result-edit';
import { instant } from '../columns';
import { events } from './events';

/** The operator's corrections, laid over every edition of their event. Undoing one deletes it. */
export const resultEdits = pgTable(
  'result_edits',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    eventId: integer()
      .notNull()
      .references(() => events.id),
    resultNumber: integer().notNull(),
    kind: text().$type<ResultEdit['kind']>().notNull(),
    change: jsonb().$type<ResultChange>().notNull(),
    /** Whose result it was when the edit was made, and in which class. */
    subject: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index('result_edits_by_event').on(table.eventId)],
);
