import { plainClassCode } from '../../../sport/class-codes';
import { LIMITS, refuseOver } from '../../../sport/limits';
import type { ParsedEntry, ParsedRun } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { type Field, fieldColumns, labelOf } from '../labels';
import { conesIncluded } from '../run-scoring';
import { readRun, readTotalCell, runStatusOf, type TotalCell } from '../run-text';

export interface RunRow {
  /** Where the row is labelled with its day or course. */
  course: number | null;
  runs: ParsedRun[];
}

/** A driver's row and the rows of runs under it. */
export interface Standing {
  details: Pick<ParsedEntry, 'name' | 'number' | 'car' | 'region' | 'carClass'>;
  position: number | null;
  trophy: boolean;
  total: TotalCell;
  runRows: RunRow[];
}

type Columns = Partial<Record<Field, number>> & { name: number; total: number };

const TIME = /^\d[\d:]*[.,]\d/;
const COURSE = /^(?:day|course|d) ?([1-9]):?$/i;
const CAR_CLASS = /^(?=.*[a-z])[a-z\d-]{1,10}$/i;

/** Reads one class's table. `struck` holds the times that the page strikes through as void. */
export function readStandings(rows: string[][], struck: ReadonlySet<string>): Standing[] {
  const headerAt = rows.findIndex(row => columnsOf(row));
  const columns = columnsOf(rows[headerAt] ?? []);
  if (!columns) throw new FileRefusal('The class standings have no header with Name and Time.');

  const drivers: string[][][] = [];
  for (const row of rows.slice(headerAt + 1).filter(cells => !columnsOf(cells))) {
    const isDriver = [columns.position, columns.number].some(at =>
      /^\d+$/.test(row[at ?? -1] ?? ''),
    );
    if (isDriver) drivers.push([row]);
    else drivers.at(-1)?.push(row);
  }
  return drivers.map(([first = [], ...below]) => readStanding(columns, first, below, struck));
}

function columnsOf(row: string[]): Columns | null {
  const fields = fieldColumns(row.map(labelOf));
  const { name, total = fields.time } = fields;
  return name === undefined || total === undefined ? null : { ...fields, name, total };
}

function readStanding(
  columns: Columns,
  first: string[],
  below: string[][],
  struck: ReadonlySet<string>,
): Standing {
  refuseOver(LIMITS.runs, below.length, 'rows under a driver');
  const text = (field: Field, row = first): string => row[columns[field] ?? -1] ?? '';
  // The Time column also holds the tyre, beside the name, and the gap, in brackets.
  const total = [first, ...below].map(row => text('total', row)).find(isTimeOrStatus);
  const carClass = below
    .map(row => text('position', row))
    .find(cell => CAR_CLASS.test(cell) && !COURSE.test(cell));
  return {
    details: {
      name: text('name'),
      number: text('number'),
      car: text('car'),
      region: text('region') || null,
      carClass: plainClassCode(carClass ?? text('carClass')) || null,
    },
    position: Number(text('position')) || null,
    trophy: /^t$/i.test(text('trophy')),
    total: readTotalCell(total ?? ''),
    runRows: below.flatMap(
      row => readRunRow(row.slice(0, columns.total), columns.name, struck) ?? [],
    ),
  };
}

function isTimeOrStatus(text: string): boolean {
  return TIME.test(text) || runStatusOf(text) !== null;
}

/** Null for a row of other text, such as a sponsor. An empty row may be a day that was not run. */
function readRunRow(row: string[], firstRun: number, struck: ReadonlySet<string>): RunRow | null {
  const cells = row.slice(firstRun).filter(text => text && !COURSE.test(text));
  if (cells.length > 0 && !cells.some(isTimeOrStatus)) return null;
  const runs = cells.flatMap(text => {
    const run = readRun(text, 1, struck.has(text) ? 'DNF' : '');
    return run ? conesIncluded(run) : [];
  });
  return { course: Number(row.map(text => COURSE.exec(text)?.[1]).find(Boolean)) || null, runs };
}
