import { and, eq, inArray, sql } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { holdUser } from '../accounts/hold-user';
import { resultNumberOf } from '../archive/result-id';
import type { Database } from '../db/database';
import { contests } from '../db/schema/contests';
import { picks } from '../db/schema/picks';
import type { Services } from '../services';
import { contestClasses, requireContest } from './contest';

export type Pick = Omit<typeof picks.$inferSelect, 'userId'>;

export function picksOf(db: Database, userId: number, contestId?: number): Promise<Pick[]> {
  const { classCode, driverId, resultNumber, updatedAt } = picks;
  return db
    .select({ contestId: picks.contestId, classCode, driverId, resultNumber, updatedAt })
    .from(picks)
    .where(and(eq(picks.userId, userId), contestId ? eq(picks.contestId, contestId) : undefined));
}

export async function savePick(
  services: Services,
  userId: number,
  wanted: Omit<Pick, 'resultNumber' | 'updatedAt'>,
): Promise<Pick> {
  const locked = createHttpError(423, 'Picks locked');
  const { id, archive, event, status } = await requireContest(services, wanted.contestId);
  if (status !== 'open') throw locked;
  const eventClass = contestClasses(event).find(
    ({ code }) => code === wanted.classCode.toUpperCase(),
  );
  if (!eventClass) throw createHttpError(404, 'The contest has no such class.');
  const driver = archive.driver(wanted.driverId);
  const row = driver ? event.driverIds.indexOf(driver.id, eventClass.start) : -1;
  if (!driver || row < 0 || row >= eventClass.end) {
    throw createHttpError(400, `That driver is not entered in ${eventClass.code}.`);
  }

  return services.db.transaction(async tx => {
    await holdUser(tx, userId);
    // The clock is read again with the contest's row held, so a pick that waited cannot be late.
    const [contest] = await tx
      .update(contests)
      .set({ revision: sql`${contests.revision} + 1` })
      .where(eq(contests.id, id))
      .returning();
    const pick = {
      contestId: id,
      classCode: eventClass.code,
      driverId: driver.id,
      resultNumber: resultNumberOf({ event, row }),
      updatedAt: services.clock.now(),
    };
    if (!contest || pick.updatedAt >= contest.lockAt) throw locked;
    await tx
      .insert(picks)
      .values({ ...pick, userId })
      .onConflictDoUpdate({ target: [picks.contestId, picks.classCode, picks.userId], set: pick });
    return pick;
  });
}

/** For when a player's name changes or their account goes: their standings are worked out again. */
export async function noteChangedPlayer(tx: Database, userId: number): Promise<void> {
  const played = tx.select({ id: picks.contestId }).from(picks).where(eq(picks.userId, userId));
  await tx
    .update(contests)
    .set({ playersRevision: sql`${contests.playersRevision} + 1` })
    .where(inArray(contests.id, played));
}
