import type { LoadedEvent } from '../store/loaded-event';

// A row's numbers, on the model's own scale. A row that was not paced has NaN for each.
export const DRIVE = 0;
export const EXPECTED = 1;
export const PACE_AFTER = 2;
/** These two are what Compare would have gone by on the day. */
export const PACE_BEFORE = 3;
export const VARIANCE_BEFORE = 4;
export const ROW_WIDTH = 5;

// A row's marks.
export const DOUBTED = 1;
export const NEWCOMER = 2;
/** Had enough earlier drives for a forecast to be tested. */
export const ESTABLISHED = 4;
export const FIRST_NATIONAL = 8;

/** What one event said of its entrants. It rests on earlier events only, and never changes. */
export interface EventPaces {
  event: LoadedEvent;
  year: number;
  /** `ROW_WIDTH` numbers for each row. */
  rows: Float32Array;
  marks: Uint8Array;
  /** The number of the club that held it, and that club's offset afterwards. */
  club: number;
  clubMean: number;
  clubVariance: number;
  /** What it took to win: an open class at a national event, and top PAX at any other. */
  winningDrive: number;
}
