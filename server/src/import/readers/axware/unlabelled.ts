import { parseDecimal } from '@autocross/rules/decimal';
import { isTimed, sumMs } from '@autocross/rules/run';
import type { Row } from '../page';
import { readRun, readTotalCell } from '../run-text';
import { type Cells, type Columns, readPosition } from './columns';

const TIME = /^(\d[\d:]*[.,]\d{3}(\D|$)|dn[fs]$)/i;
const GAP = /^(\[-\]|[-+]|\d[.,]\d{3}$)/;
const FACTOR = /^\*|^(0[.,][6-9]\d+|1[.,]0+)$/;
const SESSION = /^(d|day ?)\d$/i;
const PENALISED = /\d ?[+(]/;
/** Enough to tell the columns, however long the page. */
const SAMPLE_ENTRIES = 200;

export function looksLikeEntry({ cells }: Row): boolean {
  return (
    cells.length >= 5 &&
    readPosition(cells[0]!.text) !== null &&
    cells.some(({ text }) => TIME.test(text))
  );
}

/**
 * The time columns of a live page that has no header. The total is the column that the others
 * give, a PAX time is below it, and the rest are runs. The columns before them are left unnamed.
 */
export function inferColumns(rows: Cells[]): Columns {
  const entries = sampleEntries(rows);
  const width = rows[0]?.length ?? 0;
  const all = Array.from({ length: width }, (_, column) => column);
  const textsOf = (column: number): string[] =>
    entries.flatMap(([first]) => first?.[column]?.lines[0] || []);
  const mostly = (column: number, pattern: RegExp, share = 0.5): boolean => {
    const texts = textsOf(column);
    return texts.filter(text => pattern.test(text)).length > texts.length * share;
  };

  const index = all.find(column => mostly(column, FACTOR, 0.9));
  const session = all.find(column => mostly(column, SESSION));
  const times = all.filter(column => mostly(column, TIME) && !mostly(column, GAP));
  const plain = times.filter(column => !mostly(column, PENALISED, 0));
  const total = likeliestTotal(entries, plain, times);
  const paxTime = plain.find(column => total !== undefined && isBelow(entries, column, total));

  // Early in the day most run columns are empty, and a late run may be on a wrapped row alone.
  const lastText = all.findLast(
    column => column < (times[0] ?? width) && textsOf(column).length > 0,
  );
  const runs = all
    .filter(
      column =>
        times.includes(column) ||
        (column > (lastText ?? width) && column < (total ?? 0) && textsOf(column).length === 0),
    )
    .filter(column => column !== total && column !== paxTime)
    .map(column => ({ column, session: null }));
  const unnamed = Math.min(times[0] ?? width, session ?? width, index ?? width);
  return { fields: { total, paxTime, index, session }, runs, unnamed, labels: [], heading: null };
}

/** Those with times come first, since they show the most. */
function sampleEntries(rows: Cells[]): Cells[][] {
  const entries: Cells[][] = [];
  for (const row of rows) {
    if (readPosition(row[0]?.text ?? '')) entries.push([row]);
    else entries.at(-1)?.push(row);
  }
  const timeCount = ([first = []]: Cells[]): number =>
    first.filter(cell => parseDecimal(cell?.text.split('+')[0] ?? '') !== null).length;
  return entries
    .map(entry => ({ entry, count: timeCount(entry) }))
    .sort((a, b) => b.count - a.count)
    .slice(0, SAMPLE_ENTRIES)
    .map(({ entry }) => entry);
}

function totalAt(entry: Cells[], column: number): number | null {
  return readTotalCell(entry[0]?.[column]?.lines[0] ?? '').totalMs;
}

/** The column that most often repeats a run or adds two. Of equals, the last is where AXWare puts it. */
function likeliestTotal(
  entries: Cells[][],
  candidates: number[],
  times: number[],
): number | undefined {
  const timed = entries.map(entry =>
    times.flatMap(column =>
      entry
        .flatMap(row => row[column]?.lines ?? [])
        .flatMap(text => readRun(text, 1) ?? [])
        .filter(isTimed)
        .map(run => ({ column, ms: sumMs([run]) })),
    ),
  );
  const support = candidates.map(
    column =>
      entries.filter((entry, at) => {
        const total = totalAt(entry, column) ?? NaN;
        const others = new Set(timed[at]!.flatMap(run => (run.column === column ? [] : run.ms)));
        return others.has(total) || [...others].some(ms => others.has(total - ms));
      }).length,
  );
  // Two equal runs are chance, and say nothing where every total is indexed or still to come.
  const totalled = entries.filter(entry => totalAt(entry, candidates.at(-1) ?? -1) !== null);
  const most = Math.max(...support);
  const isClear = totalled.length > 0 && most > totalled.length / 5;
  return isClear ? candidates[support.lastIndexOf(most)] : candidates.at(-1);
}

/** Whether a column is always a little below the total, as a PAX time is and no run can be. */
function isBelow(entries: Cells[][], column: number, total: number): boolean {
  const shares = entries.flatMap(entry => {
    const [ms, totalMs] = [totalAt(entry, column), totalAt(entry, total)];
    return ms && totalMs ? ms / totalMs : [];
  });
  return (
    shares.length > 0 &&
    shares.every(share => share > 0.65 && share <= 1) &&
    shares.some(share => share < 1)
  );
}
