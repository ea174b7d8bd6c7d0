import { groupBy } from '@autocross/rules/collections';
import { fieldOf, labelOf } from '../labels';
import { headerOf } from './header';
import { joined, type Line, overlap, partAt, type Span, wordsOf } from './lines';
import { rowLines } from './rows';

/** A title or heading has one cell. */
export interface TableRow {
  kind: 'text' | 'header' | 'entry';
  cells: string[];
}

const FIGURE = /^(\[-\]|[-+*(])?\d+[.,:]\d\d|^(dn[fs]|dsq|off)$/i;
const PLACE = /^\d{1,4}T?m?$/i;
/** A word's place in its span is judged to within this many heights of the text. */
const WORD_WITHIN = 1.5;

/** Recovers the table that a PDF's lines were printed from, by where its labels and cells stand. */
export function tableOf(printed: readonly Line[]): TableRow[] {
  const lines = rowLines(printed);
  const headers = lines
    .map((line, at) => headerOf(line, lines[at - 1]))
    // The upper half of a header of two lines is in the lower.
    .map((header, at, all) => (all[at + 1] ? null : header));
  let open: Span[] | null = null;
  const entries = lines.flatMap((line, at) => {
    open = headers[at] ?? open;
    return open && !headers[at] && isEntry(line) ? { line, labels: open } : [];
  });

  const cells = new Map<Line, string[]>();
  const tables = groupBy(entries, ({ labels }) =>
    labels.map(({ left }) => Math.round(left)).join(),
  );
  for (const table of tables.values()) {
    const spans = table.flatMap(({ line }) => line.spans.flatMap(withFiguresApart));
    const starts = columnStarts(table[0].labels, spans);
    for (const { line } of table) cells.set(line, cellsOf(line, table[0].labels, starts));
  }
  return lines.map((line, at): TableRow => {
    const header = headers[at];
    if (header) return { kind: 'header', cells: header.map(({ text }) => text) };
    return { kind: cells.has(line) ? 'entry' : 'text', cells: cells.get(line) ?? [line.text] };
  });
}

function isEntry({ text, spans }: Line): boolean {
  const words = text.split(' ');
  const isTimed = words.some(word => FIGURE.test(word) && !/^\(?[01][.,]/.test(word));
  return isTimed || (PLACE.test(words[0]!) && words.length > 3 && spans.length > 1);
}

/** Cells that nearly touch are drawn as one span: `1 Pat Lee 2003 Miata 45.268 43.725+dnf`. */
function withFiguresApart(span: Span): Span[] {
  if (span.isWhole) return [span];
  const pieces: Span[][] = [];
  const standsAlone = ({ text }: Span): boolean => FIGURE.test(text) || /^\d{1,3}T?$/.test(text);
  wordsOf(span).forEach((word, at, words) => {
    if (at === 0 || [word, words[at - 1]!].some(standsAlone) || /^\d{4}$/.test(word.text))
      pieces.push([]);
    pieces.at(-1)!.push(word);
  });
  return pieces.map(joined);
}

/** A label may be centred over its column, so the cells under it show where that begins. */
function columnStarts(labels: readonly Span[], spans: readonly Span[]): number[] {
  const lefts = labels.map((): number[] => []);
  for (const span of spans) {
    const overlaps = labels.map(label => overlap(label, span));
    const under = overlaps.findIndex(width => width > 0);
    lefts[under < 0 ? overlaps.indexOf(Math.max(...overlaps)) : under]!.push(span.left);
  }
  const starts: number[] = [];
  labels.forEach(({ left, height }, at) => {
    const before = labels[at - 1];
    const clear = lefts[at]!.filter(x => x > (before?.right ?? 0) - 1).sort((a, b) => a - b);
    // A column ends as far after a centred label as it begins before it.
    const indent = before ? before.left - starts[at - 1]! : 0;
    const mirrored = indent > height ? before!.right + indent : left;
    starts.push(Math.min(left, mirrored, clear[clear.length >> 1] ?? left));
  });
  return starts;
}

const holdsNumber = ({ text }: Span): boolean =>
  ['position', 'number'].includes(fieldOf(labelOf(text))!);

function cellsOf({ spans }: Line, labels: readonly Span[], starts: readonly number[]): string[] {
  // Text may run on into later columns, so its beginning says where it belongs.
  const columnOf = ({ left, right, height }: Span): number => {
    const x = Math.min((left + right) / 2, left + height * WORD_WITHIN);
    return Math.max(
      0,
      starts.findLastIndex(start => start <= x),
    );
  };
  const pieces = spans.flatMap(withFiguresApart);
  const taken = new Set(pieces.map(columnOf));
  const cells = starts.map((): string[] => []);
  for (const piece of pieces) {
    let words = piece.isWhole ? [piece] : wordsOf(piece);
    let column = columnOf(words[0]!);
    if (cells[column]!.length > 0 && holdsNumber(labels[column]!) && /^\p{L}../u.test(piece.text))
      column = Math.min(column + 1, starts.length - 1);
    for (let next = column + 1; words.length > 1 && starts[next]! < piece.right; next++) {
      const [cell, rest] = partAt(words, starts[next]!);
      const isNear = Math.abs(rest[0]!.left - starts[next]!) < piece.height * WORD_WITHIN;
      if (!isNear || (taken.has(next) && next !== columnOf(piece))) continue;
      cells[column]!.push(joined(cell).text);
      [words, column] = [rest, next];
    }
    cells[words.length > 1 ? Math.max(column, columnOf(joined(words))) : column]!.push(
      joined(words).text,
    );
  }
  return cells.map(words => words.join(' '));
}
