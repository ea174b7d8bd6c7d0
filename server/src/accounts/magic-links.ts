import { MAGIC_LINK_MINUTES } from '@autocross/rules/account';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import createHttpError from 'http-errors';
import type { Database } from '../db/database';
import { magicLinks } from '../db/schema/magic-links';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import type { Services } from '../services';
import { hashToken, newToken } from '../tokens';
import { noAccount } from './no-account';
import { type NewSession, startSession, type User } from './sessions';

export async function sendMagicLink(services: Services, email: string): Promise<void> {
  const { db, clock, mailer, settings } = services;
  if (!mailer) throw createHttpError(404, 'This server sends no e-mail. Use a password.');
  const token = newToken();
  const expiresAt = addMinutes(clock.now(), MAGIC_LINK_MINUTES);
  await db.insert(magicLinks).values({ tokenHash: hashToken(token), email, expiresAt });

  const text = [
    'Open this link to sign in to Autocross Results Tracker:',
    `${settings.publicUrl}/magic-link?token=${token}`,
    `It works once, for ${MAGIC_LINK_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
  ].join('\n\n');
  try {
    await mailer.send({ to: email, subject: 'Your sign-in link', text });
  } catch (cause) {
    throw createHttpError(503, 'The e-mail could not be sent. Try again, or use a password.', {
      cause,
    });
  }
}

/**
 * The address's account, made if need be. Anyone can sign up with an address that is not theirs,
 * so its first proof drops the password and sessions from before.
 */
async function proveAddress(tx: Database, email: string, now: Date): Promise<User> {
  await tx.insert(users).values({ email, createdAt: now }).onConflictDoNothing();
  const [firstProof] = await tx
    .update(users)
    .set({ emailProvenAt: now, passwordHash: null })
    .where(and(eq(users.email, email), isNull(users.emailProvenAt)))
    .returning();
  if (firstProof) await tx.delete(sessions).where(eq(sessions.userId, firstProof.id));
  const [user] = await tx.select().from(users).where(eq(users.email, email));
  if (!user) throw noAccount();
  return user;
}

export function redeemMagicLink({ db, clock }: Services, token: string): Promise<NewSession> {
  const now = clock.now();
  return db.transaction(async tx => {
    const [link] = await tx
      .delete(magicLinks)
      .where(and(eq(magicLinks.tokenHash, hashToken(token)), gt(magicLinks.expiresAt, now)))
      .returning();
    if (!link) throw createHttpError(410, 'This link has expired or was used. Ask for a new one.');
    return startSession({ db: tx, clock }, await proveAddress(tx, link.email, now), 'link');
  });
}

export async function purgeMagicLinks({ db, clock }: Services): Promise<void> {
  await db.delete(magicLinks).where(lte(magicLinks.expiresAt, clock.now()));
}
