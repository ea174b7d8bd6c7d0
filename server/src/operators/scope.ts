import { inArray } from 'drizzle-orm';
import createHttpError from 'http-errors';
import type { Archive } from '../archive/archive';
import type { Database } from '../db/database';
import { events } from '../db/schema/events';
import { resultsNamedIn, type Ruling } from '../identity/ruling';
import type { Services } from '../services';
import { becomesNational, isWithin, NATIONAL_IS_OWNERS } from '../sport/club';
import type { EventDetails } from '../sport/event';
import type { GivenDetails } from '../sport/given-details';
import type { Operator } from './operator';

/** Deleted events too, since they can be restored. */
async function eventsWithin(db: Database, club: string): Promise<Set<number>> {
  const regions = await db.selectDistinct({ region: events.region }).from(events);
  const spellings = regions.filter(row => isWithin(club, row)).map(({ region }) => region);
  const rows = await db
    .select({ id: events.id })
    .from(events)
    .where(inArray(events.region, spellings));
  return new Set(rows.map(({ id }) => id));
}

/** The IDs of the events that they may touch, or null for all. */
export async function eventsOf(db: Database, { club }: Operator): Promise<Set<number> | null> {
  return club === null ? null : eventsWithin(db, club);
}

/** What belongs to no event is an owner's alone. */
function covers(own: ReadonlySet<number> | null, eventIds: readonly number[]): boolean {
  return !own || (eventIds.length > 0 && eventIds.every(id => own.has(id)));
}

export async function requireOwnEvents(
  db: Database,
  operator: Operator,
  eventIds: readonly number[],
): Promise<void> {
  if (covers(await eventsOf(db, operator), eventIds)) return;
  throw createHttpError(403, `That reaches beyond the events of ${operator.club}. Ask the owner.`);
}

/** The items that touch none but the operator's events. */
export async function onlyOwn<Item>(
  db: Database,
  operator: Operator,
  items: readonly Item[],
  eventsBehind: (item: Item) => readonly number[],
): Promise<Item[]> {
  const own = await eventsOf(db, operator);
  return items.filter(item => !own || covers(own, eventsBehind(item)));
}

export function requireClubsDetails(
  { club }: Operator,
  { region, level }: GivenDetails,
  event: EventDetails | undefined,
): void {
  if (region !== undefined && !isWithin(club, { region }))
    throw createHttpError(403, `Only the owner can give an event to another club than ${club}.`);
  if (club !== null && becomesNational(level, event?.level))
    throw createHttpError(403, NATIONAL_IS_OWNERS);
}

/** A ruling on a driver touches every event that they entered. */
export function eventsOfDrivers(archive: Archive, driverIds: readonly number[]): number[] {
  return driverIds.flatMap(id => {
    const entered = archive.entriesOf(archive.driver(id)?.id ?? 0).map(({ event }) => event.id);
    // No event has this ID, so a driver with no entries is no club's.
    return entered.length ? entered : [0];
  });
}

/** Those of its drivers as they are now, and of the results that it has parted from them. */
export function eventsOfRuling(archive: Archive, { driverIds, decision }: Ruling): number[] {
  const marked = resultsNamedIn(decision).map(({ eventId }) => eventId);
  return [...eventsOfDrivers(archive, driverIds), ...marked];
}

/** Whether an operator may see a driver's evidence: all of the driver's results are their club's. */
export async function driverFilter(
  { db, publisher }: Pick<Services, 'db' | 'publisher'>,
  operator: Operator,
): Promise<(driver: { id: number }) => boolean> {
  const [own, archive] = [await eventsOf(db, operator), await publisher.archive()];
  return ({ id }) => !own || covers(own, eventsOfDrivers(archive, [id]));
}
