import { RESULT_STATUSES } from '@autocross/rules/event';
import { placesOf } from '@autocross/rules/places';
import type { EventClass, RatedField } from '../archive/archive';
import { classMsOf, type LoadedEvent } from '../archive/loaded-event';
import { pacer } from '../archive/pacer';
import { rateField, START_RATING } from './elo';

const FINISHED = RESULT_STATUSES.indexOf('finished');

/** By row. A row that was not rated has NaN for its change. */
export interface EventRatings {
  event: LoadedEvent;
  before: Float64Array;
  delta: Float64Array;
}

export interface Replay {
  /** By driver ID. */
  ratings: Float64Array;
  /** In date order. */
  events: EventRatings[];
}

function enteredAbove(driverIds: Int32Array, start: number, row: number): boolean {
  for (let above = start; above < row; above++)
    if (driverIds[above] === driverIds[row]) return true;
  return false;
}

/** A class's named finishers. A driver who entered it twice is rated on the better entry. */
export function fieldOf(
  event: LoadedEvent,
  eventClass: EventClass,
  before: Float64Array,
): RatedField {
  const { driverIds, counting } = event;
  const { status, position } = event.lineup;
  const rows: number[] = [];
  const ratings: number[] = [];
  const times: number[] = [];
  for (let row = eventClass.start; row < eventClass.end; row++) {
    const finished = counting[row] && status[row] === FINISHED && position[row];
    if (!finished || !driverIds[row] || enteredAbove(driverIds, eventClass.start, row)) continue;
    rows.push(row);
    ratings.push(before[row]!);
    times.push(classMsOf(event, eventClass, row));
  }
  return { rows, ratings, places: placesOf(times) };
}

/** Rates an event, and moves `ratings` on past it. */
function rateEvent(event: LoadedEvent, ratings: Float64Array): EventRatings {
  const { driverIds } = event;
  const both = new Float64Array(driverIds.length * 2).fill(NaN);
  const [before, delta] = [both.subarray(0, driverIds.length), both.subarray(driverIds.length)];
  for (let row = 0; row < driverIds.length; row++) before[row] = ratings[driverIds[row]!]!;
  for (const eventClass of event.classes) {
    const field = fieldOf(event, eventClass, before);
    const after = rateField(field);
    for (let index = 0; index < after.length; index++) {
      const row = field.rows[index]!;
      delta[row] = after[index]! - before[row]!;
      ratings[driverIds[row]!]! += delta[row];
    }
  }
  return { event, before, delta };
}

function undoEvent({ event: { driverIds }, before }: EventRatings, ratings: Float64Array): void {
  for (let row = 0; row < driverIds.length; row++) ratings[driverIds[row]!] = before[row]!;
}

/** Rates history, oldest event first. An earlier replay is kept up to the first event that differs. */
export async function replay(
  events: readonly LoadedEvent[],
  lastDriverId: number,
  earlier?: Replay,
): Promise<Replay> {
  const pace = pacer();
  const ratings = new Float64Array(lastDriverId + 1).fill(START_RATING);
  const rated = earlier?.events.slice() ?? [];
  ratings.set(earlier?.ratings ?? []);
  const differs = rated.findIndex(({ event }, index) => event !== events[index]);
  while (differs >= 0 && rated.length > differs) {
    undoEvent(rated.pop()!, ratings);
    if (rated.length % 100 === 0) await pace();
  }
  for (const event of events.slice(rated.length)) {
    rated.push(rateEvent(event, ratings));
    const pause = pace();
    if (pause) await pause;
  }
  return { ratings, events: rated };
}
