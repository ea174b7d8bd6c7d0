import { z } from 'zod';
import type { Entry } from '../../archive/archive';
import { resultId } from '../../archive/result-id';
import { published } from '../../ratings/published';
import { byEvent } from './appearances';

export const ratingPointSchema = z
  .object({
    date: z.string(),
    rating: z.number().describe('After the event.'),
    change: z.number(),
    eventName: z.string(),
    resultId: z.string(),
  })
  .meta({ id: 'RatingPoint' });

export type RatingPoint = z.infer<typeof ratingPointSchema>;

/** The sum of the entries' rating changes, or null when none was rated. */
export function ratingChangeOver(entries: readonly Entry[]): number | null {
  const changes = entries.map(entry => entry.ratingDelta).filter(change => change !== null);
  return changes.length === 0 ? null : changes.reduce((sum, change) => sum + change);
}

/** One point for each event in which the driver was rated, oldest first. */
export function ratingHistory(entries: readonly Entry[]): RatingPoint[] {
  const rated = entries.filter(entry => entry.ratingDelta !== null);
  return byEvent(rated).map(atEvent => {
    const [first] = atEvent;
    const { event } = first;
    const change = ratingChangeOver(atEvent) ?? 0;
    return {
      date: event.date,
      rating: published(first.ratingBefore + change),
      change: published(change),
      eventName: event.name,
      resultId: resultId(first),
    };
  });
}

/** Where the highest rating was first reached. */
export function peakOf(history: readonly RatingPoint[]): RatingPoint | null {
  return history.reduce<RatingPoint | null>(
    (peak, point) => (peak && peak.rating >= point.rating ? peak : point),
    null,
  );
}
