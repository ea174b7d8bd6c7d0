import { RESULT_STATUSES } from '@autocross/rules/event';
import { placeTaken } from '@autocross/rules/finish';
import type { Archive, Entry } from '../../archive/archive';
import { type Appearance, byPlace } from './appearances';

const FINISHED = RESULT_STATUSES.indexOf('finished');

/** An entry beside the other drivers who started in its class, each by their best entry. */
export interface ClassFinish {
  entry: Entry;
  /** The driver's own second entry is no opponent. */
  opponentsFaced: number;
  /** A driver with no time beats nobody, and a tie is not a win over the other. */
  opponentsBeaten: number;
  coneCost: ConeCost;
}

export interface ConeCost {
  win: boolean;
  trophy: boolean;
}

/** One for each class of each event in which the driver's entries count. */
export function classFinishes(archive: Archive, appearances: readonly Appearance[]): ClassFinish[] {
  const finishes = [];
  for (const entries of appearances) {
    for (const entry of entries) {
      const isBest = !entries.some(other => other.class === entry.class && other.row < entry.row);
      if (isBest) finishes.push(classFinish(archive, entry));
    }
  }
  return finishes;
}

/** Reads columns, since a career's classes hold many times more rows than the career. */
function classFinish(archive: Archive, entry: Entry): ClassFinish {
  const { event } = entry;
  const started = archive.countingRows(event);
  const { status, position } = archive.columnsOf(event);
  const seen = [entry.driverId];
  const rowsAhead = [];
  let opponentsFaced = 0;
  let opponentsBeaten = 0;
  for (let row = entry.class.start; row < entry.class.end; row++) {
    const driverId = event.driverIds[row]!;
    if (!started[row] || seen.includes(driverId)) continue;
    // Entrants with no name all have the ID 0, and are different people.
    if (driverId !== 0) seen.push(driverId);
    opponentsFaced++;
    const order = byPlace(placeTaken(entry), (status[row] === FINISHED && position[row]) || null);
    if (order > 0) rowsAhead.push(row);
    else if (order < 0 && entry.status === 'finished') opponentsBeaten++;
  }
  return { entry, opponentsFaced, opponentsBeaten, coneCost: coneCost(archive, entry, rowsAhead) };
}

/** What the entry would have taken had its own cones cost nothing, with everyone else's standing. */
function coneCost(archive: Archive, entry: Entry, rowsAhead: readonly number[]): ConeCost {
  const { timeMs, classMs } = entry;
  const coneFreeMs = entry.runTally?.coneFreeMs ?? null;
  if (timeMs === null || classMs === null || coneFreeMs === null || coneFreeMs >= timeMs) {
    return { win: false, trophy: false };
  }
  // In an indexed group the class time is the time multiplied by the car's index.
  const coneFreeClassMs = Math.round((coneFreeMs * classMs) / timeMs);
  const wouldMatch = (other: Entry): boolean =>
    other.classMs !== null && coneFreeClassMs <= other.classMs;
  const ahead = rowsAhead.map(row => archive.entry(entry.event, row));
  return {
    win: ahead.length > 0 && ahead.every(wouldMatch),
    trophy: !entry.trophy && ahead.some(other => other.trophy && wouldMatch(other)),
  };
}
