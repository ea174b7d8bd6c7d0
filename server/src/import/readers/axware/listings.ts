import { parseDecimal } from '@autocross/rules/decimal';
import { LIMITS, refuseOver } from '../../../sport/limits';
import type { ParsedEntry, ParsedRun } from '../../../sport/parsed-event';
import { bareCode } from '../../../sport/class-codes';
import type { Field } from '../labels';
import { readRun, readTotalCell, type TotalCell } from '../run-text';
import { type Cells, type Columns, readPosition } from './columns';
import type { ClassHeading } from './heading';
import type { Stretch } from './tables';

type Details = Pick<ParsedEntry, 'name' | 'town' | 'memberNumber' | 'region' | 'car' | 'number'>;

/** An entry as the page prints it, before its total is understood. */
export interface PrintedEntry extends TotalCell {
  details: Details;
  classCode: string;
  position: number | null;
  trophy: boolean;
  index: number | null;
  /** Each run's course is its session: D1 is 1. */
  runs: ParsedRun[];
}

/** The entries that are placed against each other. */
export interface Listing {
  heading: ClassHeading | null;
  anchor: string | null;
  entries: PrintedEntry[];
}

export function readListings(stretches: Stretch[]): Listing[] {
  const listings: Listing[] = [];
  for (const { columns, heading, anchor, rows } of stretches) {
    entryRows(columns, rows).forEach((wrapped, at) => {
      refuseOver(LIMITS.classes, listings.length, 'classes');
      const entry = readEntry(columns, wrapped);
      const last = listings.at(-1);
      const opening = at === 0 ? { heading, anchor } : { heading: null, anchor: null };
      if (last && !opening.heading && follows(last.entries, entry, at === 0))
        last.entries.push(entry);
      else listings.push({ ...opening, entries: [entry] });
    });
  }
  return listings;
}

/** Many pages have nothing between classes, and only the places starting again show a new one. */
function follows(entries: PrintedEntry[], entry: PrintedEntry, afterRule: boolean): boolean {
  const last = entries.at(-1) as PrintedEntry;
  const sameClass = last.classCode === entry.classCode;
  if (last.position === null || entry.position === null) {
    return sameClass || (!afterRule && entry.position !== 1 && entries[0]?.position !== null);
  }
  if (afterRule) return sameClass && entry.position > last.position;
  return entry.position > 1 || (sameClass && last.position === 1 && last.totalMs === entry.totalMs);
}

function fieldText(columns: Columns, row: Cells, field: Field): string {
  return row[columns.fields[field] ?? -1]?.lines.find(Boolean) ?? '';
}

/** An entry wraps over further rows, which have no place, class or car number. */
function entryRows(columns: Columns, rows: Cells[]): Cells[][] {
  const entries: Cells[][] = [];
  for (const row of rows) {
    const text = (field: Field): string => fieldText(columns, row, field);
    const namesCar = /^\d/.test(text('number')) || text('classCode') !== '';
    const starts = readPosition(text('position')) || (namesCar && text('name'));
    if (starts) entries.push([row]);
    else entries.at(-1)?.push(row);
  }
  return entries;
}

function readEntry(columns: Columns, rows: Cells[]): PrintedEntry {
  // Below the first row or line, the Total column holds the gap and the Driver column a sponsor.
  const text = (field: Field): string => rows[0]?.[columns.fields[field] ?? -1]?.lines[0] ?? '';
  const name = text('name') || `${text('firstName')} ${text('lastName')}`.trim();
  const classCode = bareCode(text('classCode'));
  const total = readTotalCell(text('total'));
  const paxIsIndex = /^\*?[01]?[.,]\d+$/.test(text('pax'));
  const paxTime = text('paxTime') || (paxIsIndex ? '' : text('pax'));
  const index = text('index') || (paxIsIndex ? text('pax') : '');
  return {
    details: {
      name,
      town: text('town') || null,
      memberNumber: text('memberNumber') || null,
      region: text('region') || null,
      car: text('car'),
      number: text('number'),
    },
    classCode,
    ...(readPosition(text('position')) ?? { position: null, trophy: false }),
    ...total,
    paxMs: readTotalCell(paxTime).totalMs ?? total.paxMs,
    index: parseDecimal(index.replace('*', '')) || null,
    runs: readRuns(columns, rows),
  };
}

function readRuns(columns: Columns, rows: Cells[]): ParsedRun[] {
  refuseOver(LIMITS.runs, columns.runs.length, 'run columns');
  const runs: ParsedRun[] = [];
  const sessions = new Map<string, number>();
  let rowSession = '';
  for (const row of rows) {
    const depth = Math.max(0, ...columns.runs.map(({ column }) => row[column]?.lines.length ?? 0));
    refuseOver(LIMITS.runs, depth, 'lines in a cell');
    for (let line = 0; line < depth; line++) {
      rowSession = row[columns.fields.session ?? -1]?.lines[line] || rowSession;
      for (const { column, session } of columns.runs) {
        const label = String(session ?? rowSession);
        if (!sessions.has(label))
          sessions.set(label, Number(/\d/.exec(label)) || sessions.size + 1);
        const run = readRun(row[column]?.lines[line] ?? '', sessions.get(label) as number);
        if (run) runs.push(run);
      }
    }
  }
  return runs;
}
