import { and, eq, inArray, not } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { z } from 'zod';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent, EventClass } from '../sport/event';
import { contests } from '../db/schema/contests';
import { batchedLookup } from '../db/batched-lookup';
import { eventSummary, eventSummarySchema } from '../events/event-summary';
import type { Services } from '../services';

const CONTEST_STATUSES = ['open', 'locked', 'live', 'final'] as const;

type StoredContest = typeof contests.$inferSelect;

export interface Contest extends StoredContest {
  archive: Archive;
  event: ArchivedEvent;
  status: (typeof CONTEST_STATUSES)[number];
}

export const contestSummarySchema = z
  .object({
    id: z.string(),
    eventId: z.string(),
    event: eventSummarySchema,
    status: z.enum(CONTEST_STATUSES),
    lockAt: z.iso.datetime(),
    classes: z.array(z.string()),
  })
  .meta({ id: 'ContestSummary' });

export type ContestSummary = z.infer<typeof contestSummarySchema>;

/** Times on the board lock the picks too, even before `lockAt`. A deleted event hides its contest. */
function contestOf(stored: StoredContest, archive: Archive, now: Date): Contest | undefined {
  const event = archive.event(stored.eventId);
  if (!event) return undefined;
  const waiting = now < stored.lockAt ? 'open' : 'locked';
  return {
    ...stored,
    archive,
    event,
    status: event.status === 'scheduled' ? waiting : event.status,
  };
}

const contestWithId = batchedLookup<number, StoredContest>(
  (db, ids) =>
    db
      .select()
      .from(contests)
      .where(and(inArray(contests.id, ids), not(contests.deleted))),
  ({ id }) => id,
);

export const noSuchContest = (): Error => createHttpError(404, 'There is no such contest.');

export async function requireContest(services: Services, id: number): Promise<Contest> {
  const stored = await contestWithId(services.db, id);
  const contest =
    stored && contestOf(stored, await services.publisher.archive(), services.clock.now());
  if (!contest) throw noSuchContest();
  return contest;
}

/** Those still to finish come first, soonest first. The finished follow, latest first. */
export async function listContests(
  services: Services,
  { deleted = false } = {},
): Promise<Contest[]> {
  const stored = await services.db
    .select()
    .from(contests)
    .where(eq(contests.deleted, deleted))
    .orderBy(contests.lockAt, contests.id);
  const archive = await services.publisher.archive();
  const all = stored.flatMap(each => contestOf(each, archive, services.clock.now()) ?? []);
  return [
    ...all.filter(({ status }) => status !== 'final'),
    ...all.filter(({ status }) => status === 'final').reverse(),
  ];
}

/** Time-only and fun classes have no winner to pick. */
export function contestClasses({ classes, driverIds }: ArchivedEvent): EventClass[] {
  return classes.filter(
    ({ counted, start, end }) =>
      counted && (driverIds[start] || driverIds.subarray(start, end).some(Boolean)),
  );
}

export function contestSummary({ id, event, status, lockAt }: Contest): ContestSummary {
  return {
    id: String(id),
    eventId: String(event.id),
    event: eventSummary(event),
    status,
    lockAt: lockAt.toISOString(),
    classes: contestClasses(event).map(({ code }) => code),
  };
}
