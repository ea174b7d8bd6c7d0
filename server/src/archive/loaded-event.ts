import { RESULT_STATUSES } from '@autocross/rules/event';
import type { ArchivedEvent, EventClass } from './archive';
import type { Lineup } from './lineup';

const DNS = RESULT_STATUSES.indexOf('dns');

export interface LoadedEvent extends ArchivedEvent {
  /** A hash of the results. It orders events that nothing else tells apart. */
  fingerprint: string;
  lineup: Lineup;
  counting: Uint8Array;
}

export type StoredEvent = Omit<
  LoadedEvent,
  'classes' | 'entrantCount' | 'overallFieldSize' | 'counting'
>;

export function loadEvent(stored: StoredEvent, labels: readonly string[]): LoadedEvent {
  const { lineup } = stored;
  const final = stored.status === 'final';
  const counting = new Uint8Array(lineup.status.length);
  const classes: EventClass[] = [];
  let entrantCount = 0;
  let overallFieldSize = 0;
  let row = 0;
  for (let index = 0; index < lineup.classEnd.length; index++) {
    const start = row;
    const end = lineup.classEnd[index]!;
    const counted = lineup.classCounted[index] === 1;
    let fieldSize = 0;
    for (; row < end; row++) {
      if (lineup.overallPosition[row]) overallFieldSize++;
      if (lineup.status[row] === DNS) continue;
      fieldSize++;
      if (counted && final && stored.rated) counting[row] = 1;
    }
    entrantCount += final ? fieldSize : end - start;
    classes.push({
      code: labels[lineup.classCode[index]!]!,
      name: labels[lineup.className[index]!]!,
      counted,
      indexed: lineup.classIndexed[index] === 1,
      start,
      end,
      fieldSize,
    });
  }
  return { ...stored, classes, entrantCount, overallFieldSize, counting };
}

/** The time that decided a row's class, or 0. */
export function classMsOf({ lineup }: LoadedEvent, eventClass: EventClass, row: number): number {
  return (eventClass.indexed && lineup.paxMs[row]) || lineup.timeMs[row]!;
}

export function classOfRow({ classes }: ArchivedEvent, row: number): EventClass {
  const found = classes.find(eventClass => row < eventClass.end);
  if (!found) throw new RangeError(`The event has no row ${row}.`);
  return found;
}

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** By date and then name, with nothing left to the order of import or the server's locale. */
export function inDateOrder(events: Iterable<LoadedEvent>): LoadedEvent[] {
  return [...events].sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      compareText(a.name.toLowerCase(), b.name.toLowerCase()) ||
      compareText(a.fingerprint, b.fingerprint),
  );
}
