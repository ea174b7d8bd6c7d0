import { groupBy } from '@autocross/rules/group-by';
import type { Archive, Entry } from '../../archive/archive';
import { byPlace } from './appearances';

/** An entry beside the other drivers who started in its class. */
export interface ClassFinish {
  entry: Entry;
  /** One entry for each other driver, their best. The driver's own second entry is no opponent. */
  opponents: Entry[];
}

/** One for each class of each event in which the driver's entries count. */
export function classFinishes(archive: Archive, entries: readonly Entry[]): ClassFinish[] {
  const counting = entries.filter(entry => entry.counts);
  return [...groupBy(counting, entry => entry.class).values()].map(inClass =>
    classFinish(
      archive,
      inClass.reduce((best, entry) => (entry.row < best.row ? entry : best)),
    ),
  );
}

function classFinish(archive: Archive, entry: Entry): ClassFinish {
  const seen = new Set([entry.driverId]);
  const opponents = archive.entriesIn(entry.event, entry.class).filter(other => {
    if (other.status === 'dns' || seen.has(other.driverId)) return false;
    // Entrants with no name all have the ID 0, and are different people.
    if (other.driverId !== 0) seen.add(other.driverId);
    return true;
  });
  return { entry, opponents };
}

/** A driver with no time beats nobody, and a tie is not a win over the other. */
export function opponentsBeaten({ entry, opponents }: ClassFinish): number {
  if (entry.status !== 'finished') return 0;
  return opponents.filter(other => byPlace(entry.position, placeOf(other)) < 0).length;
}

function placeOf(entry: Entry): number | null {
  return entry.status === 'finished' ? entry.position : null;
}

export interface ConeCost {
  win: boolean;
  trophy: boolean;
}

/** What the entry would have taken had its own cones cost nothing, with everyone else's standing. */
export function coneCost({ entry, opponents }: ClassFinish): ConeCost {
  const { timeMs, classMs } = entry;
  const coneFreeMs = entry.runTally?.coneFreeMs ?? null;
  if (timeMs === null || classMs === null || coneFreeMs === null || coneFreeMs >= timeMs) {
    return { win: false, trophy: false };
  }
  // In an indexed group the class time is the time multiplied by the car's index.
  const coneFreeClassMs = Math.round((coneFreeMs * classMs) / timeMs);
  const wouldMatch = (other: Entry): boolean =>
    other.classMs !== null && coneFreeClassMs <= other.classMs;
  const ahead = opponents.filter(other => byPlace(placeOf(other), entry.position) < 0);
  return {
    win: ahead.length > 0 && ahead.every(wouldMatch),
    trophy: !entry.trophy && ahead.some(other => other.trophy && wouldMatch(other)),
  };
}
