import { CONE_MS } from '@autocross/rules/run';
import type { ParsedRun } from '../../../sport/parsed-event';
import { readRun } from '../run-text';
import type { Row } from '../table/table';
import { type Columns, type RunColumns, cellAt } from './columns';
import { countIn, YES } from './shapes';

const BETWEEN_RUNS = /\s*;(?!\s*[+(]\d\d?\b(?![.,:]))\s*|,\s+|\s{2,}(?![\s+(])/;
const BETWEEN_SPACED_RUNS = /(?<!\+) (?=[[(]?\d+[.,:]\d\d|(?:dn[fs]|off|rrn)\b)/i;

export function readRuns(row: Row, columns: Columns): ParsedRun[] {
  const { runTriples } = columns.fields;
  const runs = runTriples === undefined ? columns.runs : triples(row, columns, runTriples);
  return runs.flatMap(run => {
    const cell = cellAt(row, run.time);
    const isList = !run.isNumbered && /\d[.,]\d\d.*[ ;]\d+[.,:]\d\d|;/.test(cell);
    if (!isList) return withPenalties(cell, row, run, columns) ?? [];
    const list = run.voidsKeepTimes ? cell.replace(/(?<=\d) (?=(dnf|off)\b)/gi, '+') : cell;
    const texts = list.split(BETWEEN_RUNS.test(list) ? BETWEEN_RUNS : BETWEEN_SPACED_RUNS);
    return texts.flatMap(text => readRun(text, run.course) ?? []);
  });
}

/** Pronto has one header cell, and under it any number of time, cones and penalty triples. */
function triples(row: Row, { fields }: Columns, start: number): RunColumns[] {
  const firstDay = Number(cellAt(row, fields.firstDayRuns) || Infinity);
  return Array.from({ length: Math.ceil((row.cells.length - start) / 3) }, (_, earlier) => {
    const time = start + earlier * 3;
    const penalties = [time + 1, time + 2].map(at => ({ at, role: 'penalty' as const }));
    return { course: earlier < firstDay ? 1 : 2, number: earlier + 1, time, penalties };
  });
}

function withPenalties(
  cell: string,
  row: Row,
  { course, penalties }: RunColumns,
  { countsUp }: Columns,
): ParsedRun | null {
  let addedMs = 0;
  const marks = penalties.map(({ at, role, voids }) => {
    const mark = cellAt(row, at);
    if (voids && /^(n|no|false|0)$/i.test(mark)) return '';
    if (voids && (YES.test(mark) || countIn(mark))) return 'DNF';
    const count = countIn(mark);
    if (count === null || (countsUp && mark.startsWith('-'))) return mark;
    const penaltyMs = count * (role === 'penalty' || role === 'conesIncluded' ? CONE_MS : 1000);
    // A second that makes no whole cone stays in the time.
    const cones = Math.floor(penaltyMs / CONE_MS);
    addedMs += (role.endsWith('Included') ? 0 : penaltyMs) - cones * CONE_MS;
    return String(cones);
  });
  const run = readRun(cell, course, ...marks);
  if (run?.rawMs) run.rawMs += addedMs;
  const [, pluses] = /\d(\++)$/.exec(cell) ?? [];
  if (run && pluses && !countsUp) run.oddMark = pluses;
  return run;
}
