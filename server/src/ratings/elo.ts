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

function score(place: number, opponentPlace: number): number {
  return (Math.sign(opponentPlace - place) + 1) / 2;
}

/**
 * Plays every pair as one game and reports the points that the first of the pair took from the
 * second. A large class is rated in several smaller steps, so that it cannot overshoot.
 */
function play(field: Field, onGame?: (a: number, b: number, points: number) => void): number[] {
  const { places } = field;
  const ratings = [...field.ratings];
  const steps = Math.ceil((ratings.length - 1) / OPPONENTS_PER_STEP);
  for (let step = 0; step < steps; step++) {
    const strengths = ratings.map(strength);
    for (let a = 0; a < ratings.length; a++) {
      for (let b = a + 1; b < ratings.length; b++) {
        const expected = strengths[a]! / (strengths[a]! + strengths[b]!);
        const points = (K / steps) * (score(places[a]!, places[b]!) - expected);
        ratings[a]! += points;
        ratings[b]! -= points;
        onGame?.(a, b, points);
      }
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
