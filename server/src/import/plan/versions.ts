import { EVENT_STATUSES, type EventStatus } from '@autocross/rules/event';
import type { ParsedClass } from '../../sport/parsed-event';
import { entriesOf, overlapOf, sameResults } from './overlap';

/** One printing of an event, or of one of its classes. */
export interface Version {
  classes: readonly ParsedClass[];
  status: EventStatus;
  writtenAt: string | null;
  format: string;
}

/** How an arriving version compares with the one that stands. */
export type Comparison =
  | 'same'
  | 'earlier-stage'
  | 'later-stage'
  | 'thinner'
  | 'fuller'
  | 'older'
  | 'newer'
  /** Nothing in the two says which came first. */
  | 'unordered';

export const stageOf = (status: EventStatus): number => EVENT_STATUSES.indexOf(status);

export function hasRuns(classes: readonly ParsedClass[]): boolean {
  return entriesOf(classes).some(({ runs }) => runs.length > 0);
}

/** How many of these it prints for most entries. */
function columnCount(classes: readonly ParsedClass[]): number {
  const entries = entriesOf(classes);
  return (['position', 'trophy', 'timeMs', 'paxMs', 'car', 'number', 'region'] as const).filter(
    column => entries.filter(entry => (entry[column] ?? '') !== '').length * 2 > entries.length,
  ).length;
}

/** Above 0 where `a` tells more: runs against totals, or class results against an overall list. */
function detailOver(a: Version, b: Version): number {
  if (a.status === 'scheduled') return 0;
  const [ours, theirs] = [hasRuns(a.classes), hasRuns(b.classes)];
  if (ours !== theirs) return ours ? 1 : -1;
  const { timeShare } = overlapOf(a.classes, b.classes);
  // With other times it is a correction, but two lists of totals often differ in a driver or two.
  const reprinted =
    a.format === b.format ? !ours && timeShare === 1 : timeShare >= (ours ? 1 : 0.9);
  return reprinted ? columnCount(a.classes) - columnCount(b.classes) : 0;
}

function runsEach(classes: readonly ParsedClass[]): number {
  const counts = entriesOf(classes).flatMap(({ runs }) => runs.length || []);
  return counts.reduce((sum, count) => sum + count, 0) / Math.max(1, counts.length);
}

/** Above 0 where `a` is the later. A file with no stamp is dated by how far the day has got. */
function ageOver(a: Version, b: Version): number {
  if (a.writtenAt && b.writtenAt) return a.writtenAt.localeCompare(b.writtenAt);
  const { times, timeShare } = overlapOf(a.classes, b.classes);
  if (a.status === 'live') return times[0] - times[1];
  // A correction adds or strikes a run here and there, and not a round of them.
  const rounds = runsEach(a.classes) - runsEach(b.classes);
  return timeShare >= 0.5 && Math.abs(rounds) > 0.75 ? rounds : 0;
}

export function compareVersions(arriving: Version, standing: Version): Comparison {
  const stage = stageOf(arriving.status) - stageOf(standing.status);
  if (stage <= 0 && sameResults(arriving.classes, standing.classes)) return 'same';
  if (stage) return stage > 0 ? 'later-stage' : 'earlier-stage';
  const detail = detailOver(arriving, standing);
  if (detail) return detail > 0 ? 'fuller' : 'thinner';
  const age = ageOver(arriving, standing);
  if (age) return age > 0 ? 'newer' : 'older';
  return 'unordered';
}
