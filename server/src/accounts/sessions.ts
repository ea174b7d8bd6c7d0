import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, lte } from 'drizzle-orm';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import type { Services } from '../services';
import { hashToken, newToken } from '../tokens';

export type User = typeof users.$inferSelect;
export type Session = typeof sessions.$inferSelect;
export interface SignedIn {
  user: User;
  session: Session;
}

type Store = Pick<Services, 'db' | 'clock'>;

/** Days without use before a session ends: long enough to last through a winter with no events. */
export const SESSION_DAYS = 180;

/** Returns the new session's token, which is never stored. */
export async function startSession(
  { db, clock }: Store,
  userId: number,
  method: Session['method'],
): Promise<string> {
  const token = newToken();
  const createdAt = clock.now();
  const expiresAt = addDays(createdAt, SESSION_DAYS);
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, method, createdAt, expiresAt });
  return token;
}

/** Whose live session this is. Using it renews it, with at most one write a day. */
export async function resumeSession({ db, clock }: Store, token: string): Promise<SignedIn | null> {
  const now = clock.now();
  const thisSession = eq(sessions.tokenHash, hashToken(token));
  const [found] = await db
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(thisSession, gt(sessions.expiresAt, now)));
  if (!found) return null;
  const expiresAt = addDays(now, SESSION_DAYS);
  if (found.session.expiresAt < subDays(expiresAt, 1)) {
    await db.update(sessions).set({ expiresAt }).where(thisSession);
  }
  return found;
}

export async function endSession({ db }: Store, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function purgeSessions({ db, clock }: Store): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
