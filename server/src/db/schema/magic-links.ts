import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Kept by address, because the account is only made when its first link is redeemed. */
export const magicLinks = pgTable(
  'magic_links',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.email)],
);
