import { pgTable, text } from 'drizzle-orm/pg-core';

/** Lets a device learn that what it keeps for an account should be wiped. It names no one. */
export const deletedAccounts = pgTable('deleted_accounts', {
  /** Of the account's ID and time of creation. */
  ownerHash: text().primaryKey(),
});
