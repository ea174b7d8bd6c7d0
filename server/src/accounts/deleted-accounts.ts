import { hash } from 'node:crypto';
import { ownerOf } from '@autocross/rules/account';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { deletedAccounts } from '../db/schema/deleted-accounts';
import type { User } from './sessions';

export async function noteDeletedAccount(tx: Database, { id, createdAt }: User): Promise<void> {
  const ownerHash = hash('sha256', ownerOf({ id: String(id), createdAt: createdAt.toISOString() }));
  await tx.insert(deletedAccounts).values({ ownerHash }).onConflictDoNothing();
}

/**
 * Being absent is not enough. A server started on the wrong folder, or on an old backup, must not
 * make devices wipe the only copies of their notebooks.
 */
export async function wasDeleted(db: Database, owner: string): Promise<boolean> {
  const isTheirs = eq(deletedAccounts.ownerHash, hash('sha256', owner));
  return (await db.$count(deletedAccounts, isTheirs)) > 0;
}
