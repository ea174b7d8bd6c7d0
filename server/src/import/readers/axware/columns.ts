import { type Field, fieldColumns, labelOf, type RunLabel, runLabelOf } from '../labels';
import { byColumn, type Cell, type Row } from '../page';
import { type ClassHeading, readHeading } from './heading';

/** A row by column, with a gap where a wide cell covers one. */
export type Cells = (Cell | undefined)[];

export interface RunColumn {
  column: number;
  /** Set where the header, and not a Day column, says which session the run is of. */
  session: number | null;
}

export interface Columns {
  fields: Partial<Record<Field, number>>;
  runs: RunColumn[];
  /** The leading columns that a class heading covers or the header leaves blank. */
  unnamed: number;
  /** By column, as `labelOf` gives them. */
  labels: string[];
  heading: ClassHeading | null;
}

/** The columns that a row names, or null if it is no header. */
export function readHeader(row: Row): Columns | null {
  const heading = readHeading(row);
  const labels = byColumn(row).map((cell, at) =>
    heading && at === 0 ? '' : labelOf(cell?.text ?? ''),
  );
  const fields = fieldColumns(labels);
  const runs = runColumns(labels);
  const namesDriver = fields.name !== undefined || fields.lastName !== undefined;
  const signs = [fields.total !== undefined, runs.length > 0, heading !== null];
  const isHeader = (namesDriver ? labels : signs).filter(Boolean).length >= 2;
  if (!isHeader) return null;
  fields.classCode ??= fields.carClass;
  if (runs.length === 0) fields.total ??= fields.time;
  return { fields, runs, unnamed: labels.findIndex(Boolean), labels, heading };
}

/** "Times" heads the first run column only, and the rest are blank. */
function runColumns(labels: string[]): RunColumn[] {
  let run: RunLabel | null = null;
  return labels.flatMap((label, column) => {
    if (label) run = runLabelOf(label.replace(/^(time|run)$/, 'runs'));
    return run ? { column, session: run.course } : [];
  });
}

const POSITION = /^(\d{1,4})\s*(t?)\s*[a-z*]?$/i;

/** `1`, `1T`, `1Tm` or `2 m`: T is a trophy, and m a club member. */
export function readPosition(text: string): { position: number; trophy: boolean } | null {
  const match = POSITION.exec(text);
  return match && { position: Number(match[1]), trophy: match[2] !== '' };
}

const PERSON = /^\D+[ ,]\D+$/;
const TOTAL = /^(\d+[.,]\d{3}|dn[fs])$/i;
const COLOUR = /^(black|white|silver|gr[ae]y|red|blue|green|yellow|orange)$/i;

/**
 * Names the leading columns that the header does not. AXWare prints those that the operator chose
 * in the order position, class, number, driver, car, so each is the next one whose cells fit.
 */
export function nameLeadingColumns(header: Columns, rows: Cells[]): Columns {
  const fields = { ...header.fields };
  let next = 0;
  function claim(field: Field, fits: (text: string) => boolean, blankFits = false): void {
    if (fields[field] !== undefined || next >= header.unnamed) return;
    const texts = rows.map(row => row[next]?.lines[0] ?? '').filter(Boolean);
    const fitting = texts.filter(fits).length;
    if (texts.length === 0 ? blankFits : fitting * 2 >= texts.length) fields[field] = next++;
  }
  claim('position', text => POSITION.test(text));
  claim('classCode', text => /^[a-z][\w-]*$/i.test(text), true);
  claim('number', text => /^\d\w{0,4}$/.test(text), true);
  claim('memberNumber', text => /^\d[\w-]{4,}$/.test(text));
  // A team's column may come first. Few entries fill it.
  const mostly = (column: number, pattern: RegExp): boolean =>
    rows.filter(row => pattern.test(row[column]?.lines[0] ?? '')).length > rows.length * 0.7;
  if (next + 1 < header.unnamed && !mostly(next, /\S/) && mostly(next + 1, PERSON)) next++;
  claim('name', () => true, true);
  claim('car', text => !TOTAL.test(text) && !COLOUR.test(text));
  claim('total', text => TOTAL.test(text));
  return { ...header, fields };
}
