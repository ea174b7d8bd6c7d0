import { addDays } from 'date-fns/addDays';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { z } from 'zod';
import { invitations, operators, operatorTokens } from '../db/schema/operators';
import type { Services } from '../services';
import { publicUrlOf } from '../settings';
import { hashToken, newToken } from '../tokens';
import { type Operator, operatorOf, operatorSchema, operatorView } from './operator';
import { eventsOf } from './scope';

const INVITATION_DAYS = 7;

type Needs = Pick<Services, 'db' | 'clock' | 'settings'>;

export const invitationSchema = z
  .object({
    operator: operatorSchema,
    link: z.string().describe('It is not shown again. Its secret follows `#invite=`.'),
    expiresAt: z.iso.datetime(),
    events: z.int().nullable().describe('How many their club has. None may mean a misspelt club.'),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

/** The secret is in the fragment, which reaches no server's log and no mail scanner's request. */
async function issue(
  { db, clock, settings }: Needs,
  operator: Operator,
  by: Operator,
): Promise<Invitation> {
  const secret = newToken();
  const expiresAt = addDays(clock.now(), INVITATION_DAYS);
  await db
    .insert(invitations)
    .values({ secretHash: hashToken(secret), operatorId: operator.id!, madeBy: by.id, expiresAt });
  return {
    operator: operatorView(operator),
    link: `${publicUrlOf(settings)}/operator/#invite=${secret}`,
    expiresAt: expiresAt.toISOString(),
    events: (await eventsOf(db, operator))?.size ?? null,
  };
}

export function invite(
  services: Needs,
  by: Operator,
  { name, club }: { name?: string; club?: string | null },
): Promise<Invitation> {
  return services.db.transaction(async db => {
    const row = { name, club, invitedAt: services.clock.now() };
    const [operator] = await db.insert(operators).values(row).returning();
    return issue({ ...services, db }, operatorOf(operator!), by);
  });
}

const inGoodStanding = (id: number): ReturnType<typeof and> =>
  and(eq(operators.id, id), isNull(operators.withdrawnAt));

/** Lets an operator in on one more device. It takes the place of their unused invitation. */
export function inviteAgain(services: Needs, by: Operator, id: number): Promise<Invitation> {
  return services.db.transaction(async db => {
    const [operator] = await db.select().from(operators).where(inGoodStanding(id)).for('update');
    if (!operator) throw createHttpError(404, 'There is no such operator, or they were withdrawn.');
    await db.delete(invitations).where(eq(invitations.operatorId, id));
    return issue({ ...services, db }, operatorOf(operator), by);
  });
}

export function redeemInvitation(
  { db, clock }: Needs,
  secret: string,
): Promise<{ token: string; operator: Operator }> {
  const now = clock.now();
  return db.transaction(async tx => {
    const [used] = await tx
      .delete(invitations)
      .where(and(eq(invitations.secretHash, hashToken(secret)), gt(invitations.expiresAt, now)))
      .returning();
    const [operator] = await tx
      .update(operators)
      .set({ joinedAt: sql`coalesce(${operators.joinedAt}, ${now.toISOString()})` })
      .where(inGoodStanding(used?.operatorId ?? 0))
      .returning();
    if (!operator) {
      throw createHttpError(410, 'This invitation has been used or has expired. Ask for another.');
    }
    const token = newToken();
    await tx
      .insert(operatorTokens)
      .values({ tokenHash: hashToken(token), operatorId: operator.id, createdAt: now });
    return { token, operator: operatorOf(operator) };
  });
}

export async function purgeInvitations({ db, clock }: Needs): Promise<void> {
  await db.delete(invitations).where(lte(invitations.expiresAt, clock.now()));
}
