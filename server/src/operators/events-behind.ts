import { eq } from 'drizzle-orm';
import { parseResultId } from '../archive/result-id';
import { contests } from '../db/schema/contests';
import { driverRulings } from '../db/schema/driver-rulings';
import { originals } from '../db/schema/originals';
import { resultEdits } from '../db/schema/result-edits';
import type { Services } from '../services';
import { eventsOfDrivers, eventsOfRuling } from './scope';

// The events that a call touches, by the kind of thing that its `id` names.

type EventsBehind = (input: { id: number }, services: Services) => Promise<number[]>;

export const itsEvent = ({ id }: { id: number }): number[] => [id];

export const resultsEvent = ({ id }: { id: string }): number[] => [parseResultId(id).eventId];

function eventOfRow(table: typeof contests | typeof originals | typeof resultEdits): EventsBehind {
  return async ({ id }, { db }) => {
    const rows = await db.select({ eventId: table.eventId }).from(table).where(eq(table.id, id));
    return rows.map(({ eventId }) => eventId);
  };
}

export const contestsEvent = eventOfRow(contests);
export const originalsEvent = eventOfRow(originals);
export const editsEvent = eventOfRow(resultEdits);

export const driversEvents: EventsBehind = async ({ id }, { publisher }) =>
  eventsOfDrivers(await publisher.archive(), [id]);

export const rulingsEvents: EventsBehind = async ({ id }, { db, publisher }) => {
  const [ruling] = await db.select().from(driverRulings).where(eq(driverRulings.id, id));
  return ruling ? eventsOfRuling(await publisher.archive(), ruling) : [];
};
