import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';

const placeSchema = z.object({
  place: z.int(),
  of: z.int().describe('Entrants who have a pace. Newcomers cannot be placed.'),
});

export const expectedFinishSchema = z
  .object({ overall: placeSchema, inClass: placeSchema })
  .meta({ id: 'ExpectedFinish' });

/** Where an entrant should finish on PAX: their place by pace, as the entry list has it. */
export function expectedFinish(
  archive: Archive,
  { event, class: eventClass, driverId }: Entry,
  today: string,
): z.infer<typeof expectedFinishSchema> | null {
  const { paces } = archive;
  const scale = paces.scaleOf(driverId);
  if (!scale || !eventClass.counted) return null;
  const own = paces.of(driverId, today, scale)!;

  function placeAmong(classes: typeof event.classes): z.infer<typeof placeSchema> {
    const ids = classes.flatMap(({ start, end }) => [...event.driverIds.subarray(start, end)]);
    const field = [...new Set(ids)].flatMap(id => paces.of(id, today, scale) ?? []);
    const ahead = field.filter(({ percent }) => percent < own.percent);
    return { place: 1 + ahead.length, of: field.length };
  }
  return {
    overall: placeAmong(event.classes.filter(({ counted }) => counted)),
    inClass: placeAmong([eventClass]),
  };
}
