import type { ParsedEntry, ParsedEvent } from '../../sport/parsed-event';
import { hasRuns } from './versions';

/** A DNS, or a total with no runs, is the last word on an entry. */
function isOpen({ runs, status, timeMs, paxMs }: ParsedEntry): boolean {
  return runs.length > 0 || (status ?? timeMs ?? paxMs) === null;
}

function runsTaken({ runs }: ParsedEntry): number {
  return runs.filter(({ status }) => status !== 'rerun').length;
}

/** Taken for final by default, and not because it says so. */
export function mayBeUnfinished({ status, saysFinal, classes }: ParsedEvent): boolean {
  return status === 'final' && !saysFinal && hasRuns(classes);
}

/**
 * What suggests that a file which is taken for final was saved during the event, or null.
 *
 * A finished event can have a third of its entrants at home, others who left at lunch, and spare
 * run columns. So those count one by one only while its results are `awaited`.
 */
export function signOfUnfinished(parsed: ParsedEvent, awaited: boolean): string | null {
  const { blankRunColumns, classes } = parsed;
  if (!mayBeUnfinished(parsed)) return null;
  const byClass = classes
    .filter(({ counted }) => counted)
    .map(({ entries }) => entries.filter(isOpen).map(runsTaken));
  const taken = byClass.flat().sort((a, b) => b - a);
  const full = Math.max(1, taken[Math.floor(taken.length / 5)] ?? 0);
  const share = (some: number[]): number => some.length / taken.length;

  const inLateClasses = byClass.filter(runs => Math.max(...runs) <= full * 0.6).flat();
  if (share(inLateClasses) >= 0.3) return 'Whole classes have runs still to take';
  if (share(taken.filter(runs => (awaited ? runs < full : runs <= full / 2))) >= 0.5) {
    return 'Most drivers have runs still to take';
  }
  const manyUnstarted = share(taken.filter(runs => runs === 0)) >= 0.3;
  if (blankRunColumns && (awaited || manyUnstarted)) return 'Nobody has taken the last run';
  return awaited && manyUnstarted ? 'Many drivers have not run' : null;
}
