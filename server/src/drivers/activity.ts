import type { Archive, ArchivedEvent } from '../archive/archive';
import { inSteps, type Steps } from '../archive/in-steps';

/** How many of a driver's latest entries are kept, and so decide the usual class. */
const LATEST = 10;

/** What every driver has done lately, from one pass over the archive. Only counting entries show. */
export interface Activity {
  /** The driver's nth latest event, from 1. An event entered twice is one event. */
  latestEvent(driverId: number, nth: number): ArchivedEvent | undefined;
  /** The car class most often driven in the latest ten entries; the later one on a tie. */
  usualClass(driverId: number): string | null;
}

export const activityOf = inSteps(function* (archive: Archive): Steps<Activity> {
  const size = (archive.drivers.at(-1)?.id ?? 0) + 1;
  const entryCounts = new Uint8Array(size);
  const eventCounts = new Uint8Array(size);
  const events = new Int32Array(size * LATEST);
  const classes = new Int32Array(size * LATEST);

  function note(event: ArchivedEvent, index: number): void {
    const counting = archive.countingRows(event);
    const { carClass } = archive.labelRows(event);
    for (let row = 0; row < counting.length; row++) {
      const id = event.driverIds[row]!;
      if (id === 0 || !counting[row] || entryCounts[id] === LATEST) continue;
      const first = id * LATEST;
      classes[first + entryCounts[id]!++] = carClass[row]!;
      if (eventCounts[id] === 0 || events[first + eventCounts[id]! - 1] !== index) {
        events[first + eventCounts[id]!++] = index;
      }
    }
  }

  for (let index = archive.events.length - 1; index >= 0; index--) {
    note(archive.events[index]!, index);
    yield;
  }
  return {
    latestEvent: (id, nth) =>
      nth <= (eventCounts[id] ?? 0) ? archive.events[events[id * LATEST + nth - 1]!] : undefined,
    usualClass: id =>
      entryCounts[id] ? archive.label(commonest(classes, id * LATEST, entryCounts[id])) : null,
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
    if (count <= most) continue;
    best = at;
    most = count;
  }
  return values[best]!;
}
