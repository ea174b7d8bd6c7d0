import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { ReportKind, ReportRuling } from '@autocross/rules/report';
import { instant } from '../columns';
import { users } from './users';

/** What drivers say is wrong. Read its driver IDs through `archive.driver`, which follows merges. */
export const reports = pgTable(
  'reports',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    userId: integer()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<ReportKind>().notNull(),
    /** The profile, or whose the result was. Null for a result with no name. */
    driverId: integer(),
    resultId: text(),
    /** The profile that the user had claimed at the time. */
    claimedId: integer(),
    words: text().notNull(),
    createdAt: instant().notNull(),
    ruling: text().$type<ReportRuling>(),
    /** The driver ruling that granted it. Undoing that opens the report again. */
    rulingId: integer(),
    reply: text().notNull().default(''),
    settledAt: instant(),
  },
  table => [index('reports_by_user').on(table.userId)],
);
