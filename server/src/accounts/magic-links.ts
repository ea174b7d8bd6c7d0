import { MAGIC_LINK_MINUTES } from '@autocross/rules/account';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';
import createHttpError from 'http-errors';
import type { Database } from '../db/database';
import { magicLinks } from '../db/schema/magic-links';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import type { Services } from '../services';
import { publicUrlOf } from '../settings';
import { hashToken, newToken } from '../tokens';
import { noAccount } from './no-account';
import { type NewSession, startSession, type User } from './sessions';
import { userWithEmail } from './user-with-email';

/** What a link does besides signing in. */
export interface LinkEffects {
  newAccount: boolean;
  passwordDropped: boolean;
}

/**
 * Anyone can sign up with an address that is not theirs, so its first proof drops the password
 * and sessions from before.
 */
function effectsOn(user: User | undefined): LinkEffects {
  return {
    newAccount: !user,
    passwordDropped: Boolean(user?.passwordHash && !user.emailProvenAt),
  };
}

async function newLink({ db, clock, settings }: Services, email: string): Promise<string> {
  const token = newToken();
  const expiresAt = addMinutes(clock.now(), MAGIC_LINK_MINUTES);
  await db.insert(magicLinks).values({ tokenHash: hashToken(token), email, expiresAt });
  return `${publicUrlOf(settings)}/magic-link?token=${token}`;
}

function mailText(link: string, { newAccount, passwordDropped }: LinkEffects): string {
  return [
    newAccount
      ? 'This address has no account on Autocross Results Tracker. Open this link to make a new one:'
      : 'Open this link to sign in to Autocross Results Tracker:',
    link,
    passwordDropped &&
      'As your first link, it also removes your password and signs your other devices out. You can set a new password straight away.',
    `It works once, for ${MAGIC_LINK_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export async function sendMagicLink(services: Services, email: string): Promise<LinkEffects> {
  const { db, mailer } = services;
  if (!mailer) throw createHttpError(404, 'This server sends no e-mail. Use a password.');
  const effects = effectsOn(await userWithEmail(db, email));
  const text = mailText(await newLink(services, email), effects);
  try {
    await mailer.send({ to: email, subject: 'Your sign-in link', text });
  } catch (cause) {
    throw createHttpError(503, 'The e-mail could not be sent. Try again, or use a password.', {
      cause,
    });
  }
  return effects;
}

/** For the operator to pass on. A mistyped address is refused, and makes no account. */
export async function linkToAccount(services: Services, email: string): Promise<string> {
  if (!(await userWithEmail(services.db, email))) throw noAccount();
  return newLink(services, email);
}

export async function voidLinks(tx: Database, email: string): Promise<void> {
  await tx.delete(magicLinks).where(eq(magicLinks.email, email));
}

/** The address's account, made if need be. */
async function proveAddress(
  tx: Database,
  email: string,
  now: Date,
): Promise<LinkEffects & { user: User }> {
  const [made] = await tx
    .insert(users)
    .values({ email, createdAt: now, emailProvenAt: now })
    .onConflictDoNothing()
    .returning();
  if (made) return { user: made, ...effectsOn(undefined) };

  const [user] = await tx.select().from(users).where(eq(users.email, email)).for('no key update');
  if (!user) throw noAccount();
  if (user.emailProvenAt) return { user, ...effectsOn(user) };
  const proven = { emailProvenAt: now, passwordHash: null };
  await tx.update(users).set(proven).where(eq(users.id, user.id));
  await tx.delete(sessions).where(eq(sessions.userId, user.id));
  return { user: { ...user, ...proven }, ...effectsOn(user) };
}

/** Spends the link, and the address's other links with it. */
export function redeemMagicLink(
  { db, clock }: Services,
  token: string,
): Promise<NewSession & LinkEffects> {
  const now = clock.now();
  const isLive = and(eq(magicLinks.tokenHash, hashToken(token)), gt(magicLinks.expiresAt, now));
  const spent = createHttpError(410, 'This link has expired or was used. Ask for a new one.');
  return db.transaction(async tx => {
    const [link] = await tx.select().from(magicLinks).where(isLive);
    if (!link) throw spent;
    const { user, ...effects } = await proveAddress(tx, link.email, now);
    // Asked again with the user's row held, so that of two links at once only one works.
    if (!(await tx.$count(magicLinks, isLive))) throw spent;
    await voidLinks(tx, link.email);
    return { ...(await startSession({ db: tx, clock }, user, 'link')), ...effects };
  });
}

export async function purgeMagicLinks({ db, clock }: Services): Promise<void> {
  await db.delete(magicLinks).where(lte(magicLinks.expiresAt, clock.now()));
}
