import { timeSlicer } from '../give-way';
import type { LoadedEvent } from '../store/loaded-event';
import type { EventPaces } from './event-paces';
import { Knowledge } from './knowledge';
import { EventPacer } from './pace-event';
import { pacedRows } from './paced-rows';

export interface PaceReplay {
  /** Every final, rated event, in date order. */
  seen: readonly LoadedEvent[];
  /** Those of them that had enough PAX times. */
  events: readonly EventPaces[];
  knowledge: Knowledge;
  /** What was known after so many of `seen`, oldest first, to start again from. */
  stops: readonly { seen: number; knowledge: Knowledge }[];
}

const EVENTS_BETWEEN_STOPS = 4000;
/** Nearly every change is to one of the latest events. */
const EVENTS_BETWEEN_LATE_STOPS = 100;

function isStop(seen: number, total: number): boolean {
  const isLate = total - seen < 2 * EVENTS_BETWEEN_LATE_STOPS;
  return seen === total || seen % (isLate ? EVENTS_BETWEEN_LATE_STOPS : EVENTS_BETWEEN_STOPS) === 0;
}

/** Paces history, oldest event first, from an earlier replay's last stop before anything differs. */
export async function replayPace(
  all: readonly LoadedEvent[],
  lastDriverId: number,
  labels: readonly string[],
  earlier?: PaceReplay,
): Promise<PaceReplay> {
  const seen = all.filter(({ status, rated }) => rated && status === 'final');
  let same = 0;
  while (same < seen.length && seen[same] === earlier?.seen[same]) same++;
  if (earlier && same === seen.length && same === earlier.seen.length) return earlier;

  const usable = earlier?.stops.filter(stop => stop.seen <= same) ?? [];
  const from = usable.at(-1);
  const stops = usable.filter(stop => isStop(stop.seen, seen.length));
  const knowledge = new Knowledge(lastDriverId, from?.knowledge);
  const events = earlier?.events.slice(0, knowledge.events) ?? [];
  const eventPacer = new EventPacer(knowledge, labels);
  const giveWayIfDue = timeSlicer();
  for (let done = from?.seen ?? 0; done < seen.length;) {
    const event = seen[done++]!;
    const rows = pacedRows(event);
    if (rows.length > 0) events.push(eventPacer.pace(event, rows));
    if (isStop(done, seen.length)) {
      const kept = done === seen.length ? knowledge : new Knowledge(lastDriverId, knowledge);
      stops.push({ seen: done, knowledge: kept });
    }
    const pause = giveWayIfDue();
    if (pause) await pause;
  }
  return { seen, events, knowledge, stops };
}
