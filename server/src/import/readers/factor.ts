/** Clubs make up low indexes for karts, and high ones to keep a class out of the PAX ranking. */
export const LOWEST_FACTOR = 0.6;
const HIGHEST_FACTOR = 5;

/**
 * The index that turns a time into a total, or null if neither the printed one nor any of three
 * decimals does. Each course's indexed time may have been cut short at the thousandth.
 */
export function factorOf(
  timeMs: number,
  totalMs: number,
  courses: number,
  printed?: number | null,
): number | null {
  if (totalMs === timeMs) return 1;
  const factor = printed ?? Math.round((totalMs / timeMs) * 1000) / 1000;
  const possible = factor !== 1 && factor >= LOWEST_FACTOR && factor <= HIGHEST_FACTOR;
  return possible && Math.abs(timeMs * factor - totalMs) <= courses + 0.01 ? factor : null;
}
