import type { Field } from './elo';

export interface RatedField extends Field {
  rows: readonly number[];
}

/** A rating says too little to be tested until it rests on this many events. */
export const EARLIER_EVENTS_NEEDED = 3;

/** How often the higher rated of two finishers in a class came out ahead. */
export interface Predictions {
  pairs: number;
  correct: number;
}

/** Adds a class's pairs. Dead heats are left out, and equal ratings miss. */
export function addPredictions(
  predictions: Predictions,
  { rows, ratings, places }: RatedField,
  earlierEvents: Uint8Array,
): void {
  let pairs = 0;
  let correct = 0;
  for (let ahead = 0; ahead < rows.length; ahead++) {
    if (earlierEvents[rows[ahead]!]! < EARLIER_EVENTS_NEEDED) continue;
    for (let behind = ahead + 1; behind < rows.length; behind++) {
      const known = earlierEvents[rows[behind]!]! >= EARLIER_EVENTS_NEEDED;
      if (!known || places[ahead] === places[behind]) continue;
      pairs++;
      correct += Number(ratings[ahead]! > ratings[behind]!);
    }
  }
  predictions.pairs += pairs;
  predictions.correct += correct;
}
