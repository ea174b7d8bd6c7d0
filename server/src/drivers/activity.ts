import { RESULT_STATUSES } from '@autocross/rules/event';
import { winsClass } from '@autocross/rules/finish';
import { addToTally, readTally, type Tally, TALLY_WIDTH } from '@autocross/rules/tally';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';
import { inSteps, type Steps } from '../archive/in-steps';
import { runningTotal, tableOfDrivers } from '../archive/running-total';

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

// A driver's numbers, after the tally. Events are held as their index plus 1, so that 0 is none.
const ENTRIES = TALLY_WIDTH;
const CAR = ENTRIES + 1;
const FIRST_EVENT = CAR + 1;
/** Three, latest first. */
const LATEST_EVENTS = FIRST_EVENT + 1;
/** A ring of the latest entries' classes. */
const CLASSES = LATEST_EVENTS + 3;
const CLASSES_KEPT = 10;
const WIDTH = CLASSES + CLASSES_KEPT;

function add(table: Int32Array, archive: Archive, event: ArchivedEvent, index: number): void {
  const counting = archive.countingRows(event);
  const { car, carClass, status, position, trophy } = archive.columnsOf(event);
  const { driverIds } = event;
  const thisEvent = index + 1;

  for (const { start, end } of event.classes) {
    for (let row = start; row < end; row++) {
      const at = driverIds[row]! * WIDTH;
      if (at === 0 || !counting[row]) continue;
      const latest = at + LATEST_EVENTS;
      if (table[latest] !== thisEvent) {
        table[latest + 2] = table[latest + 1]!;
        table[latest + 1] = table[latest]!;
      }
      table[latest] = thisEvent;
      table[at + FIRST_EVENT] ||= thisEvent;
      table[at + CLASSES + (table[at + ENTRIES]!++ % CLASSES_KEPT)] = carClass[row]!;
      if (car[row]) table[at + CAR] = car[row]!;
      const win = winsClass({ status: RESULT_STATUSES[status[row]!]!, position: position[row]! });
      addToTally(table, at, { event: thisEvent, win, trophy: trophy[row] === 1 });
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
    tally: id => readTally(table, id * WIDTH),
    firstEvent: id => eventIn(id, FIRST_EVENT),
    latestEvent: (id, nth) => eventIn(id, LATEST_EVENTS + nth - 1),
    latestIndex: (id, nth) => read(id, LATEST_EVENTS + nth - 1) - 1,
    usualClass,
    latestCar: id => archive.label(read(id, CAR)) || null,
  };
});
