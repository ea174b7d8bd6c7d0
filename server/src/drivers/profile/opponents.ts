import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import type { Driver } from '../../sport/driver';
import { driverSummary, driverSummarySchema } from '../summary';
import type { Appearance } from './appearances';
import { scorelinesAgainst, scorelineSchema } from './head-to-head';

const MOST_OPPONENTS = 10;

export const opponentSchema = z
  .object({
    driver: driverSummarySchema,
    classMeetings: z.int().describe('Events at which the two started in one class.'),
    sharedEvents: z.int().describe('Events that both started, in any classes.'),
    overall: scorelineSchema,
    inClass: scorelineSchema,
  })
  .meta({ id: 'Opponent' });

type Opponent = z.infer<typeof opponentSchema>;

/** The drivers met in class most often, and among equals the most recently met. */
export function frequentOpponents(
  archive: Archive,
  driverId: number,
  appearances: readonly Appearance[],
  today: string,
): Opponent[] {
  const met = classMeetingsOf(archive, appearances);
  const drivers: Driver[] = [];
  for (const { id } of mostMetFirst(met.values())) {
    if (drivers.length === MOST_OPPONENTS) break;
    const driver = archive.driver(id);
    if (driver && !driver.hidden && id !== driverId) drivers.push(driver);
  }
  const scorelines = scorelinesAgainst(
    archive,
    appearances,
    drivers.map(driver => driver.id),
  );
  return drivers.map(driver => ({
    driver: driverSummary(archive, driver, today),
    classMeetings: met.get(driver.id)!.events,
    ...scorelines.get(driver.id)!,
  }));
}

interface Met {
  id: number;
  events: number;
  countedEventId: number;
}

/** Orders only as many as are read: a long career has met thousands of drivers. */
function* mostMetFirst(met: Iterable<Met>): Generator<Met> {
  const byEvents: (Met[] | undefined)[] = [];
  for (const other of met) (byEvents[other.events] ??= []).push(other);
  for (const equals of byEvents.reverse()) yield* equals ?? [];
}

/** Everyone named in the driver's classes, the most recently met first. */
function classMeetingsOf(archive: Archive, appearances: readonly Appearance[]): Map<number, Met> {
  const met = new Map<number, Met>();
  for (const entries of appearances.toReversed()) {
    const { event } = entries[0];
    const counting = archive.countingRows(event);
    for (const { start, end } of entries.map(entry => entry.class)) {
      for (let row = start; row < end; row++) {
        const id = event.driverIds[row];
        if (!id || !counting[row]) continue;
        const other = met.get(id);
        if (!other) met.set(id, { id, events: 1, countedEventId: event.id });
        else if (other.countedEventId !== event.id) {
          other.events++;
          other.countedEventId = event.id;
        }
      }
    }
  }
  return met;
}
