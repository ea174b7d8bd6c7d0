import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { operators, operatorTokens } from '../db/schema/operators';
import { hashToken } from '../tokens';

/** Whoever calls the operator API. */
export interface Operator {
  /** Null for the data folder's token. */
  id: number | null;
  name: string;
  /** The only club whose events they may touch. Null for an owner, who may do everything. */
  club: string | null;
}

export const FOLDER_OWNER: Operator = { id: null, name: 'The owner', club: null };

export const operatorSchema = z
  .object({
    id: z.string().nullable().describe("Null for the data folder's token."),
    name: z.string(),
    club: z.string().nullable().describe('Null for an owner, who may do everything.'),
  })
  .meta({ id: 'Operator' });
export type OperatorView = z.infer<typeof operatorSchema>;

export function operatorView({ id, name, club }: Operator): OperatorView {
  return { id: id === null ? null : String(id), name, club };
}

export function operatorOf({ id, name, club }: typeof operators.$inferSelect): Operator {
  return { id, name: name ?? `Operator ${id}`, club };
}

/** Read at every request, so that a withdrawal holds at once in every process. */
export async function operatorWithToken(
  db: Database,
  token: string,
): Promise<Operator | undefined> {
  const [row] = await db
    .select({ operator: operators })
    .from(operatorTokens)
    .innerJoin(operators, eq(operators.id, operatorTokens.operatorId))
    .where(eq(operatorTokens.tokenHash, hashToken(token)));
  return row && !row.operator.withdrawnAt ? operatorOf(row.operator) : undefined;
}

export async function endToken(db: Database, token: string): Promise<void> {
  await db.delete(operatorTokens).where(eq(operatorTokens.tokenHash, hashToken(token)));
}
