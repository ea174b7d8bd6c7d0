import { seasonOf } from '@autocross/rules/event';
import type { Archive, ArchivedEvent } from '../archive/archive';
import { pacer } from '../archive/pacer';
import { perArchive } from '../archive/per-archive';

const SEASONS_TESTED = 5;
const EARLIER_EVENTS_NEEDED = 3;

export interface RatingRecord {
  /** The first season tested. */
  since: number | null;
  pairs: number;
  correct: number;
  accuracy: number | null;
}

interface Tally {
  event: ArchivedEvent;
  /** Null before the seasons tested. */
  record: { pairs: number; correct: number } | null;
}

/** The last run over a history, by its first event. It holds up to the first event that differs. */
const lastTallies = new WeakMap<ArchivedEvent, Tally[]>();

/**
 * How often the higher rated of two finishers in a class came out ahead, by the ratings held before
 * the event. Both must have three earlier events. Dead heats are left out, and equal ratings miss.
 */
async function backtest(archive: Archive): Promise<RatingRecord> {
  const events = archive.events.filter(({ status, rated }) => rated && status === 'final');
  const [first, last] = [events[0], events.at(-1)];
  if (!first || !last) return { since: null, pairs: 0, correct: 0, accuracy: null };
  const since = Math.max(seasonOf(first.date), seasonOf(last.date) - SEASONS_TESTED + 1);
  const earlier = new Int32Array((archive.drivers.at(-1)?.id ?? 0) + 1);
  const lastEntered = new Int32Array(earlier.length);

  function predict(event: ArchivedEvent): Tally['record'] {
    let pairs = 0;
    let correct = 0;
    for (const eventClass of event.classes) {
      const { rows, ratings, places } = archive.ratedField(event, eventClass);
      const known = rows.map(row => earlier[event.driverIds[row]!]! >= EARLIER_EVENTS_NEEDED);
      for (let ahead = 0; ahead < rows.length; ahead++) {
        for (let behind = ahead + 1; known[ahead] && behind < rows.length; behind++) {
          if (!known[behind] || places[ahead] === places[behind]) continue;
          pairs++;
          if (ratings[ahead]! > ratings[behind]!) correct++;
        }
      }
    }
    return { pairs, correct };
  }

  function enter(event: ArchivedEvent): void {
    const counting = archive.countingRows(event);
    event.driverIds.forEach((driverId, row) => {
      if (!counting[row] || lastEntered[driverId] === event.id) return;
      lastEntered[driverId] = event.id;
      earlier[driverId]!++;
    });
  }

  const pace = pacer();
  const tallies: Tally[] = [];
  let held = lastTallies.get(first) ?? [];
  let pairs = 0;
  let correct = 0;
  for (const [index, event] of events.entries()) {
    if (held[index]?.event !== event) held = [];
    const record = seasonOf(event.date) < since ? null : (held[index]?.record ?? predict(event));
    tallies.push({ event, record });
    pairs += record?.pairs ?? 0;
    correct += record?.correct ?? 0;
    enter(event);
    await pace();
  }
  lastTallies.set(first, tallies);
  return { since, pairs, correct, accuracy: pairs ? correct / pairs : null };
}

export const ratingRecord = perArchive(backtest);
