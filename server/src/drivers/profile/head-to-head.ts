import { z } from 'zod';
import type { Archive, ArchivedEvent, Entry } from '../../archive/archive';
import { appearancesOf, bestEntry, type Appearances } from './appearances';

/** From the first driver's side. */
export const scorelineSchema = z
  .object({ ahead: z.int(), behind: z.int(), tied: z.int() })
  .meta({ id: 'Scoreline' });

export type Scoreline = z.infer<typeof scorelineSchema>;

/** An event that both drivers entered, with the best entry of each. */
export interface Meeting {
  event: ArchivedEvent;
  first: Entry;
  second: Entry;
}

export interface HeadToHead {
  /** By overall PAX position, in the events where both have one. */
  overall: Scoreline;
  /** By class position, in the classes that both started in. */
  inClass: Scoreline;
  /** Oldest first. */
  meetings: Meeting[];
}

export function headToHead(archive: Archive, firstId: number, secondId: number): HeadToHead {
  return headToHeadOf(appearancesOf(archive, firstId), appearancesOf(archive, secondId));
}

/** For holding one driver against many, without reading their career each time. */
export function headToHeadOf(firsts: Appearances, seconds: Appearances): HeadToHead {
  const overall = { ahead: 0, behind: 0, tied: 0 };
  const inClass = { ahead: 0, behind: 0, tied: 0 };
  const meetings: Meeting[] = [];
  for (const [event, ours] of firsts) {
    const theirs = seconds.get(event);
    if (!theirs) continue;
    const first = bestEntry(ours);
    const second = bestEntry(theirs);
    meetings.push({ event, first, second });
    if (first.overallPosition !== null && second.overallPosition !== null) {
      score(overall, first.overallPosition - second.overallPosition);
    }
    const order = classOrder(ours, theirs);
    if (order !== null) score(inClass, order);
  }
  return { overall, inClass, meetings };
}

/** Null unless they shared a class in which at least one of them was placed. */
function classOrder(ours: readonly Entry[], theirs: readonly Entry[]): number | null {
  const shared = ours.find(our => theirs.some(their => their.class === our.class))?.class;
  if (!shared) return null;
  const placeOf = (entries: readonly Entry[]): number =>
    Math.min(...entries.map(entry => (entry.class === shared && entry.position) || Infinity));
  const order = placeOf(ours) - placeOf(theirs);
  return Number.isNaN(order) ? null : order;
}

function score(scoreline: Scoreline, order: number): void {
  if (order < 0) scoreline.ahead++;
  else if (order > 0) scoreline.behind++;
  else scoreline.tied++;
}
