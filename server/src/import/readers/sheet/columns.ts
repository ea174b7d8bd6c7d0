import { type Field, penaltyLabelOf, runLabelOf } from '../labels';
import { isBlank, readRun } from '../run-text';
import type { Row } from '../table/table';
import { type Column, COURSE_TIME, isPenaltyRole, type PenaltyRole, withRole } from './roles';
import { isTime, mostly } from './shapes';

export interface RunColumns {
  course: number;
  /** Where the run comes in its course, whatever the order of the columns. */
  number: number;
  time: number;
  /** Set where the label numbers the run, so that a cell holds no other. */
  isNumbered?: boolean;
  /** Set where a cell lists runs, and a DNF in it is said of the time before it. */
  voidsKeepTimes?: boolean;
  /** `voids` is set for a column such as "DNF", in which a tick voids the run. */
  penalties: { at: number; role: PenaltyRole; voids?: boolean }[];
}

/** Where a layout keeps each part of an entry. */
export interface Columns {
  fields: Partial<Record<Field, number>>;
  runs: RunColumns[];
  /** The runs are printed with the index in them, and so is the total. */
  indexedRuns: boolean;
  /** Cones are written as counts from 1 up, so a -1 is no cone, and a bare + is none. */
  countsUp: boolean;
}

export function columnsOf(columns: readonly Column[]): Columns {
  const fields: Columns['fields'] = {};
  for (const { role, at } of columns) {
    if (
      role &&
      !isPenaltyRole(role) &&
      role !== 'run' &&
      role !== 'indexedRun' &&
      role !== 'nothing'
    ) {
      fields[role] ??= at;
    }
  }
  const indexedRuns = withRole(columns, 'indexedRun') !== undefined;
  const runs = runColumnsOf(columns.filter(({ role }) => role === 'run'));
  const penalties = columns.filter(({ role }) => isPenaltyRole(role));
  const only = fields.time === undefined ? 'total' : 'time';
  if (runs.length === 0 && fields[only] !== undefined) {
    if (penalties.length > 0 || fields.runNumber !== undefined) {
      runs.push({ course: 1, number: 1, time: fields[only], penalties: [] });
      delete fields[only];
    }
  } else delete fields.runNumber;

  for (const { at, label, role } of penalties) {
    const before = runs.findLast(run => run.time < at);
    const named = penaltyLabelOf(label);
    const sameNumber = runs.filter(
      run => run.number === named?.number && run.course === (named.course ?? run.course),
    );
    const run = sameNumber.findLast(({ time }) => time < at) ?? sameNumber[0] ?? before ?? runs[0];
    run?.penalties.push({ at, role: role as PenaltyRole, voids: /dnf|off/.test(label) });
  }
  runs.sort((a, b) => a.course - b.course || a.number - b.number);
  if (addsHalves(runs, columns)) for (const run of runs.slice(runs.length / 2)) run.course = 2;
  const countsUp = columns.some(({ role, filled }) =>
    filled.some(text =>
      isPenaltyRole(role) ? /^\+?[1-9]/.test(text) : role === 'run' && /\+ ?\d/.test(text),
    ),
  );
  return { fields, runs, indexedRuns, countsUp };
}

/** Whether the total adds the best of each half of the runs, which are then of two courses. */
function addsHalves(runs: readonly RunColumns[], columns: readonly Column[]): boolean {
  const total = withRole(columns, 'total', 'time');
  if (!total || runs.length % 2 || runs.some(({ course }) => course > 1)) return false;
  const msAt = (at: number, line: number): number =>
    readRun(columns[at]!.texts[line]!, 1)?.rawMs ?? NaN;
  const fitting = total.texts.filter((_, line) => {
    const times = runs.map(({ time }) => msAt(time, line));
    const second = new Set(times.splice(runs.length / 2));
    return times.some(ms => second.has(msAt(total.at, line) - ms || -1));
  });
  return fitting.length > total.filled.length / 3;
}

function runColumnsOf(columns: readonly Column[]): RunColumns[] {
  const runs: RunColumns[] = [];
  const numbered = new Set<number>();
  let repeats = 0;
  for (const { label, at, filled } of columns) {
    const named = runLabelOf(label);
    const last = runs.at(-1);
    // Run 1 to 3, then Run 1 to 3 again, are two courses.
    if (named?.number && !named.course) {
      if (numbered.has(named.number)) {
        repeats++;
        numbered.clear();
      }
      numbered.add(named.number);
    }
    const stated = named?.course ?? (Number(COURSE_TIME.exec(label)?.[1]) || null);
    const course = stated ?? (named ? repeats + 1 : (last?.course ?? 1));
    runs.push({
      course,
      number: named?.number ?? (last?.number ?? 0) + 1,
      time: at,
      isNumbered: !!named?.number,
      voidsKeepTimes: !named?.number && voidsKeepTimes(filled),
      penalties: [],
    });
  }
  return runs;
}

/** `47.5 DNF` is one run where the cells with a DNF have as many times as the fullest without. */
function voidsKeepTimes(cells: readonly string[]): boolean {
  const hasVoid = (text: string): boolean => /\b(dnf|off)\b/i.test(text);
  const timesIn = (text: string): number => text.split(' ').filter(isTime).length;
  const counts = cells.filter(text => !hasVoid(text)).map(timesIn);
  const most = Math.max(0, ...counts);
  return counts.length > 1 && mostly(cells.filter(hasVoid), text => timesIn(text) === most, 0.6);
}

const DITTO = /^(["″〃”]|''|ditto)$/i;

/** A cell's text, and empty where it holds only a mark for nothing, or for the same as above. */
export function cellAt({ cells }: Row, at: number | undefined): string {
  const text = (at !== undefined && cells[at]) || '';
  return isBlank(text) || DITTO.test(text) ? '' : text;
}
