import { sumOf } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';
import { entriesAt, ratingMoveOver } from '../drivers/rating-move';
import { expectedPlace, pointsByOpponent } from '../ratings/elo';
import { toHundredths, shownSteps } from '../ratings/rounding';

const NAMED_OPPONENTS = 5;
const OUTCOMES = ['lost', 'tied', 'beat'] as const;

export const ratingChangeSchema = z
  .object({
    before: z.number(),
    after: z.number().describe('After the event, with every class that the driver ran.'),
    change: z.int().describe("This class's part. The opponents and the others add up to it."),
    otherClasses: z.array(z.object({ classCode: z.string(), change: z.int() })),
    expectedPlace: z.number(),
    place: z.int().describe('Among those who were rated.'),
    opponents: z.array(
      z.object({
        driverId: z.string(),
        name: z.string(),
        rating: z.number(),
        outcome: z.enum(OUTCOMES),
        points: z.int(),
      }),
    ),
    others: z.object({ count: z.int(), points: z.int() }),
  })
  .meta({ id: 'RatingChange' });

const sum = (points: readonly number[]): number => sumOf(points, part => part);

export function explainChange(
  archive: Archive,
  entry: Entry,
): z.infer<typeof ratingChangeSchema> | null {
  if (entry.ratingDelta === null) return null;
  const { before, after, parts } = ratingMoveOver(entriesAt(archive, entry.event, entry.driverId))!;
  const field = archive.ratedField(entry.event, entry.class);
  const own = field.rows.indexOf(entry.row);
  const place = field.places[own]!;
  const games = pointsByOpponent(field, own)
    .map((points, index) => ({ points, index }))
    .filter(({ index }) => index !== own)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const earlierClasses = parts.filter(part => part.entry.row < entry.row);
  const points = shownSteps(
    before + sum(earlierClasses.map(part => part.entry.ratingDelta ?? 0)),
    games.map(game => game.points),
  );
  return {
    before: toHundredths(before),
    after: toHundredths(after),
    change: sum(points),
    otherClasses: parts
      .filter(part => part.entry.row !== entry.row)
      .map(part => ({ classCode: part.entry.class.code, change: part.shownChange })),
    expectedPlace: toHundredths(expectedPlace(field, own)),
    place,
    opponents: games.slice(0, NAMED_OPPONENTS).map(({ index }, nth) => {
      const driverId = entry.event.driverIds[field.rows[index]!]!;
      return {
        driverId: String(driverId),
        name: archive.driver(driverId)?.name ?? '',
        rating: toHundredths(field.ratings[index]!),
        outcome: OUTCOMES[Math.sign(field.places[index]! - place) + 1]!,
        points: points[nth]!,
      };
    }),
    others: {
      count: points.slice(NAMED_OPPONENTS).length,
      points: sum(points.slice(NAMED_OPPONENTS)),
    },
  };
}
