import type { Archive, ArchivedEvent } from '../archive/archive';
import { perArchive } from '../archive/per-archive';

/** How many of a driver's latest entries are kept, and so decide the usual class. */
const LATEST = 10;

/** What every driver has done lately, from one pass over the archive. Only counting entries show. */
export interface Activity {
  /** The driver's nth latest event, from 1. An event entered twice is one event. */
  latestEvent(driverId: number, nth: number): ArchivedEvent | undefined;
  /** The car class most often driven in the latest ten entries; the later one on a tie. */
  usualClass(driverId: number): string | null;
}

export const activityOf = perArchive((archive: Archive): Activity => {
  const size = (archive.drivers.at(-1)?.id ?? 0) + 1;
  const entryCounts = new Uint8Array(size);
  const eventCounts = new Uint8Array(size);
  const events = new Int32Array(size * LATEST);
  const classes = new Int32Array(size * LATEST);
  const classIds = new Map<string, number>();
  const classId = (code: string): number =>
    classIds.get(code) ?? classIds.set(code, classIds.size).size - 1;

  for (let index = archive.events.length - 1; index >= 0; index--) {
    const event = archive.events[index]!;
    const counting = archive.countingRows(event);
    for (const { code, indexed, start, end } of event.classes) {
      const scoredIn = classId(code);
      for (let row = start; row < end; row++) {
        const id = event.driverIds[row]!;
        if (id === 0 || !counting[row] || entryCounts[id] === LATEST) continue;
        const first = id * LATEST;
        classes[first + entryCounts[id]!++] = indexed
          ? classId(archive.entry(event, row).carClass)
          : scoredIn;
        if (eventCounts[id] === 0 || events[first + eventCounts[id]! - 1] !== index) {
          events[first + eventCounts[id]!++] = index;
        }
      }
    }
  }

  const codes = [...classIds.keys()];
  return {
    latestEvent: (id, nth) =>
      nth <= (eventCounts[id] ?? 0) ? archive.events[events[id * LATEST + nth - 1]!] : undefined,
    usualClass: id =>
      entryCounts[id] ? codes[commonest(classes, id * LATEST, entryCounts[id])]! : null,
  };
});

/** The first of the commonest values in a short stretch of `values`. */
function commonest(values: Int32Array, start: number, length: number): number {
  const end = start + length;
  let best = start;
  let most = 0;
  for (let at = start; at < end - most; at++) {
    let count = 0;
    for (let other = at; other < end; other++) if (values[other] === values[at]) count++;
    if (count > most) [best, most] = [at, count];
  }
  return values[best]!;
}
