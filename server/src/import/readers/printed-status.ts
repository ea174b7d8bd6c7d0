import type { ResultStatus } from '@autocross/rules/event';
import type { Run } from '@autocross/rules/run';
import type { TotalCell } from './run-text';

/**
 * How an entry ended, where timing software prints one word for any missing total. Until somebody
 * has a total, as on the first day of two, that word says nothing and the runs so far stand.
 */
export function printedStatus(
  { totalMs, mark }: Pick<TotalCell, 'totalMs' | 'mark'>,
  runs: readonly Run[],
  anyoneHasTotal: boolean,
): ResultStatus | null {
  if (totalMs !== null) return 'finished';
  if (mark === 'dsq') return 'dsq';
  if (!anyoneHasTotal) return null;
  return mark === 'dnf' || runs.some(run => run.status !== 'dns') ? 'dnf' : 'dns';
}
