export const START_RATING = 1500;
const K = 24;
const SCALE = 400;
const OPPONENTS_PER_STEP = 8;

/** A class's finishers, best first. Equal places are a draw. */
export interface Field {
  ratings: readonly number[];
  places: readonly number[];
}

/** The chance of A beating B is A's strength over the sum of both. */
function strength(rating: number): number {
  return Math.exp(((rating - START_RATING) * Math.LN10) / SCALE);
}

/** Shared by every game, since a replay rates half a million classes. */
const strengths: number[] = [];

/**
 * Plays every pair as one game and reports the points that the first of the pair took from the
 * second. A large class is rated in several smaller steps, so that it cannot overshoot.
 */
function play(field: Field, onGame?: (a: number, b: number, points: number) => void): number[] {
  const { places } = field;
  const ratings = field.ratings.slice();
  const size = ratings.length;
  const steps = Math.ceil((size - 1) / OPPONENTS_PER_STEP);
  const stake = K / steps;
  for (let step = 0; step < steps; step++) {
    for (let a = 0; a < size; a++) strengths[a] = strength(ratings[a]!);
    for (let a = 0; a < size; a++) {
      const own = strengths[a]!;
      const place = places[a]!;
      let rating = ratings[a]!;
      for (let b = a + 1; b < size; b++) {
        // Finishers are in order, so the first of a pair has won or drawn.
        const score = places[b] === place ? 0.5 : 1;
        const points = stake * (score - own / (own + strengths[b]!));
        rating += points;
        ratings[b]! -= points;
        onGame?.(a, b, points);
      }
      ratings[a] = rating;
    }
  }
  return ratings;
}

/** The ratings after a class. Two drivers at 1500 leave with 1512 and 1488. */
export function rateField(field: Field): number[] {
  return play(field);
}

/** What one finisher won or lost against each of the field. It adds up to their change. */
export function pointsByOpponent(field: Field, finisher: number): number[] {
  const won = field.ratings.map(() => 0);
  play(field, (a, b, points) => {
    if (a === finisher) won[b]! += points;
    if (b === finisher) won[a]! -= points;
  });
  return won;
}

/** The place that the ratings foretold: 1, plus each opponent's chance of finishing ahead. */
export function expectedPlace({ ratings }: Field, finisher: number): number {
  const own = strength(ratings[finisher]!);
  return ratings
    .filter((_, index) => index !== finisher)
    .reduce((place, rating) => place + strength(rating) / (strength(rating) + own), 1);
}
