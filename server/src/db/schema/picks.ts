import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { contests } from './contests';
import { users } from './users';

export const picks = pgTable(
  'picks',
  {
    contestId: integer()
      .notNull()
      .references(() => contests.id, { onDelete: 'cascade' }),
    classCode: text().notNull(),
    userId: integer()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** As picked. Read it through `archive.driver`, which follows merges. */
    driverId: integer().notNull(),
    /** Their place on the entry list, which lasts into the results. Null in picks from before 0.2. */
    resultNumber: integer(),
    updatedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.contestId, table.classCode, table.userId] }),
    index('picks_by_user').on(table.userId, table.contestId),
  ],
);
