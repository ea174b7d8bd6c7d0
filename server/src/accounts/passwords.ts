import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import type { Services } from '../services';
import { voidLinks } from './magic-links';
import { noAccount } from './no-account';
import { type NewSession, type SignedIn, startSession } from './sessions';
import { userWithEmail } from './user-with-email';

export interface Credentials {
  email: string;
  password: string;
}

// Keyboards differ in how they compose an accented letter.
const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));
const isPassword = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, password.normalize('NFKC'));

// Not a 401, which tells the app that its session has ended.
const wrongPassword = (): Error => createHttpError(403, 'That password is not right.');

export async function signUp(
  { db, clock }: Services,
  { email, password }: Credentials,
): Promise<NewSession> {
  const passwordHash = await hashPassword(password);
  return db.transaction(async tx => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw createHttpError(409, 'This e-mail already has an account. Sign in instead.');
    return startSession({ db: tx, clock }, user, 'password');
  });
}

export async function logIn(
  { db, clock }: Services,
  { email, password }: Credentials,
): Promise<NewSession> {
  const found = await userWithEmail(db, email);
  if (!found) throw noAccount();
  const { id, passwordHash } = found;
  if (!passwordHash) {
    throw createHttpError(403, 'This account has no password. Sign in with an e-mailed link.');
  }
  if (!(await isPassword(passwordHash, password))) throw wrongPassword();

  return db.transaction(async tx => {
    // The password may have been changed or dropped while it was being checked.
    const [user] = await tx
      .select()
      .from(users)
      .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (!user) throw wrongPassword();
    return startSession({ db: tx, clock }, user, 'password');
  });
}

/** A link is how a forgotten password is replaced, so its session needs no current one. */
export function needsCurrentPassword({ user, session }: SignedIn): boolean {
  return user.passwordHash !== null && session.method === 'password';
}

/** Sets the password and ends the user's other sessions and their unused links. */
export async function setPassword(
  { db }: Services,
  { user, session }: SignedIn,
  { password, currentPassword = '' }: { password: string; currentPassword?: string },
): Promise<SignedIn> {
  if (
    needsCurrentPassword({ user, session }) &&
    !(await isPassword(user.passwordHash ?? '', currentPassword))
  ) {
    throw wrongPassword();
  }
  const passwordHash = await hashPassword(password);
  await db.transaction(async tx => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    // The address's owner may have ended this session in the meantime.
    if (!(await tx.$count(sessions, eq(sessions.tokenHash, session.tokenHash)))) {
      throw wrongPassword();
    }
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, session.tokenHash)));
    await voidLinks(tx, user.email);
  });
  return { user: { ...user, passwordHash }, session };
}
