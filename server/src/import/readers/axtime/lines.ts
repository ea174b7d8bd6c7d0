import { UNCLASSED } from '../../../sport/class-codes';
import type { ParsedRun } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { type Field, fieldColumns, labelOf } from '../labels';
import type { Row } from '../page';
import { readRun, readTotalCell, type TotalCell } from '../run-text';

export const RUNS_LABEL = 'rawtimes';

/** A driver's row in any of the page's tables. */
export interface Line {
  name: string;
  number: string;
  car: string;
  classCode: string;
  position: number | null;
  best: TotalCell;
  runs: ParsedRun[];
}

export interface Lines {
  byClass: Map<string, Line[]>;
  overall: Line[];
  pax: Line[];
}

type Columns = Partial<Record<Field, number>> & { runs: number };

/** A row of one cell is a table's title where a header follows it, and otherwise starts a class. */
export function readLines(rows: Row[]): Lines {
  const lines: Lines = { byClass: new Map(), overall: [], pax: [] };
  let columns: Columns | null = null;
  let ranking: Line[] | null = null;
  let caption = UNCLASSED;
  for (const row of rows) {
    const header = columnsOf(row);
    if (header) {
      columns = header;
      const isRanking = header.classCode !== undefined || /^(overall|pax)/i.test(caption);
      ranking = !isRanking ? null : /pax/i.test(caption) ? lines.pax : lines.overall;
    } else if (row.cells.length === 1) {
      caption = row.cells[0]!.text || caption;
    } else if (columns && row.cells.some(({ text }) => text)) {
      if (!ranking && !lines.byClass.has(caption)) lines.byClass.set(caption, []);
      (ranking ?? lines.byClass.get(caption)!).push(readLine(columns, row));
    }
  }
  return lines;
}

function columnsOf({ cells }: Row): Columns | null {
  if (!cells.some(({ text }) => /^raw/i.test(text))) return null;
  const labels = cells.map(({ text }) => labelOf(text));
  const columns = { ...fieldColumns(labels), runs: labels.indexOf(RUNS_LABEL) };
  if (columns.runs < 0) return null;
  if (columns.name === undefined || columns.total === undefined) {
    throw new FileRefusal('A table of this AXti.me page has no Driver column or no Best column.');
  }
  return columns;
}

function readLine(columns: Columns, { cells }: Row): Line {
  const text = (field: Field): string => cells[columns[field] ?? -1]?.text ?? '';
  const [, name = text('name'), number = text('number')] =
    /^(.*?) ?#(\S*)$/.exec(text('name')) ?? [];
  return {
    name,
    number,
    car: text('car'),
    classCode: text('classCode'),
    position: Number.parseInt(text('position')) || null,
    best: readTotalCell(text('total')),
    runs: (cells[columns.runs]?.lines ?? []).flatMap(run => readRun(run, 1) ?? []),
  };
}
