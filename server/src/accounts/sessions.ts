import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { eq, inArray, lte } from 'drizzle-orm';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { batchedLookup } from '../db/batched-lookup';
import type { Services } from '../services';
import { hashToken, newToken } from '../tokens';

export type User = typeof users.$inferSelect;
export type Session = typeof sessions.$inferSelect;
export interface SignedIn {
  user: User;
  session: Session;
}

export interface NewSession extends SignedIn {
  /** Only its hash is stored. */
  token: string;
}

type Store = Pick<Services, 'db' | 'clock'>;

/** Days without use before a session ends: long enough to last through a winter with no events. */
export const SESSION_DAYS = 180;

export async function startSession(
  { db, clock }: Store,
  user: User,
  method: Session['method'],
): Promise<NewSession> {
  const token = newToken();
  const createdAt = clock.now();
  const expiresAt = addDays(createdAt, SESSION_DAYS);
  const session = { tokenHash: hashToken(token), userId: user.id, method, createdAt, expiresAt };
  await db.insert(sessions).values(session);
  return { token, user, session };
}

const sessionWithHash = batchedLookup<string, SignedIn>(
  (db, hashes) =>
    db
      .select({ user: users, session: sessions })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(inArray(sessions.tokenHash, hashes)),
  ({ session }) => session.tokenHash,
);

/** Whose live session this is. Using it renews it, with at most one write a day. */
export async function resumeSession({ db, clock }: Store, token: string): Promise<SignedIn | null> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const found = await sessionWithHash(db, tokenHash);
  if (!found || found.session.expiresAt <= now) return null;
  const expiresAt = addDays(now, SESSION_DAYS);
  if (found.session.expiresAt < subDays(expiresAt, 1)) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return found;
}

export async function endSession({ db }: Store, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export function listSessions({ db }: Store, user: User): Promise<Partial<Session>[]> {
  const { method, createdAt, expiresAt, userId } = sessions;
  return db.select({ method, createdAt, expiresAt }).from(sessions).where(eq(userId, user.id));
}

export async function purgeSessions({ db, clock }: Store): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
