import { and, eq, gt, isNull, or } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { z } from 'zod';
import { invitations, operators, operatorTokens } from '../db/schema/operators';
import type { Services } from '../services';
import { type Operator, operatorOf, operatorSchema, operatorView } from './operator';

type Needs = Pick<Services, 'db' | 'clock'>;

export const listedOperatorSchema = operatorSchema.extend({
  id: z.string(),
  status: z.enum(['invited', 'expired', 'active', 'withdrawn']),
  invitedAt: z.iso.datetime(),
  devices: z.int().describe('Browsers and laptops that hold a token.'),
});
export type ListedOperator = z.infer<typeof listedOperatorSchema>;

function statusOf(row: typeof operators.$inferSelect, invited: boolean): ListedOperator['status'] {
  if (row.withdrawnAt) return 'withdrawn';
  if (row.joinedAt) return 'active';
  return invited ? 'invited' : 'expired';
}

/** Oldest first. */
export async function listOperators({ db, clock }: Needs): Promise<ListedOperator[]> {
  const isOpen = and(
    eq(invitations.operatorId, operators.id),
    gt(invitations.expiresAt, clock.now()),
  );
  const rows = await db
    .select({
      row: operators,
      open: db.$count(invitations, isOpen),
      devices: db.$count(operatorTokens, eq(operatorTokens.operatorId, operators.id)),
    })
    .from(operators)
    .orderBy(operators.id);
  return rows.map(({ row, open, devices }) => ({
    ...operatorView(operatorOf(row)),
    id: String(row.id),
    status: statusOf(row, open > 0),
    invitedAt: row.invitedAt.toISOString(),
    devices,
  }));
}

/** Ends their tokens, and the unused invitations that they made, by which they could come back. */
export function withdraw({ db, clock }: Needs, id: number): Promise<Operator> {
  return db.transaction(async tx => {
    const [row] = await tx
      .update(operators)
      .set({ withdrawnAt: clock.now() })
      .where(and(eq(operators.id, id), isNull(operators.withdrawnAt)))
      .returning();
    if (!row) throw createHttpError(404, 'There is no such operator, or they were withdrawn.');
    await tx.delete(operatorTokens).where(eq(operatorTokens.operatorId, id));
    await tx
      .delete(invitations)
      .where(or(eq(invitations.operatorId, id), eq(invitations.madeBy, id)));
    return operatorOf(row);
  });
}
