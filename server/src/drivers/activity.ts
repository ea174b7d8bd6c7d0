import { RESULT_STATUSES } from '@autocross/rules/event';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';
import { inSteps, type Steps } from '../archive/in-steps';
import { runningTotal, tableOfDrivers } from '../archive/running-total';
import { type Tally, tallyFrom, winsClass } from './tally';

/**
 * Every driver's counting entries in sum. Fifty search results can hold ten thousand entries, far
 * too many to read for each keystroke.
 */
export interface Activity {
  tally(driverId: number): Tally;
  firstEvent(driverId: number): ArchivedEvent | undefined;
  /** The driver's nth latest event, from 1 to 3. An event entered twice is one event. */
  latestEvent(driverId: number, nth: number): ArchivedEvent | undefined;
  /** Where that event is among the archive's, or −1. */
  latestIndex(driverId: number, nth: number): number;
  /** The car class most often driven in the latest ten entries; the later one on a tie. */
  usualClass(driverId: number): string | null;
  latestCar(driverId: number): string | null;
}

// A driver's numbers. Events are held as their index plus 1, so that 0 is none.
const EVENTS = 0;
const WINS = 1;
const OPPOSED_WINS = 2;
const TROPHIES = 3;
const ENTRIES = 4;
const CAR = 5;
const FIRST_EVENT = 6;
const LAST_WIN = 7;
const LAST_OPPOSED_WIN = 8;
/** Three, latest first. */
const LATEST_EVENTS = 9;
/** A ring of the latest entries' classes. */
const CLASSES = 12;
const CLASSES_KEPT = 10;
const WIDTH = CLASSES + CLASSES_KEPT;

function add(table: Int32Array, archive: Archive, event: ArchivedEvent, index: number): void {
  const counting = archive.countingRows(event);
  const { car, carClass, status, position, trophy } = archive.columnsOf(event);
  const { driverIds } = event;
  const thisEvent = index + 1;
  const countOnce = (count: number, last: number): void => {
    if (table[last] !== thisEvent) table[count]!++;
    table[last] = thisEvent;
  };

  for (const { start, end, fieldSize } of event.classes) {
    for (let row = start; row < end; row++) {
      const at = driverIds[row]! * WIDTH;
      if (at === 0 || !counting[row]) continue;
      const latest = at + LATEST_EVENTS;
      if (table[latest] !== thisEvent) {
        table[latest + 2] = table[latest + 1]!;
        table[latest + 1] = table[latest]!;
      }
      countOnce(at + EVENTS, latest);
      table[at + FIRST_EVENT] ||= thisEvent;
      table[at + TROPHIES]! += trophy[row]!;
      table[at + CLASSES + (table[at + ENTRIES]!++ % CLASSES_KEPT)] = carClass[row]!;
      if (car[row]) table[at + CAR] = car[row]!;
      if (!winsClass(RESULT_STATUSES[status[row]!]!, position[row]!)) continue;
      countOnce(at + WINS, at + LAST_WIN);
      if (fieldSize > 1) countOnce(at + OPPOSED_WINS, at + LAST_OPPOSED_WIN);
    }
  }
}

const tableOf = runningTotal<Int32Array>({
  start: (archive, from) => tableOfDrivers(archive, WIDTH, from),
  add,
});

export const activityOf = inSteps(function* (archive: Archive): Steps<Activity> {
  const table = yield* tableOf(archive);
  const read = (id: number, field: number): number => table[id * WIDTH + field] ?? 0;
  const eventIn = (id: number, field: number): ArchivedEvent | undefined =>
    read(id, field) ? archive.events[read(id, field) - 1] : undefined;

  function usualClass(id: number): string | null {
    const entries = read(id, ENTRIES);
    const kept = Math.min(entries, CLASSES_KEPT);
    let usual = 0;
    let most = 0;
    for (let back = 0; back < kept - most; back++) {
      const label = read(id, CLASSES + ((entries - 1 - back) % CLASSES_KEPT));
      let count = 0;
      for (let slot = 0; slot < kept; slot++) if (read(id, CLASSES + slot) === label) count++;
      if (count <= most) continue;
      usual = label;
      most = count;
    }
    return kept > 0 ? archive.label(usual) : null;
  }

  return {
    tally: id =>
      tallyFrom(read(id, EVENTS), read(id, WINS), read(id, OPPOSED_WINS), read(id, TROPHIES)),
    firstEvent: id => eventIn(id, FIRST_EVENT),
    latestEvent: (id, nth) => eventIn(id, LATEST_EVENTS + nth - 1),
    latestIndex: (id, nth) => read(id, LATEST_EVENTS + nth - 1) - 1,
    usualClass,
    latestCar: id => archive.label(read(id, CAR)) || null,
  };
});
