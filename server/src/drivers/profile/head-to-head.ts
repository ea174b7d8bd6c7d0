import { RESULT_STATUSES } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
import type { ArchivedEvent, EventClass } from '../../sport/event';
import { appearancesOf, bestEntry, type Appearance } from './appearances';

const FINISHED = RESULT_STATUSES.indexOf('finished');
const ID_ENDINGS = 2048;

/** From the first driver's side. */
export const scorelineSchema = z
  .object({ ahead: z.int(), behind: z.int(), tied: z.int() })
  .meta({ id: 'Scoreline' });

export type Scoreline = z.infer<typeof scorelineSchema>;

/** An event that both drivers entered, with the best entry of each. */
export interface Meeting {
  event: ArchivedEvent;
  first: Entry;
  second: Entry;
}

export interface Scorelines {
  /** Events that both started, in any classes. */
  sharedEvents: number;
  /** By overall PAX position, in the events where both have one. */
  overall: Scoreline;
  /** By class position, in the classes that both started in. */
  inClass: Scoreline;
}

export interface HeadToHead extends Scorelines {
  /** Oldest first. */
  meetings: Meeting[];
}

export function headToHead(archive: Archive, firstId: number, secondId: number): HeadToHead {
  const firsts = appearancesOf(archive, firstId);
  const seconds = new Map(
    appearancesOf(archive, secondId).map(theirs => [theirs[0].event, theirs]),
  );
  const meetings = firsts.flatMap(ours => {
    const { event } = ours[0];
    const theirs = seconds.get(event);
    return theirs ? { event, first: bestEntry(ours), second: bestEntry(theirs) } : [];
  });
  return { ...scorelinesAgainst(archive, firsts, [secondId]).get(secondId)!, meetings };
}

/** Holds one driver against many in one pass over that driver's events, reading no other career. */
export function scorelinesAgainst(
  archive: Archive,
  appearances: readonly Appearance[],
  otherIds: readonly number[],
): Map<number, Scorelines> {
  const level = (): Scoreline => ({ ahead: 0, behind: 0, tied: 0 });
  const against = new Map(
    otherIds.map(id => [id, { sharedEvents: 0, overall: level(), inClass: level() }]),
  );
  const countingRowsIn = rowFinder(archive, otherIds);
  for (const entries of appearances) {
    const { event } = entries[0];
    const { status, position, overallPosition } = archive.columnsOf(event);
    const finishedIn = (rows: number[], within: EventClass): number[] =>
      rows.filter(row => holds(within, row) && status[row] === FINISHED);
    const ours = entries.map(entry => entry.row);
    for (const [id, theirs] of countingRowsIn(event)) {
      const scorelines = against.get(id)!;
      const { overall, inClass } = scorelines;
      scorelines.sharedEvents++;
      const overallOrder = bestPlace(overallPosition, ours) - bestPlace(overallPosition, theirs);
      if (Number.isFinite(overallOrder)) score(overall, overallOrder);

      const shared = entries.find(our => theirs.some(row => holds(our.class, row)))?.class;
      if (!shared) continue;
      const classOrder =
        bestPlace(position, finishedIn(ours, shared)) -
        bestPlace(position, finishedIn(theirs, shared));
      // Any place beats none, but two drivers with none have no order.
      if (!Number.isNaN(classOrder)) score(inClass, classOrder);
    }
  }
  return against;
}

/** Finds the counting rows of these drivers in an event. */
function rowFinder(
  archive: Archive,
  ids: readonly number[],
): (event: ArchivedEvent) => Map<number, number[]> {
  // A career's events hold a hundred thousand rows. An ID's last bits rule nearly all of them out.
  const endings = new Uint8Array(ID_ENDINGS);
  for (const id of ids) endings[id % ID_ENDINGS] = 1;
  return event => {
    const { driverIds } = event;
    const counting = archive.countingRows(event);
    const rows = [];
    for (let row = 0; row < driverIds.length; row++) {
      const id = driverIds[row]!;
      if (endings[id % ID_ENDINGS] && ids.includes(id) && counting[row]) rows.push(row);
    }
    return groupBy(rows, row => driverIds[row]!);
  };
}

function holds({ start, end }: EventClass, row: number): boolean {
  return row >= start && row < end;
}

/** Infinity when none of the rows was placed. */
function bestPlace(places: ArrayLike<number>, rows: readonly number[]): number {
  let best = Infinity;
  for (const row of rows) best = Math.min(best, places[row] || Infinity);
  return best;
}

function score(scoreline: Scoreline, order: number): void {
  if (order < 0) scoreline.ahead++;
  else if (order > 0) scoreline.behind++;
  else scoreline.tied++;
}
