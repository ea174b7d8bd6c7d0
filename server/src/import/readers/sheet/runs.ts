import type { Run } from '@autocross/rules/run';
import { quoted } from '../../../sport/printable';
import { parseRun } from '../run-text';
import { type Row, refusalAt } from '../table/table';
import { type Columns, type RunColumns, cellAt } from './columns';

/** What a spreadsheet makes of a time: 0:01:02.345, or 50.123 s. */
export function plainTime(text: string): string {
  return text.replace(/^0?0:(?=\d\d:)/, '').replace(/(?<=\d) ?s(ec)?$/i, '');
}

export function readRuns(row: Row, columns: Columns): Run[] {
  const { runTriples } = columns.fields;
  const runs = runTriples === undefined ? columns.runs : triples(row, columns, runTriples);
  return runs.flatMap(run => readRun(row, run) ?? []);
}

/** Pronto has one header cell, and under it any number of time, cones and penalty triples. */
function triples(row: Row, { fields }: Columns, start: number): RunColumns[] {
  const firstDay = Number(cellAt(row, fields.firstDayRuns) || Infinity);
  return Array.from({ length: Math.ceil((row.cells.length - start) / 3) }, (_, earlier) => {
    const time = start + earlier * 3;
    return { course: earlier < firstDay ? 1 : 2, time, penalties: [time + 1, time + 2] };
  });
}

function readRun(row: Row, { course, time, penalties }: RunColumns): Run | null {
  const isZero = (text: string): boolean => /^[0.,]*$/.test(text);
  const printed = plainTime(cellAt(row, time));
  const marks = penalties
    .map(at => cellAt(row, at).replace(/^\+|[.,]0+$/g, ''))
    .filter(mark => !isZero(mark) && !/^(ok|clean)$/i.test(mark));
  const words = marks.filter(mark => !/^\d+$/.test(mark));
  if (isZero(printed) && words.length === 0) return null;

  const run = isZero(printed)
    ? { course, rawMs: null, cones: 0, status: 'timed' as const }
    : parseRun(printed, course);
  if (!run) throw refusalAt(row, `${quoted(printed)} is not a run. Write 50.123, 50.123+1 or DNF.`);
  for (const mark of marks) {
    const penalty = parseRun(`1+${mark}`, course);
    if (!penalty) {
      throw refusalAt(row, `${quoted(mark)} is not a penalty. Write a count of cones, or DNF.`);
    }
    run.cones = Math.max(run.cones, penalty.cones);
    if (penalty.status !== 'timed') run.status = penalty.status;
  }
  return run;
}
