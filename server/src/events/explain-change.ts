import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';
import { expectedPlace, pointsByOpponent } from '../ratings/elo';
import { published } from '../ratings/published';

const NAMED_OPPONENTS = 5;
const OUTCOMES = ['lost', 'tied', 'beat'] as const;

export const ratingChangeSchema = z
  .object({
    before: z.number(),
    after: z.number(),
    change: z.number().describe('To a tenth. The opponents and the others add up to it.'),
    expectedPlace: z.number(),
    place: z.int().describe('Among those who were rated.'),
    opponents: z.array(
      z.object({
        driverId: z.string(),
        name: z.string(),
        rating: z.number(),
        outcome: z.enum(OUTCOMES),
        points: z.number(),
      }),
    ),
    others: z.object({ count: z.int(), points: z.number() }),
  })
  .meta({ id: 'RatingChange' });

/** Rounds to tenths so that the parts still add up: each takes what its running total rounds to. */
function inTenths(parts: readonly number[]): number[] {
  let total = 0;
  return parts.map(part => {
    const before = Math.round(total * 10);
    total += part;
    return (Math.round(total * 10) - before) / 10;
  });
}

export function explainChange(
  archive: Archive,
  entry: Entry,
): z.infer<typeof ratingChangeSchema> | null {
  if (entry.ratingDelta === null) return null;
  const field = archive.ratedField(entry.event, entry.class);
  const own = field.rows.indexOf(entry.row);
  const place = field.places[own]!;
  const games = pointsByOpponent(field, own)
    .map((points, index) => ({ points, index }))
    .filter(({ index }) => index !== own)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const tenths = inTenths(games.map(({ points }) => points));
  const sum = (parts: number[]): number => published(parts.reduce((a, b) => a + b, 0));
  return {
    before: published(entry.ratingBefore),
    after: published(entry.ratingBefore + entry.ratingDelta),
    change: sum(tenths),
    expectedPlace: published(expectedPlace(field, own)),
    place,
    opponents: games.slice(0, NAMED_OPPONENTS).map(({ index }, nth) => {
      const driverId = entry.event.driverIds[field.rows[index]!]!;
      return {
        driverId: String(driverId),
        name: archive.driver(driverId)?.name ?? '',
        rating: published(field.ratings[index]!),
        outcome: OUTCOMES[Math.sign(field.places[index]! - place) + 1]!,
        points: tenths[nth]!,
      };
    }),
    others: {
      count: tenths.slice(NAMED_OPPONENTS).length,
      points: sum(tenths.slice(NAMED_OPPONENTS)),
    },
  };
}
