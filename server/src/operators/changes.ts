import { and, desc, eq, inArray, lt, or } from 'drizzle-orm';
import { z } from 'zod';
import { events } from '../db/schema/events';
import { operatorChanges, operators } from '../db/schema/operators';
import type { Services } from '../services';
import { FOLDER_OWNER, type Operator, operatorOf, operatorSchema, operatorView } from './operator';
import { eventsOf } from './scope';

type Needs = Pick<Services, 'db' | 'clock'>;

export interface Change {
  /** Like "Deleted contest 4". It names no driver, since a name can be withheld later. */
  summary: string;
  eventId?: number;
}

export const changeSchema = z
  .object({
    id: z.string(),
    by: operatorSchema,
    eventId: z.string().nullable(),
    eventName: z.string().nullable(),
    summary: z.string(),
    times: z.int().describe('How often it was made in a row, as a live file is.'),
    madeAt: z.iso.datetime().describe('The last time.'),
  })
  .meta({ id: 'OperatorChange' });
export type ChangeView = z.infer<typeof changeSchema>;

/** Written before a change, so that a crash cannot leave it with no record. Returns the row's ID. */
export async function recordAttempt(
  { db, clock }: Needs,
  by: Operator,
  { summary, eventId }: Change,
): Promise<number> {
  const [row] = await db
    .insert(operatorChanges)
    .values({
      summary: `Not confirmed: ${summary}`,
      eventId,
      operatorId: by.id,
      madeAt: clock.now(),
    })
    .returning({ id: operatorChanges.id });
  return row!.id;
}

/**
 * Puts what was changed in the place of its attempt. A change that repeats its event's last one is
 * counted on that row, so a live day stays short.
 */
export function recordChanges(
  { db, clock }: Needs,
  by: Operator,
  changes: Change[],
  attemptId?: number,
): Promise<void> {
  const made = { operatorId: by.id, madeAt: clock.now() };
  return db.transaction(async tx => {
    if (attemptId) await tx.delete(operatorChanges).where(eq(operatorChanges.id, attemptId));
    const eventIds = changes.flatMap(({ eventId }) => eventId ?? []);
    const latest = await tx
      .selectDistinctOn([operatorChanges.eventId])
      .from(operatorChanges)
      .where(inArray(operatorChanges.eventId, eventIds))
      .orderBy(operatorChanges.eventId, desc(operatorChanges.id));
    const lastOf = new Map(latest.map(row => [row.eventId, row]));
    const fresh = [];
    for (const change of changes) {
      const last = lastOf.get(change.eventId ?? 0);
      if (last?.operatorId === by.id && last.summary === change.summary) {
        const again = { ...made, times: last.times + 1 };
        await tx.update(operatorChanges).set(again).where(eq(operatorChanges.id, last.id));
      } else fresh.push({ ...change, ...made });
    }
    if (fresh.length) await tx.insert(operatorChanges).values(fresh);
  });
}

export interface ChangeQuery {
  eventId?: number;
  operatorId?: number;
  before?: number;
  limit: number;
}

/** Newest first. A club's operator sees what was done to their club's events, and what they did. */
export async function listChanges(
  { db }: Needs,
  reader: Operator,
  { eventId, operatorId, before, limit }: ChangeQuery,
): Promise<ChangeView[]> {
  const own = await eventsOf(db, reader);
  const rows = await db
    .select({ change: operatorChanges, by: operators, eventName: events.name })
    .from(operatorChanges)
    .leftJoin(events, eq(events.id, operatorChanges.eventId))
    .leftJoin(operators, eq(operators.id, operatorChanges.operatorId))
    .where(
      and(
        own
          ? or(
              inArray(operatorChanges.eventId, [...own]),
              eq(operatorChanges.operatorId, reader.id!),
            )
          : undefined,
        eventId === undefined ? undefined : eq(operatorChanges.eventId, eventId),
        operatorId === undefined ? undefined : eq(operatorChanges.operatorId, operatorId),
        before === undefined ? undefined : lt(operatorChanges.id, before),
      ),
    )
    .orderBy(desc(operatorChanges.id))
    .limit(limit);
  return rows.map(({ change, by, eventName }) => ({
    id: String(change.id),
    by: operatorView(by ? operatorOf(by) : FOLDER_OWNER),
    eventId: change.eventId === null ? null : String(change.eventId),
    eventName,
    summary: change.summary,
    times: change.times,
    madeAt: change.madeAt.toISOString(),
  }));
}
