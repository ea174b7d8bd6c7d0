import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
import { expectedFinish, expectedFinishSchema } from '../expected-finish';

export const upcomingSchema = z
  .object({
    eventId: z.string(),
    eventName: z.string(),
    date: z.string(),
    classCode: z.string(),
    car: z.string(),
    expected: z.union([expectedFinishSchema, z.null()]),
  })
  .meta({ id: 'UpcomingEntry' });

/** Soonest first. An entry list whose results never came drops out once its day has passed. */
export function upcomingEntries(
  archive: Archive,
  entries: readonly Entry[],
  today: string,
): z.infer<typeof upcomingSchema>[] {
  return entries
    .filter(({ event }) => event.status === 'scheduled' && event.endDate >= today)
    .map(entry => ({
      eventId: String(entry.event.id),
      eventName: entry.event.name,
      date: entry.event.date,
      classCode: entry.class.code,
      car: entry.car,
      expected: expectedFinish(archive, entry, today),
    }));
}
