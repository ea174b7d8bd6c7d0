import { seasonOf } from '@autocross/rules/event';
import type { Archive } from '../archive/archive';
import { perArchive } from '../archive/per-archive';
import type { Predictions } from '../ratings/predictions';

const SEASONS_TESTED = 5;

export interface RatingRecord extends Predictions {
  /** The first season tested. */
  since: number | null;
  accuracy: number | null;
}

/** How well the ratings foretold the finishes of the latest seasons. */
export const ratingRecord = perArchive((archive: Archive): RatingRecord => {
  const events = archive.events.filter(({ status, rated }) => rated && status === 'final');
  const [first, last] = [events[0], events.at(-1)];
  if (!first || !last) return { since: null, pairs: 0, correct: 0, accuracy: null };
  const since = Math.max(seasonOf(first.date), seasonOf(last.date) - SEASONS_TESTED + 1);
  const tested = events.filter(({ date }) => seasonOf(date) >= since).map(archive.predictionsAt);
  const pairs = tested.reduce((sum, event) => sum + event.pairs, 0);
  const correct = tested.reduce((sum, event) => sum + event.correct, 0);
  return { since, pairs, correct, accuracy: pairs ? correct / pairs : null };
});
