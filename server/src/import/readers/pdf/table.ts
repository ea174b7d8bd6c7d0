import { groupBy } from '@autocross/rules/group-by';
import { fieldOf, labelOf } from '../labels';
import { headerOf } from './header';
import { LEAD_LABELS, leadOf } from './lead';
import { joined, type Line, overlap, type Span, wordsOf } from './lines';

/** A title or heading has one cell. */
export interface TableRow {
  kind: 'text' | 'header' | 'entry';
  cells: string[];
}

const FIGURE = /^(\[-\]|[-+*(])?\d+[.:]\d|^(dn[fs]|dsq|off)$/i;
const TIME = /^\d{2,}[.:]\d|^(dn[fs]|dsq|off)$/i;
const PLACE = /^\d{1,4}T?m?$/i;
const CAR_NUMBER = /^\d{1,4}[a-z]?$/i;
/** Text begins at the same point down a column, in at least this share of the rows. */
const COLUMN_SHARE = 0.3;
const SLACK = 3;

/** Recovers the table that a PDF's lines were printed from, by where its labels and cells stand. */
export function tableOf(lines: readonly Line[]): TableRow[] {
  const headers = lines
    .map((line, at) => headerOf(line, lines[at - 1]))
    // The upper half of a header of two lines is in the lower.
    .map((header, at, all) => (all[at + 1] ? null : header));
  const first = headers.findIndex(Boolean);
  const entries = new Set(lines.filter((line, at) => at > first && !headers[at] && isEntry(line)));
  const starts = columnStarts([...entries]);

  let columns: Columns | undefined;
  return lines.map((line, at): TableRow => {
    const header = headers[at];
    if (header) {
      columns = columnsOf(header, starts);
      return { kind: 'header', cells: columns.labels };
    }
    return columns && entries.has(line)
      ? { kind: 'entry', cells: cellsOf(line, columns, starts) }
      : { kind: 'text', cells: [line.text] };
  });
}

function isEntry({ text }: Line): boolean {
  const words = text.split(' ');
  return (
    words.some(word => /^(\[-\]|[-+])?\d+\.\d/.test(word)) ||
    (PLACE.test(words[0]!) && words.length > 3)
  );
}

/** The first span of each column that is set flush left. */
function columnStarts(lines: readonly Line[]): Span[] {
  const placed = lines.filter(({ text }) => PLACE.test(text.split(' ', 1)[0]!));
  const spans = placed.flatMap(line => leadOf(line).rest);
  return [...groupBy(spans, ({ left }) => Math.round(left)).values()]
    .filter(column => column.length >= placed.length * COLUMN_SHARE)
    .map(([span]) => span)
    .sort((a, b) => a.left - b.left)
    .filter((span, at, all) => span.left - (all[at - 1]?.left ?? -Infinity) > SLACK);
}

interface Columns {
  /** AXWare prints no labels over the place, class, number, driver and car. */
  unlabelledLead: boolean;
  /** The columns after such a lead. */
  placed: Span[];
  labels: string[];
}

function columnsOf(header: Span[], starts: readonly Span[]): Columns {
  const named = header.map(({ text }) => fieldOf(labelOf(text)));
  if (named.includes('name') || named.includes('lastName'))
    return { unlabelledLead: false, placed: header, labels: header.map(({ text }) => text) };

  const unlabelled = starts
    .filter(({ right }) => right < header[0]!.left + SLACK)
    .map((span, at) => ({ ...span, text: TIME.test(span.text) ? 'Times' : at ? '' : 'Car' }));
  const placed = [...unlabelled, ...header];
  return {
    unlabelledLead: true,
    placed,
    labels: [...LEAD_LABELS, ...placed.map(({ text }) => text)],
  };
}

function cellsOf(
  line: Line,
  { unlabelledLead, placed }: Columns,
  starts: readonly Span[],
): string[] {
  const { lead, rest } = unlabelledLead ? leadOf(line) : { lead: [], rest: line.spans };
  const cells = placed.map((): string[] => []);
  for (const piece of rest.flatMap(span => piecesOf(span, placed, starts)))
    cells[columnOf(piece, placed)]!.push(piece.text);
  return [...lead, ...cells.map(words => words.join(' '))];
}

/** Cells that nearly touch are drawn as one span: `1 Pat Lee`, `45.268 43.725+dnf`. */
function piecesOf(span: Span, columns: readonly Span[], starts: readonly Span[]): Span[] {
  const words = wordsOf(span);
  const cut = words.findIndex((word, at) => {
    if (at === 0) return false;
    const [before, after] = [joined(words.slice(0, at)), joined(words.slice(at))];
    if (TIME.test(word.text) || FIGURE.test(before.text)) return true;
    const mayBeginCell =
      [before, word].some(({ text }) => CAR_NUMBER.test(text)) ||
      starts.some(({ left }) => Math.abs(left - word.left) < SLACK);
    const column = columnOf(after, columns);
    return (
      mayBeginCell && column !== columnOf(before, columns) && overlap(after, columns[column]!) > 0
    );
  });
  if (cut < 0) return [span];
  return [joined(words.slice(0, cut)), ...piecesOf(joined(words.slice(cut)), columns, starts)];
}

/** Text may run on into later columns, so it belongs to the first whose whole label it is under. */
function columnOf(piece: Span, columns: readonly Span[]): number {
  const overlaps = columns.map(column => overlap(column, piece));
  const covers = (column: Span): boolean =>
    overlap(column, piece) > (column.right - column.left) * 0.9;
  const touched = FIGURE.test(piece.text) ? -1 : columns.findIndex(covers);
  return touched >= 0 ? touched : overlaps.indexOf(Math.max(...overlaps));
}
