import type { ParsedEvent } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { readAxwareRows } from '../axware/read-axware';
import { fieldOf, labelOf } from '../labels';
import { type Columns, columnsOf, isTimes, rowsOf, startsEntry, textStarts } from './axware-entry';
import { headerOf } from './header';
import { type Line, textOf } from './lines';
import type { PdfReader } from './open-pdf';
import { rowLines, stepDown, touches } from './rows';
import { tableOf } from './table';

const SIGN = /\baxware\b|\btotal (entries|registered): ?\d/i;
/** A PDF wraps the count of entries onto a line below, so the quoted name marks the heading. */
const HEADING = /^(\S+ ?[-–] ?)?['‘’].*['‘’]/;
const NOT_RESULTS = /^top (raw |pax )?times?\b|\btop times? of (the )?day/i;
/** Any other line is a sponsor, or a page's own header or footer. */
const OF_AN_ENTRY = /\d[.,]\d|\b(D\d|dn[fs])\b/i;
const RANKING = /^(row ?#|(raw|pax) pos\b)/i;

/** What stands under one header. */
interface Block {
  heading: string | null;
  columns: Columns;
  entries: Line[][];
}

/** AXWare's pages, printed from a browser or a spreadsheet. */
export const axwareResults: PdfReader = {
  claims: ({ lines }) => lines.some(({ text }) => SIGN.test(text)),

  read({ lines }): ParsedEvent {
    const ranking = lines.findIndex(({ text }) => RANKING.test(text));
    // A ranking's title and header are enough for it to be refused by name.
    const rows =
      ranking < 0
        ? classRows(rowLines(lines))
        : tableOf(lines.slice(0, ranking + 1)).map(({ cells }) => cells);
    return { ...readAxwareRows(rows), format: 'AXWare PDF' };
  },
};

function classRows(lines: readonly Line[]): string[][] {
  const title: string[][] = [];
  const blocks: Block[] = [];
  let heading: string | null = null;
  let margin = 0;
  let above: Line[] = [];
  for (const [at, line] of lines.entries()) {
    const block = blocks.at(-1);
    if (block && NOT_RESULTS.test(line.text)) break;
    const headed = HEADING.test(line.spans[0]!.text);
    if (headed) ({ text: heading, left: margin } = line.spans[0]!);
    const labels = line.spans.slice(Number(headed));
    const header = headerOf({ ...line, spans: labels, text: textOf(labels) }, undefined);
    if (header?.some(isTimes)) {
      blocks.push({ heading, columns: columnsOf(header, margin), entries: [] });
      heading = null;
    } else if (!block) {
      if (!headed) title.push([line.text]);
    } else if (startsEntry(line, block.columns)) {
      if (heading) blocks.push({ heading, columns: block.columns, entries: [] });
      blocks.at(-1)!.entries.push([line, ...above]);
      [heading, above] = [null, []];
    } else if (headed || !OF_AN_ENTRY.test(line.text)) {
      continue;
    } else if (leansOnNext(lines, at) && startsEntry(lines[at + 1]!, block.columns)) {
      above = [line];
    } else if (!heading) {
      // A header that is printed again on a new page may part an entry's lines.
      const open = block.entries.length > 0 || block.heading ? block : blocks.at(-2);
      open?.entries.at(-1)?.push(line);
    }
  }
  if (!blocks[0]?.columns.labels.some(({ text }) => fieldOf(labelOf(text)) === 'total')) {
    throw new FileRefusal(
      'The PDF has no column headed Total. Import the web page that was printed or, if the page ' +
        'is cut off at its right edge, print it again in landscape at a smaller scale.',
    );
  }
  const starts = textStarts(blocks.flatMap(({ entries }) => entries));
  return [
    ...title,
    ...blocks.flatMap(({ heading, columns, entries }) => [
      ...(heading ? [[heading]] : []),
      ...rowsOf(entries, columns, starts),
    ]),
  ];
}

/** Beside a cell of several lines, the place and name are centred, so its first line is above them. */
function leansOnNext(lines: readonly Line[], at: number): boolean {
  const [toBefore, toNext] = [at, at + 1].map(lower => stepDown(lines[lower - 1], lines[lower]));
  const isNearer = toNext! < 1.3 && toNext! < toBefore! * 0.85 && toBefore !== Infinity;
  return isNearer || touches(lines[at], lines[at + 1]);
}
