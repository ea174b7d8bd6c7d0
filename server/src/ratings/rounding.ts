/** A rating, or a change in one, as the API gives it and as ranks compare it: to a hundredth. */
export function toHundredths(points: number): number {
  // Adding 0 turns −0 into 0.
  return Math.round(points * 100) / 100 + 0;
}

/** The gap between two ratings as screens show them, whole: from 1412.4 to 1429.6 is 18. */
export function shownGap(from: number, to: number): number {
  return Math.round(toHundredths(to)) - Math.round(toHundredths(from));
}

/** The steps of a rating as whole numbers that add up to the gap shown between its ends. */
export function shownSteps(from: number, steps: readonly number[]): number[] {
  let rating = from;
  return steps.map(step => shownGap(rating, (rating += step)));
}
