import { z } from 'zod';
import type { Entry } from '../../archive/archive';
import { resultId } from '../../archive/result-id';
import { toHundredths } from '../../ratings/rounding';
import { type RatingMove, ratingMoveOver } from '../rating-move';
import { byEvent } from './appearances';

export const ratingPointSchema = z
  .object({
    date: z.string(),
    rating: z.number().describe('After the event.'),
    change: z.number(),
    shownChange: z.int(),
    eventName: z.string(),
    resultId: z.string().describe('The result that moved the rating most.'),
  })
  .meta({ id: 'RatingPoint' });

export type RatingPoint = z.infer<typeof ratingPointSchema>;

/** The sum of the entries' rating changes, or null when none was rated. */
export function ratingChangeOver(entries: readonly Entry[]): number | null {
  const changes = entries.map(entry => entry.ratingDelta).filter(change => change !== null);
  return changes.length === 0 ? null : changes.reduce((sum, change) => sum + change);
}

/** One for each event in which the driver was rated, oldest first. */
export function ratingMoves(entries: readonly Entry[]): RatingMove[] {
  return byEvent(entries).flatMap(atEvent => ratingMoveOver(atEvent) ?? []);
}

export function ratingPoint({ before, after, shownChange, parts }: RatingMove): RatingPoint {
  const { entry } = parts.reduce((most, part) =>
    Math.abs(part.shownChange) > Math.abs(most.shownChange) ? part : most,
  );
  return {
    date: entry.event.date,
    rating: toHundredths(after),
    change: toHundredths(after - before),
    shownChange,
    eventName: entry.event.name,
    resultId: resultId(entry),
  };
}

/** Where the highest rating was first reached. */
export function peakOf(history: readonly RatingPoint[]): RatingPoint | null {
  return history.reduce<RatingPoint | null>(
    (peak, point) => (peak && peak.rating >= point.rating ? peak : point),
    null,
  );
}
