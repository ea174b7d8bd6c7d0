import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './users';

export const rivals = pgTable(
  'rivals',
  {
    userId: integer()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** As followed. Read it through `archive.driver`, which follows merges. */
    driverId: integer().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.driverId] })],
);
