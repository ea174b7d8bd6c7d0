import type { ParsedEvent } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import type { Answers } from '../../../sport/question';
import type { Cell, Page } from '../page';
import { bestSeparator, readCsv } from '../table/csv';
import { readFixedWidth } from '../table/fixed-width';
import { linesOf, refusalAt, type Row, toRow } from '../table/table';
import { readWorkbook } from '../table/workbook';
import { headerMerit } from './layouts';
import { readTable } from './read-sheet';
import { isTime } from './shapes';

const isHeader = (row: Row): boolean => headerMerit(row) > 0;
const bestMerit = (rows: readonly Row[]): number => Math.max(0, ...rows.map(headerMerit));

/** Reads text whose cells are separated, or set in columns with spaces. */
export function readSheetText(text: string, answers: Answers): ParsedEvent {
  const lines = linesOf(text);
  const { separator, merit } = bestSeparator(lines, bestMerit);
  const spaced = merit === 0 ? readFixedWidth(lines, isHeader) : [];
  if (spaced.some(isHeader)) return readTable(spaced, { format: 'Text table', answers });
  const rows = readCsv(text, bestMerit);
  if (separator === ',') refuseStrayCommas(rows);
  return readTable(rows, { answers });
}

/** A spreadsheet gives its header a comma for every column, even for one with no label. */
function refuseStrayCommas(rows: readonly Row[]): void {
  let width = Infinity;
  for (const row of rows) {
    // Pronto's runs follow one label, to the end of the row.
    if (isHeader(row)) width = /^runs\b/i.test(row.cells.at(-1)!) ? Infinity : row.width;
    else if (row.cells.length > width) {
      throw refusalAt(row, 'the row has more cells than the header. Is a comma outside quotes?');
    }
  }
}

export async function readSheetWorkbook(bytes: Buffer, answers: Answers): Promise<ParsedEvent> {
  const [first, ...others] = (await readWorkbook(bytes)).filter(({ rows }) => rows.some(isHeader));
  const event = readTable(first?.rows ?? [], { answers });
  for (const { name } of others) {
    event.warnings.push(`Only the first sheet of entries is read. ${quoted(name)} is left out.`);
  }
  return event;
}

/** Reads a page's tables or, if none has a header, its preformatted text. */
export function readSheetPage({ $, rows: printed }: Page, answers: Answers): ParsedEvent {
  const rows = printed.flatMap(
    ({ cells }, above) => toRow(above + 1, cells.flatMap(textsOf)) ?? [],
  );
  if (rows.some(isHeader)) return readTable(withoutMenus(rows), { format: 'HTML table', answers });
  const text = $('h1, h2, h3, h4, pre')
    .map((_, element) => $(element).text())
    .toArray()
    .join('\n');
  return readTable(readFixedWidth(linesOf(text), isHeader), { format: 'Text table', answers });
}

/** A wide cell is followed by a blank for each further column. Stacked runs are kept apart. */
function textsOf({ lines, text, span }: Cell): string[] {
  const stacked = lines.filter(Boolean);
  return [stacked.some(isTime) ? stacked.join('; ') : text, ...Array<string>(span - 1).fill('')];
}

/** A site's other tables have not the width of the results, and no times. */
function withoutMenus(rows: readonly Row[]): Row[] {
  let width = 0;
  return rows.filter(row => {
    if (isHeader(row)) width = row.width;
    return row.width === 1 || row.width * 2 > width || row.cells.some(isTime);
  });
}
