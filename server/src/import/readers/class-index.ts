import { parseDecimal } from '@autocross/rules/decimal';
import { MAX_INDEX, MIN_INDEX, isIndex } from '@autocross/rules/pax';
import { refuseLargeFile } from '../../sport/limits';
import { printable, quoted } from '../../sport/printable';
import { FileRefusal } from '../../sport/refusal';
import { isNationalClass, plainClassCode } from '../../sport/class-codes';
import { decode } from './decode';
import { readCsv } from './table/csv';
import { labelOf } from './labels';
import { type Row, refusalAt } from './table/table';

export interface ClassIndexRow {
  /** Null where neither the file nor the operator says. */
  season: number | null;
  classCode: string;
  name: string;
  index: number;
}

type Columns = Record<keyof ClassIndexRow, number>;

const SEASON = /^(19|20)\d\d(\.0)?$/;

/** Reads a CSV table of class indexes, with or without a header. Throws `FileRefusal`. */
export function readClassIndex(bytes: Buffer, givenSeason: number | null = null): ClassIndexRow[] {
  refuseLargeFile(bytes.length);
  const rows = readCsv(decode(bytes), merit).filter(row => !isHeading(row));
  const header = rows.findIndex(row => columnsNamedIn(row));
  const named = columnsNamedIn(rows[header]);
  const read = new Map<string, ClassIndexRow>();
  for (const row of rows.slice(header + 1)) {
    if (columnsNamedIn(row)) continue;
    const found = readRow(row, named ?? columnsByShape(row));
    found.season ??= givenSeason;
    const key = `${found.season} ${found.classCode}`;
    if (found.index !== (read.get(key) ?? found).index) {
      throw refusalAt(row, `class ${found.classCode} already has another index.`);
    }
    read.set(key, found);
  }
  if (read.size === 0) throw new FileRefusal('The file has no rows of a class and its index.');
  return [...read.values()];
}

/** A lone word is a title or a category, unless it is a class that has lost its index. */
function isHeading({ cells }: Row): boolean {
  const [first = '', ...others] = cells.filter(Boolean);
  return others.length === 0 && !isNationalClass(first);
}

/** A header settles the separator. Without one, the right separator ends most rows in an index. */
function merit(rows: Row[]): number {
  if (rows.some(row => columnsNamedIn(row))) return Infinity;
  return rows.filter(({ cells }) => isIndex(parseDecimal(cells.slice(1).at(-1) ?? '') ?? 0)).length;
}

function columnsNamedIn(row: Row | undefined): Columns | null {
  const labels = row?.cells.map(labelOf) ?? [];
  const find = (pattern: RegExp): number => labels.findIndex(label => pattern.test(label));
  const code = find(/^(classcode|code|abbreviation|shortname)$/);
  const plainClass = find(/^class$/);
  const name = find(/^(name|classname|description)$/);
  const columns = {
    season: find(/^(season|year)$/),
    classCode: code < 0 ? plainClass : code,
    name: name < 0 ? plainClass : name,
    index: find(/^(\d{4})?(index|factor|(pax|rtp|paxrtp)(index|factor)?)(\d{4})?$/),
  };
  return columns.classCode >= 0 && columns.index >= 0 ? columns : null;
}

/** `[season,] code, [name,] index`. */
function columnsByShape({ cells }: Row): Columns {
  const classCode = SEASON.test(cells[0] ?? '') ? 1 : 0;
  const index = cells.length - 1;
  return { season: classCode - 1, classCode, name: index - 1 > classCode ? index - 1 : -1, index };
}

function readRow(row: Row, columns: Columns): ClassIndexRow {
  const cell = (column: keyof Columns): string => row.cells[columns[column]] ?? '';
  const index = parseDecimal(cell('index'));
  if (index === null || !isIndex(index)) {
    const found = quoted(cell('index') || row.cells.join(','));
    throw refusalAt(row, `${found} is not an index from ${MIN_INDEX} to ${MAX_INDEX.toFixed(1)}.`);
  }
  const classCode = plainClassCode(cell('classCode'));
  if (!classCode || columns.classCode === columns.index) {
    throw refusalAt(row, 'the row has no class code.');
  }
  if (cell('season') && !SEASON.test(cell('season'))) {
    throw refusalAt(row, `${quoted(cell('season'))} is not a season, such as 2026.`);
  }
  const season = Number(cell('season')) || null;
  return { season, classCode, name: printable(cell('name')) || classCode, index };
}
