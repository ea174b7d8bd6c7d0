import type { Archive } from './archive';
import type { ArchivedEvent } from '../sport/event';
import type { Steps } from './in-steps';

/** Nearly every import adds or corrects one of the latest events, so only these are gone over. */
export const UNSETTLED_EVENTS = 500;
/** Settling copies the whole total, so it waits until this many more events are due. */
const EVENTS_BETWEEN_COPIES = 20;

export interface Totalling<Total> {
  /** A total with room for this archive's drivers: empty, or a copy of an earlier one. */
  start(archive: Archive, from?: Total): Total;
  /** May read only the event's own rows: ratings and drivers change under an unchanged event. */
  add(total: Total, archive: Archive, event: ArchivedEvent, index: number): void;
}

/**
 * Adds up every event, oldest first, starting from what an earlier archive had settled. Adding up
 * 2,000,000 results afresh would hold each live save back by a third of a second or more.
 */
export function runningTotal<Total>({
  start,
  add,
}: Totalling<Total>): (archive: Archive) => Steps<Total> {
  // Under the first event, so that each server has its own and it goes when the events do.
  const settled = new WeakMap<ArchivedEvent, { events: ArchivedEvent[]; total: Total }>();

  return function* (archive) {
    const { events } = archive;
    const kept = events[0] && settled.get(events[0]);
    const from = kept?.events.every((event, index) => event === events[index]) ? kept : undefined;
    const total = start(archive, from?.total);
    for (let index = from?.events.length ?? 0; index < events.length; index++) {
      const isDue = !from || index - from.events.length >= EVENTS_BETWEEN_COPIES;
      if (isDue && index === events.length - UNSETTLED_EVENTS) {
        settled.set(events[0]!, { events: events.slice(0, index), total: start(archive, total) });
      }
      add(total, archive, events[index]!, index);
      yield;
    }
    return total;
  };
}

/** `width` numbers for each driver ID of the archive, starting as a copy of `from`. */
export function tableOfDrivers(archive: Archive, width: number, from?: Int32Array): Int32Array {
  const table = new Int32Array(((archive.drivers.at(-1)?.id ?? 0) + 1) * width);
  if (from) table.set(from.subarray(0, table.length));
  return table;
}
