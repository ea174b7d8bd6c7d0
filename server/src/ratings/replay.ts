import { RESULT_STATUSES } from '@autocross/rules/event';
import { placesOf } from '@autocross/rules/places';
import type { EventClass } from '../sport/event';
import { classMsOf, type LoadedEvent } from '../store/loaded-event';
import { timeSlicer } from '../give-way';
import { rateField, START_RATING } from './elo';
import {
  addPredictions,
  EARLIER_EVENTS_NEEDED,
  type Predictions,
  type RatedField,
} from './predictions';

const FINISHED = RESULT_STATUSES.indexOf('finished');

/** The arrays are by row. A row that was not rated has NaN for its change. */
export interface EventRatings {
  event: LoadedEvent;
  before: Float64Array;
  delta: Float64Array;
  earlierEvents: Uint8Array;
  predictions: Predictions;
}

/** By driver ID. */
interface Standings {
  ratings: Float64Array;
  /** Counted only as far as a prediction needs. */
  eventsEntered: Uint8Array;
}

export interface Replay extends Standings {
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

/** Rates an event, and moves the standings on past it. */
function rateEvent(event: LoadedEvent, { ratings, eventsEntered }: Standings): EventRatings {
  const { driverIds, counting } = event;
  const size = driverIds.length;
  // One allocation for all three, since each costs more than rating a class.
  const buffer = new ArrayBuffer(size * 17);
  const before = new Float64Array(buffer, 0, size);
  const delta = new Float64Array(buffer, size * 8, size).fill(NaN);
  const earlierEvents = new Uint8Array(buffer, size * 16);
  for (let row = 0; row < size; row++) {
    before[row] = ratings[driverIds[row]!]!;
    earlierEvents[row] = eventsEntered[driverIds[row]!]!;
  }
  for (let row = 0; row < size; row++) {
    if (counting[row] && earlierEvents[row]! < EARLIER_EVENTS_NEEDED)
      eventsEntered[driverIds[row]!] = earlierEvents[row]! + 1;
  }
  const predictions = { pairs: 0, correct: 0 };
  for (const eventClass of event.classes) {
    const field = fieldOf(event, eventClass, before);
    addPredictions(predictions, field, earlierEvents);
    const after = rateField(field);
    for (let index = 0; index < after.length; index++) {
      const row = field.rows[index]!;
      delta[row] = after[index]! - before[row]!;
      ratings[driverIds[row]!]! += delta[row];
    }
  }
  return { event, before, delta, earlierEvents, predictions };
}

function undoEvent({ event, before, earlierEvents }: EventRatings, standings: Standings): void {
  const { driverIds } = event;
  for (let row = 0; row < driverIds.length; row++) {
    standings.ratings[driverIds[row]!] = before[row]!;
    standings.eventsEntered[driverIds[row]!] = earlierEvents[row]!;
  }
}

/** Rates history, oldest event first. An earlier replay is kept up to the first event that differs. */
export async function replay(
  events: readonly LoadedEvent[],
  lastDriverId: number,
  earlier?: Replay,
): Promise<Replay> {
  const giveWayIfDue = timeSlicer();
  const standings = {
    ratings: new Float64Array(lastDriverId + 1).fill(START_RATING),
    eventsEntered: new Uint8Array(lastDriverId + 1),
  };
  standings.ratings.set(earlier?.ratings ?? []);
  standings.eventsEntered.set(earlier?.eventsEntered ?? []);
  const rated = earlier?.events.slice() ?? [];
  const differs = rated.findIndex(({ event }, index) => event !== events[index]);
  while (differs >= 0 && rated.length > differs) {
    undoEvent(rated.pop()!, standings);
    if (rated.length % 100 === 0) await giveWayIfDue();
  }
  for (const event of events.slice(rated.length)) {
    rated.push(rateEvent(event, standings));
    const pause = giveWayIfDue();
    if (pause) await pause;
  }
  return { ...standings, events: rated };
}
