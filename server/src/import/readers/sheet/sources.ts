import type { ParsedEvent } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { type Answers, Interview } from '../../../sport/question';
import type { Cell, Page } from '../page';
import { bestSeparator, readCsv } from '../table/csv';
import { readFixedWidth } from '../table/fixed-width';
import { linesOf, refusalAt, type Row, toRow } from '../table/table';
import { readWorkbook, type Worksheet } from '../table/workbook';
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
  const sheets = (await readWorkbook(bytes)).filter(({ rows }) => rows.some(isHeader));
  const chosen = chooseSheets(sheets, answers);
  // The sheet's name may be all that gives its class or its day.
  const rows = chosen.flatMap(({ name, rows }) =>
    chosen.length > 1 ? rows.toSpliced(rows.findIndex(isHeader), 0, toRow(0, [name])!) : rows,
  );
  const event = readTable(rows, { answers });
  for (const { name } of sheets.filter(sheet => !chosen.includes(sheet))) {
    event.warnings.push(`The sheet ${quoted(name)} is left out.`);
  }
  return event;
}

/** The first sheet with times, unless others do more than rank those again. */
function chooseSheets(sheets: Worksheet[], answers: Answers): Worksheet[] {
  const timesIn = ({ rows }: Worksheet): string[][] =>
    rows.map(({ cells }) => cells.filter(isTime)).filter(({ length }) => length > 0);
  const timed = sheets.filter(sheet => timesIn(sheet).length > 0);
  const [first = sheets[0], ...later] = timed;
  const seen = new Set(first && timesIn(first).flat());
  const isReprint = (sheet: Worksheet): boolean => {
    const lines = timesIn(sheet);
    return lines.filter(times => times.some(time => seen.has(time))).length > lines.length / 2;
  };
  const own = first ? [first, ...later.filter(sheet => !isReprint(sheet))] : [];
  if (own.length < 2) return own;
  const interview = new Interview(answers);
  const answer = interview.ask({
    id: 'sheet',
    code: 'sheet',
    message: `${own.length} sheets have results of their own. Which are this event's?`,
    choices: [
      { answer: 'all', label: 'All of them: they are its classes or its days' },
      ...own.map(({ name }, at) => ({ answer: `${at + 1}`, label: `Only ${quoted(name)}` })),
    ],
  });
  interview.close();
  return own.filter((_, at) => answer === 'all' || answer === `${at + 1}`);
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
