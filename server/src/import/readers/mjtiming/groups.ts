import { parseDecimal } from '@autocross/rules/decimal';
import { isCountedClass, plainClassCode } from '../../../sport/class-codes';
import type { ParsedClass, ParsedEntry, ParsedEvent, ParsedRun } from '../../../sport/parsed-event';
import { type Field, fieldColumns, labelOf } from '../labels';
import { printedStatus } from '../printed-status';
import { settleRunScoring } from '../run-scoring';
import { readTotalCell, type TotalCell } from '../run-text';
import { UNSAID_ENTRY, UNSAID_EVENT } from '../unsaid';

/** A row's cell for a field, or '' where the table has no such column. */
export type CellOf = (field: Field) => string;

/** The drivers who are placed against each other, on PAX time. */
export interface Group {
  code: string;
  name: string | null;
  drivers: { cell: CellOf; runs: ParsedRun[] }[];
}

/** MJTiming counts each set that a driver has not run as this many seconds. */
const MISSING_SET = 9999;

export function cellsUnder(header: string[]): (row: string[]) => CellOf {
  const labels = header.map(labelOf).map(label => (/^pax(no)?$/.test(label) ? 'index' : label));
  const columns = fieldColumns(labels);
  return row => field => row[columns[field] ?? -1] ?? '';
}

/** The event that the groups make. It is still going on while nobody has a total. */
export function eventOf(groups: Group[]): ParsedEvent {
  const hasTotals = groups.some(({ drivers }) =>
    drivers.some(({ cell }) => totalOf(cell('time')).totalMs !== null),
  );
  const classes = groups.map(group => classOf(group, hasTotals));
  settleRunScoring(classes.flatMap(({ entries }) => entries));
  return {
    ...UNSAID_EVENT,
    format: 'MJTiming',
    status: hasTotals ? 'final' : 'live',
    classes,
    warnings: [],
  };
}

function totalOf(text: string): TotalCell {
  return readTotalCell((parseDecimal(text) ?? 0) >= MISSING_SET ? '' : text);
}

function classOf({ code: printed, name, drivers }: Group, hasTotals: boolean): ParsedClass {
  const code = plainClassCode(printed);
  const entries = drivers.map(({ cell, runs }): ParsedEntry => {
    const total = totalOf(cell('time'));
    const status = printedStatus(total, runs, hasTotals);
    const placed = status === 'finished';
    const [, mark, rank] = /^(t?) *(\d+)$/i.exec(cell('position')) ?? [];
    const carClass = plainClassCode(cell('classCode'));
    return {
      ...UNSAID_ENTRY,
      name: cell('lastName') ? `${cell('firstName')} ${cell('lastName')}`.trim() : cell('name'),
      number: cell('number'),
      car: cell('car'),
      carClass: carClass && carClass !== code ? carClass : null,
      position: placed && rank ? Number(rank) : null,
      trophy: hasTotals && rank ? placed && mark !== '' : null,
      status,
      timeMs: total.totalMs,
      paxMs: placed ? totalOf(cell('paxTime')).totalMs : null,
      index: parseDecimal(cell('index')),
      runs,
    };
  });
  const indexed = entries.some(({ carClass }) => carClass !== null);
  return { code, name, counted: isCountedClass(code, name), indexed, entries };
}
