import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { users } from '../db/schema/users';
import { noAccount } from './no-account';
import type { User } from './sessions';

/**
 * The first lock of a transaction that writes a user's rows. Their deletion takes it first too, so
 * one waits for the other and they cannot deadlock.
 */
export async function holdUser(
  tx: Database,
  userId: number,
  strength: LockStrength = 'key share',
): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for(strength);
  if (!user) throw noAccount();
  return user;
}
