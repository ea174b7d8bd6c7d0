import { inArray } from 'drizzle-orm';
import { batchedLookup } from '../db/batched-lookup';
import { users } from '../db/schema/users';
import type { User } from './sessions';

export const userWithEmail = batchedLookup<string, User>(
  (db, emails) => db.select().from(users).where(inArray(users.email, emails)),
  ({ email }) => email,
);
