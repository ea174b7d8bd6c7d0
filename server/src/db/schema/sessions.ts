import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: integer()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    method: text().$type<'password' | 'link'>().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
