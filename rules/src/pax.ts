import { divideHalfUp } from './decimal';
import { CONE_MS } from './run';

export const MIN_INDEX = 0.7;
export const MAX_INDEX = 1;

export function isIndex(index: number): boolean {
  return index >= MIN_INDEX && index <= MAX_INDEX;
}

/** Three decimals, and more only where a club's index has them. */
export function formatIndex(index: number): string {
  return index.toFixed(6).replace(/0{1,3}$/, '');
}

/** An index is used as whole millionths, since 50500 × 0.805 in floating point can miss the half. */
const INDEX_SCALE = 1_000_000;

function scaled(index: number): number {
  return Math.round(index * INDEX_SCALE);
}

/** The time includes its cones. 50.500 × 0.805 is 40.653. */
export function paxMs(timeMs: number, index: number): number {
  return divideHalfUp(timeMs * scaled(index), INDEX_SCALE);
}

export interface IndexedTime {
  /** With cones. */
  timeMs: number;
  index: number;
}

/**
 * The raw time that matches a run in another class, after hitting `cones` there: 54.000 at 0.850
 * is 51.000 at 0.900. Null when the cones alone take longer. It is worked from the unrounded PAX
 * time, so that a run's own class gives the run back.
 */
export function equivalentRawMs(run: IndexedTime, index: number, cones = 0): number | null {
  const rawMs = divideHalfUp(run.timeMs * scaled(run.index), scaled(index)) - cones * CONE_MS;
  return rawMs > 0 ? rawMs : null;
}

export interface HeadToHead {
  paxMs: { a: number; b: number };
  /** Null is a tie, to the thousandth. */
  winner: 'a' | 'b' | null;
  marginMs: number;
  /** Of the winner's PAX time, to two decimals: 0.600 on 40.800 is 1.47. */
  marginPercent: number;
}

export function headToHead(runA: IndexedTime, runB: IndexedTime): HeadToHead {
  const a = paxMs(runA.timeMs, runA.index);
  const b = paxMs(runB.timeMs, runB.index);
  const marginMs = Math.abs(a - b);
  return {
    paxMs: { a, b },
    winner: a === b ? null : a < b ? 'a' : 'b',
    marginMs,
    marginPercent: divideHalfUp(marginMs * 10_000, Math.min(a, b)) / 100,
  };
}
