import { sumOf } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';
import { chanceAhead } from '../pace/chance';

const placeSchema = z.object({
  place: z.int(),
  of: z.int().describe('Entrants who have a pace. Newcomers cannot be placed.'),
});

export const expectedFinishSchema = z
  .object({ overall: placeSchema, inClass: placeSchema })
  .meta({ id: 'ExpectedFinish' });

/** Where an entrant should finish on PAX: 1, plus each opponent's chance of being ahead. */
export function expectedFinish(
  archive: Archive,
  { event, class: eventClass, driverId }: Entry,
  today: string,
): z.infer<typeof expectedFinishSchema> | null {
  const { paces } = archive;
  const scale = paces.scaleOf(driverId);
  if (!scale || !eventClass.counted) return null;
  const own = paces.outlookOf(driverId, today, scale)!;

  function placeAmong(classes: typeof event.classes): z.infer<typeof placeSchema> {
    const ids = classes.flatMap(({ start, end }) => [...event.driverIds.subarray(start, end)]);
    const others = [...new Set(ids)]
      .flatMap(id => (id !== driverId && paces.outlookOf(id, today, scale!)) || [])
      .map(other => chanceAhead(own.pace - other.pace, own.variance + other.variance));
    const ahead = sumOf(others, chance => chance);
    return { place: Math.round(1 + ahead), of: others.length + 1 };
  }
  return {
    overall: placeAmong(event.classes.filter(({ counted }) => counted)),
    inClass: placeAmong([eventClass]),
  };
}
