/** A rating, or a change in one, as the API gives it and as ranks compare it: to a hundredth. */
export function published(points: number): number {
  // Adding 0 turns −0 into 0.
  return Math.round(points * 100) / 100 + 0;
}
