import type { LoadedEvent } from '../store/loaded-event';

/** With fewer PAX times, nothing tells a hard course from a slow driver. */
export const LEAST_FIELD = 5;

/** Beyond these shares of the middle PAX time lie missed gates, breakdowns and misprints. */
const LEAST_SHARE = 0.75;
const MOST_SHARE = 1.6;

/** The rows that say something of pace, in row order: each driver's best believable PAX time. */
export function pacedRows(event: LoadedEvent): number[] {
  const { driverIds, counting, lineup } = event;
  const { paxMs, overallPosition } = lineup;
  const middleMs = middlePaxMs(event);
  const best = new Map<number, number>();
  for (let row = 0; row < driverIds.length; row++) {
    const [id, ms] = [driverIds[row]!, paxMs[row]!];
    if (!id || !counting[row] || !overallPosition[row]) continue;
    if (ms < middleMs * LEAST_SHARE || ms > middleMs * MOST_SHARE) continue;
    const other = best.get(id);
    if (other !== undefined && paxMs[other]! <= ms) continue;
    if (other !== undefined) best.delete(id);
    best.set(id, row);
  }
  return best.size < LEAST_FIELD ? [] : [...best.values()];
}

function middlePaxMs({
  lineup: { paxMs, overallPosition },
  overallFieldSize,
}: LoadedEvent): number {
  const middle = (overallFieldSize >> 1) + 1;
  let ms = 0;
  for (let row = 0; row < paxMs.length; row++) {
    if (overallPosition[row] && overallPosition[row]! <= middle) ms = Math.max(ms, paxMs[row]!);
  }
  return ms;
}
