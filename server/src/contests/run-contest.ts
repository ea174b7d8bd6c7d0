import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, max, not } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { contests } from '../db/schema/contests';
import { picks } from '../db/schema/picks';
import { requireEvent } from '../events/event-summary';
import type { Services } from '../services';
import {
  type Contest,
  contestClasses,
  listContests,
  noSuchContest,
  requireContest,
} from './contest';

export async function openContest(
  services: Services,
  eventId: number,
  lockAt: Date,
): Promise<Contest> {
  const event = requireEvent(await services.publisher.archive(), eventId);
  if (event.status !== 'scheduled' || !contestClasses(event).length) {
    throw createHttpError(
      409,
      'A contest needs a scheduled event with entrants. Import its entry list.',
    );
  }
  if (lockAt <= services.clock.now()) throw createHttpError(400, 'That lock time has passed.');
  const [opened] = await services.db
    .insert(contests)
    .values({ eventId, lockAt })
    .onConflictDoNothing()
    .returning();
  if (!opened) throw createHttpError(409, 'That event has a contest already.');
  return requireContest(services, opened.id);
}

/** With no time given, it locks now unless it has locked already. It never locks before a pick. */
export async function moveLock(services: Services, id: number, to?: Date): Promise<Contest> {
  const contest = await requireContest(services, id);
  await services.db.transaction(async tx => {
    // A pick holds this row too, so none comes between the last one and the lock.
    await tx.select().from(contests).where(eq(contests.id, id)).for('no key update');
    const [last] = await tx
      .select({ at: max(picks.updatedAt) })
      .from(picks)
      .where(eq(picks.contestId, id));
    const wanted = to ?? (contest.status === 'open' ? services.clock.now() : contest.lockAt);
    const lockAt = last?.at && last.at >= wanted ? addMilliseconds(last.at, 1) : wanted;
    await tx.update(contests).set({ lockAt }).where(eq(contests.id, id));
  });
  return requireContest(services, id);
}

export async function deleteContest({ db }: Services, id: number): Promise<void> {
  const deleted = await db
    .update(contests)
    .set({ deleted: true })
    .where(and(eq(contests.id, id), not(contests.deleted)))
    .returning();
  if (!deleted.length) throw noSuchContest();
}

export async function restoreContest(services: Services, id: number): Promise<Contest> {
  const contest = (await listContests(services, { deleted: true })).find(each => each.id === id);
  if (!contest) throw createHttpError(404, 'There is no such deleted contest.');
  const newer = (await listContests(services)).find(each => each.eventId === contest.eventId);
  if (newer)
    throw createHttpError(409, `Its event now has contest ${newer.id}. Delete that first.`);
  await services.db.update(contests).set({ deleted: false }).where(eq(contests.id, id));
  return requireContest(services, id);
}
