export interface Tally {
  /** An event counts once, and gives at most one win, however often the driver entered it. */
  events: number;
  classWins: number;
  trophies: number;
  /** Class wins ÷ events, and 0 with no events. */
  winRate: number;
}

/** A result that counts. `event` is any number but 0 that tells its event from the others. */
export interface Tallied {
  event: number;
  win: boolean;
  trophy: boolean;
}

// A tally is kept as numbers in a row, so that one array can hold every driver's.
const EVENTS = 0;
const WINS = 1;
const TROPHIES = 2;
const LAST_EVENT = 3;
const LAST_WIN = 4;
export const TALLY_WIDTH = 5;

/** Adds to the tally that starts at `at`. An event's results must come one after another. */
export function addToTally(sums: Int32Array, at: number, { event, win, trophy }: Tallied): void {
  if (sums[at + LAST_EVENT] !== event) sums[at + EVENTS]!++;
  sums[at + LAST_EVENT] = event;
  if (trophy) sums[at + TROPHIES]!++;
  if (!win || sums[at + LAST_WIN] === event) return;
  sums[at + WINS]!++;
  sums[at + LAST_WIN] = event;
}

export function readTally(sums: Int32Array, at: number): Tally {
  const events = sums[at + EVENTS] ?? 0;
  const classWins = sums[at + WINS] ?? 0;
  const trophies = sums[at + TROPHIES] ?? 0;
  return { events, classWins, trophies, winRate: events === 0 ? 0 : classWins / events };
}

/** Counts any of one driver's results, such as a season's or a class's. */
export function tally(results: readonly Tallied[]): Tally {
  const sums = new Int32Array(TALLY_WIDTH);
  for (const result of results) addToTally(sums, 0, result);
  return readTally(sums, 0);
}
