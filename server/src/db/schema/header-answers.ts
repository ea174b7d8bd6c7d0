import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** What the operator said a sheet's columns are. It holds for every file with that header. */
export const headerAnswers = pgTable(
  'header_answers',
  {
    headerKey: text().notNull(),
    questionId: text().notNull(),
    answer: text().notNull(),
  },
  table => [primaryKey({ columns: [table.headerKey, table.questionId] })],
);
