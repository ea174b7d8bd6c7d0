import { parseDecimal } from '@autocross/rules/decimal';
import { looksLikeCar, looksLikeName } from '../../../sport/looks-like';
import {
  type Field,
  fieldColumns,
  fieldOf,
  isIdleLabel,
  penaltyLabelOf,
  runLabelOf,
} from '../labels';
import { isBlank } from '../run-text';
import type { Layout } from './layouts';
import { classAndNumberIn, countIn, fitsTimes, isClass, isTime, mostly } from './shapes';

/** A run's penalty is a count of cones or of seconds, which its time may already include. */
export const PENALTIES = ['penalty', 'conesIncluded', 'seconds', 'secondsIncluded'] as const;
export type PenaltyRole = (typeof PENALTIES)[number];
export type Role = Field | PenaltyRole | 'run' | 'indexedRun' | 'nothing';

export interface Column {
  at: number;
  label: string;
  /** A text for each line of the layout, and those of them that are not blank. */
  texts: string[];
  filled: string[];
  /** Null until it is known. */
  role: Role | null;
  /** Set where the cells are not what the label says. */
  misfits?: boolean;
}

export const COURSE_TIME = /^(?:day|d|course|session)([1-9])(?:best|time|total)?$/;
/** Fewer odd cells are misprints, and say nothing of their column. */
const LEAST_TO_JUDGE = 3;
/** In cones or in seconds. */
const USUAL_PENALTY = 25;

const isClassText = (text: string): boolean =>
  !isTime(text) && !looksLikeCar(text) && !/^\d{2,}$/.test(text);

const FITS: Partial<Record<Role, (text: string) => boolean>> = {
  run: fitsTimes,
  time: fitsTimes,
  total: fitsTimes,
  paxTime: fitsTimes,
  penalty: text =>
    (countIn(text) ?? (/\d\d|^.{8}/.test(text) || isClass(text) ? Infinity : 0)) <= USUAL_PENALTY,
  index: text => (parseDecimal(text.replace(/^\*/, '')) ?? Infinity) < 5,
  number: text => !isTime(text) && !looksLikeCar(text) && /\d|^\W|^tb[ad]$/i.test(text),
  position: text => !isTime(text) && !isClass(text) && !looksLikeCar(text),
  car: text => !isTime(text) && !(isClass(text) && text.length < 4) && !/^\d{1,2}$/.test(text),
  classCode: isClassText,
  className: isClassText,
  name: text => !isTime(text) && (looksLikeName(text) || /\p{L}{2} .*#\d/u.test(text)),
  runNumber: text => countIn(text) !== null,
};

export const isPenaltyRole = (role: Role | null): role is PenaltyRole =>
  PENALTIES.includes(role as PenaltyRole);

export const withRole = (columns: readonly Column[], ...roles: Role[]): Column | undefined =>
  columns.find(({ role }) => roles.includes(role!));

/** The run that a column comes straight after, with only that run's penalties between. */
export function runBefore(column: Column, columns: readonly Column[]): Column | undefined {
  const before = columns.findLast(({ at, role }) => at < column.at && !isPenaltyRole(role));
  return before?.role === 'run' ? before : undefined;
}

/** A layout's columns, with the role of each whose label gives one that its cells bear out. */
export function labelledColumns({ labels, lines }: Layout): Column[] {
  const fields = fieldColumns(labels);
  const width = lines.reduce((most, { row }) => Math.max(most, row.cells.length), labels.length);
  // Pronto's runs follow one label, to the end of the row.
  const columns = Array.from({ length: (fields.runTriples ?? width - 1) + 1 }, (_, at): Column => {
    const texts = lines.map(({ row }) => row.cells[at] ?? '');
    const filled = texts.filter(text => !isBlank(text));
    return { at, label: labels[at] ?? '', texts, filled, role: null };
  });
  const hasRuns = labels.some(label => runLabelOf(label));
  const hasClass = (fields.classCode ?? fields.className) !== undefined;
  for (const column of columns) {
    const { at, label, filled } = column;
    const field = fieldOf(label);
    const isRepeated = labels.indexOf(label) !== labels.lastIndexOf(label);
    const isOnlyRuns = COURSE_TIME.test(label) || (isRepeated && /^(time|run)$/.test(label));
    if (label === 'runs' && !filled.some(text => /\d[.,]\d\d/.test(text))) column.role = 'nothing';
    else if (runLabelOf(label) || (isOnlyRuns && !hasRuns)) column.role = 'run';
    else if (label === 'paxtimes') column.role = labels[at + 1] === '' ? 'indexedRun' : 'paxTime';
    else if (isPenaltyColumn(column, columns, fields)) column.role = 'penalty';
    else if (!hasClass && mostly(filled, text => classAndNumberIn(text) !== null))
      column.role = null;
    else if (field === 'cones' || field === 'group') column.role = null;
    else if (field === 'pax' && mostly(filled, text => /^[a-z]/i.test(text) && !fitsTimes(text))) {
      column.role = 'carClass';
    } else if (field) column.role = fields[field] === at ? field : isRepeated ? null : 'nothing';
    else if (label === 'score' && fields.total === undefined && filled.some(isTime))
      column.role = null;
    else if (isIdleLabel(label) || COURSE_TIME.test(label)) column.role = 'nothing';

    const fits = column.role && FITS[column.role];
    if (fits && filled.length >= LEAST_TO_JUDGE && !mostly(filled, fits)) {
      Object.assign(column, { role: null, misfits: true });
    }
  }
  return columns;
}

/** One bare "Cones" after the last of several runs is the day's count, and not that run's. */
function isPenaltyColumn(
  column: Column,
  columns: readonly Column[],
  fields: Partial<Record<Field, number>>,
): boolean {
  const named = penaltyLabelOf(column.label);
  if (!named || named.number !== null) return named !== null;
  const first = withRole(columns, 'run');
  if (!first) {
    const hasRuns = columns.some(({ label }) => runLabelOf(label));
    const isOfTime = fields.cones === column.at || /dnf|off/.test(column.label);
    return !hasRuns && fields.time !== undefined && isOfTime;
  }
  const run = runBefore(column, columns);
  return run !== undefined && (run === first || columns[first.at + 1]?.role === 'penalty');
}
