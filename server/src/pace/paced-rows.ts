import type { LoadedEvent } from '../store/loaded-event';

/** With fewer PAX times, nothing tells a hard course from a slow driver. */
const LEAST_FIELD = 5;

/** Beyond these shares of the middle PAX time lie missed gates, breakdowns and misprints. */
const LEAST_SHARE = 0.75;
const MOST_SHARE = 1.6;

/** By driver ID, the row last kept in any event. It finds second entries far quicker than a Map. */
let lastRows = new Int32Array(0);

/** The rows that say something of pace, in row order: each driver's best believable PAX time. */
export function pacedRows(event: LoadedEvent): number[] {
  const { driverIds, counting, lineup } = event;
  const { paxMs, overallPosition } = lineup;
  const middleMs = middlePaxMs(event);
  const rows: number[] = [];
  for (let row = 0; row < driverIds.length; row++) {
    const id = driverIds[row]!;
    const share = paxMs[row]! / middleMs;
    if (!id || !counting[row] || !overallPosition[row]) continue;
    if (share < LEAST_SHARE || share > MOST_SHARE) continue;
    if (id >= lastRows.length) lastRows = grown(lastRows, 2 * id);
    const other = lastRows[id]!;
    const at = other < row && driverIds[other] === id ? rows.indexOf(other) : -1;
    if (at >= 0 && paxMs[other]! <= paxMs[row]!) continue;
    if (at >= 0) rows.splice(at, 1);
    rows.push((lastRows[id] = row));
  }
  return rows.length < LEAST_FIELD ? [] : rows;
}

function grown(array: Int32Array, length: number): Int32Array<ArrayBuffer> {
  const longer = new Int32Array(length);
  longer.set(array);
  return longer;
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
