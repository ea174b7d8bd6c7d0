/** A driver's pace, and how far one event's drive may stray from it. */
export interface Outlook {
  pace: number;
  variance: number;
}

/** Bad days are commoner than a bell curve allows, so the curve is logistic. */
const STEEPNESS = 1.17;

/** The chance of beating on PAX a driver whose pace is `lead` slower. Give their variances' sum. */
export function chanceAhead(lead: number, variance: number): number {
  return 1 / (1 + Math.exp((-STEEPNESS * lead) / Math.sqrt(variance)));
}
