import { stripVTControlCharacters } from 'node:util';
import { groupBy } from '@autocross/rules/collections';
import { LIMITS, refuseOver } from '../../../sport/limits';
import { type Row, toRow } from './table';

const LONGEST_LINE = 1000;
const TAB_STOP = 8;
/** A column's edge may be crossed by this share of the lines, where a name is too long. */
const OVERFLOWING = 0.1;
const RULE = /^[-=_*+~ ]*$/;

interface Line {
  number: number;
  text: string;
  /** Split wherever two spaces or more stand together. */
  chunks: string[];
}

/** Rows of text that is set in columns with spaces. Each header sets the columns below it. */
export function readFixedWidth(texts: readonly string[], isHeader: (row: Row) => boolean): Row[] {
  const sections: Line[][] = [[]];
  let cells = 0;
  texts.forEach((printed, above) => {
    const plain = stripVTControlCharacters(printed.slice(0, LONGEST_LINE)).normalize();
    const text = withoutTabs(plain.replace(/[^\S\t]/g, ' '))
      .slice(0, LONGEST_LINE)
      .trimEnd();
    if (RULE.test(text)) return;
    const line = { number: above + 1, text, chunks: text.trim().split(/ {2,}/) };
    refuseOver(LIMITS.cells, (cells += line.chunks.length), 'cells');
    const words = toRow(line.number, text.trim().split(/ +/).slice(0, 100));
    if (line.chunks.length > 1 && words && isHeader(words)) sections.push([]);
    sections.at(-1)!.push(line);
  });

  const [titles = [], ...tables] = sections;
  const byHeader = groupBy(tables, lines => lines[0]!.text);
  const rows = [...byHeader.values()].flatMap(same => {
    const lines = same.flat();
    const header = lines[0]!;
    const entries = lines.filter(line => line.text !== header.text && isEntry(line, header));
    const starts = columnStarts(header.text, entries);
    return lines.flatMap(line => {
      const inColumns = line.text === header.text || isEntry(line, header);
      return toRow(line.number, inColumns ? cut(line, starts) : [line.chunks.join(' ')]) ?? [];
    });
  });
  const titleRows = titles.flatMap(({ number, chunks }) => toRow(number, chunks) ?? []);
  return [...titleRows, ...rows.sort((a, b) => a.line - b.line)];
}

function withoutTabs(text: string): string {
  return text.split('\t').reduce((left, next) => {
    return left.padEnd(left.length + TAB_STOP - (left.length % TAB_STOP)) + next;
  });
}

function isEntry({ text, chunks }: Line, header: Line): boolean {
  if (/\d\d[.,]\d{2}|\bDN[FS]\b/i.test(text)) return true;
  return !/\b(entries|drivers|trophies)\b/i.test(text) && chunks.length * 2 > header.chunks.length;
}

/** A column starts after a gap that runs down the table. A gap of one space needs a label after it. */
function columnStarts(header: string, entries: readonly Line[]): number[] {
  const inked = Array<number>(LONGEST_LINE).fill(0);
  for (const { text } of entries) {
    for (let at = 0; at < text.length; at++) if (text[at] !== ' ') inked[at]!++;
  }
  const hasCells = (at: number): boolean => inked[at]! > entries.length * OVERFLOWING;
  const stripes = inked.map((_, at) => (hasCells(at) || header[at]?.trim() ? '#' : ' ')).join('');
  const starts: number[] = [];
  let [lastEnd, lastLabel] = [-2, ''];
  for (const { index: start, 0: stripe } of stripes.matchAll(/#+/g)) {
    const end = start + stripe.length;
    const label = header.slice(start, end).trim();
    const followsLabel = lastLabel !== '' && /^\S \S$/.test(header.slice(start - 2, start + 1));
    const continuesLabel = followsLabel && /^(\d|name|model|time|no\b)/i.test(label);
    const isBare = !label || !inked.slice(start, end).some(Boolean);
    const joins = label ? continuesLabel || (followsLabel && isBare) : lastLabel !== '';
    if (!(joins && start - lastEnd === 1)) {
      starts.push(start);
      lastLabel = label;
    }
    lastEnd = end;
  }
  return starts;
}

/** Each word goes to the column that holds its middle, unless a long cell has pushed the line along. */
function cut({ text, chunks }: Line, starts: readonly number[]): string[] {
  const overflows = starts.some(
    start => start > 0 && /^\S\S$/.test(text.slice(start - 1, start + 1)),
  );
  if (overflows && chunks.length === starts.length) return chunks;
  const cells = starts.map(() => '');
  let column = 0;
  for (const { index, 0: word } of text.matchAll(/\S+/g)) {
    while (starts[column + 1]! <= index + word.length / 2) column++;
    cells[column] += ` ${word}`;
  }
  return cells;
}
