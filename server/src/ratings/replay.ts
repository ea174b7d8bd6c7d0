import { RESULT_STATUSES } from '@autocross/rules/event';
import type { EventClass, RatedField } from '../archive/archive';
import { classMsOf, type LoadedEvent } from '../archive/loaded-event';
import { pacer } from '../archive/pacer';
import { rateField, START_RATING } from './elo';
import { placesOf } from './places';

const FINISHED = RESULT_STATUSES.indexOf('finished');

/** By row. A row that was not rated has NaN for its change. */
export interface EventRatings {
  before: Float64Array;
  delta: Float64Array;
}

export interface Replay {
  /** By driver ID. */
  ratings: Float64Array;
  /** In the order of the events. */
  events: EventRatings[];
}

/** An event whose drivers arrive with the same ratings as last time need not be rated again. */
const lastRated = new WeakMap<LoadedEvent, EventRatings>();

/** A class's named finishers. A driver who entered it twice is rated on the better entry. */
function ratedRows(event: LoadedEvent, { start, end }: EventClass): number[] {
  const { lineup, driverIds, counting } = event;
  const rows: number[] = [];
  for (let row = start; row < end; row++) {
    const finished = counting[row] && lineup.status[row] === FINISHED && lineup.position[row];
    if (finished && driverIds[row] && driverIds.indexOf(driverIds[row]!, start) === row)
      rows.push(row);
  }
  return rows;
}

export function fieldOf(
  event: LoadedEvent,
  eventClass: EventClass,
  before: Float64Array,
): RatedField {
  const rows = ratedRows(event, eventClass);
  return {
    rows,
    ratings: rows.map(row => before[row]!),
    places: placesOf(rows.map(row => classMsOf(event, eventClass, row))),
  };
}

function rateEvent(event: LoadedEvent, ratings: Float64Array): EventRatings {
  const { driverIds } = event;
  const before = new Float64Array(driverIds.length);
  const delta = new Float64Array(driverIds.length).fill(NaN);
  for (let row = 0; row < driverIds.length; row++) before[row] = ratings[driverIds[row]!]!;
  for (const eventClass of event.classes) {
    const field = fieldOf(event, eventClass, before);
    const after = rateField(field);
    field.rows.forEach((row, index) => (delta[row] = after[index]! - before[row]!));
  }
  return { before, delta };
}

function stillHolds(
  { before }: EventRatings,
  driverIds: Int32Array,
  ratings: Float64Array,
): boolean {
  for (let row = 0; row < driverIds.length; row++) {
    if (before[row] !== ratings[driverIds[row]!]) return false;
  }
  return true;
}

function applyEvent(event: LoadedEvent, ratings: Float64Array): EventRatings {
  const { driverIds } = event;
  const last = lastRated.get(event);
  const rated = last && stillHolds(last, driverIds, ratings) ? last : rateEvent(event, ratings);
  if (rated !== last) lastRated.set(event, rated);
  for (let row = 0; row < driverIds.length; row++)
    ratings[driverIds[row]!]! += rated.delta[row] || 0;
  return rated;
}

/** Rates all of history, oldest event first. */
export async function replay(
  events: readonly LoadedEvent[],
  lastDriverId: number,
): Promise<Replay> {
  const pace = pacer();
  const ratings = new Float64Array(lastDriverId + 1).fill(START_RATING);
  const rated: EventRatings[] = [];
  for (const event of events) {
    rated.push(applyEvent(event, ratings));
    await pace();
  }
  return { ratings, events: rated };
}
