import { compareText } from '@autocross/rules/collections';
import { RESULT_STATUSES } from '@autocross/rules/event';
import type { ArchivedEvent, EventClass } from '../sport/event';
import type { Lineup } from './lineup';

const DNS = RESULT_STATUSES.indexOf('dns');

export interface LoadedEvent extends ArchivedEvent {
  /** Sorts by date, then name, then a hash of the results. */
  order: string;
  lineup: Lineup;
  counting: Uint8Array;
}

export interface StoredEvent extends Omit<
  ArchivedEvent,
  'classes' | 'entrantCount' | 'overallFieldSize' | 'driverIds' | 'resultNumbers'
> {
  fingerprint: string;
}

export function loadEvent(
  stored: StoredEvent,
  lineup: Lineup,
  driverIds: Int32Array,
  labels: readonly string[],
  resultNumbers?: Int32Array,
): LoadedEvent {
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
  // Field by field: a spread gives a slow object, and would keep the stored row's packed text.
  const { id, name, date, endDate, locationName, region, level, rated, status } = stored;
  const { sourceFile, sourceFormat, edition } = stored;
  const order = [date, name.toLowerCase(), stored.fingerprint].join('\0');
  // prettier-ignore
  return {
    id, name, date, endDate, locationName, region, level, rated, status, sourceFile, sourceFormat,
    edition, driverIds, lineup, classes, entrantCount, overallFieldSize, counting, order,
    resultNumbers,
  };
}

/** The time that decided a row's class, or 0. */
export function classMsOf({ lineup }: LoadedEvent, eventClass: EventClass, row: number): number {
  return (eventClass.indexed && lineup.paxMs[row]) || lineup.timeMs[row]!;
}

export function classOfRow(
  { classes, lineup: { classEnd } }: LoadedEvent,
  row: number,
): EventClass {
  let index = 0;
  while (classEnd[index]! <= row) index++;
  return classes[index]!;
}

/** By date and then name, with nothing left to the order of import or the server's locale. */
export function byDate(a: LoadedEvent, b: LoadedEvent): number {
  return compareText(a.order, b.order);
}
