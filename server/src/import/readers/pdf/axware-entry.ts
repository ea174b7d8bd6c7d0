import { groupBy } from '@autocross/rules/collections';
import { type Field, fieldOf, labelOf, type RunLabel, runLabelOf } from '../labels';
import { runStatusOf } from '../run-text';
import { joined, type Line, overlap, partAt, type Span, textOf, wordsOf } from './lines';

/** AXWare may print no labels over the place, class, number, driver and car. */
export interface Columns {
  labels: Span[];
  /** An entry's line begins before this. */
  leadEnd: number;
  /** Where the first column of times begins. */
  timesAt: number;
}

/** The columns beside the runs that results keep. */
const FIGURES: readonly Field[] = ['total', 'paxTime', 'pax', 'index'];
const LABELS = ['Pos', 'Class', '#', 'Driver', 'Car', 'Total', 'Pax Time', 'Pax', 'Factor', 'Day'];

/** An unplaced entry has no place, and a novice may have no class. */
const LEAD = /^(?:(\d{1,4}T? ?m?) )?(?:([a-z][\w-]*) )?(\d{1,4}[a-z]?)(?: \d{5,}\S*)?( |$)/i;
const LEAD_WITHOUT_NUMBER =
  /^(\d{1,4}T?(?: ?m)?) (?:([a-z][a-z\d-]*|[A-Z][A-Z\d-]+) )?()(?=\p{L})/u;
const CLASS_ALONE = /^()([A-Z][A-Z\d-]+) ()(?=\p{L})/u;
const FIGURE = /^(\[-\]|[-+*])?\d[\d:]*([.,]\d*)?(\+\S*)?$/;
const SESSION = /^D([1-9])$/;
const SLACK = 3;

const fieldIn = ({ text }: Span): Field | undefined => fieldOf(labelOf(text));
const runIn = ({ text }: Span): RunLabel | null =>
  runLabelOf(labelOf(text.replace(/^runs:.*/i, 'runs')));
const isFigure = ({ text }: Span): boolean => FIGURE.test(text) || runStatusOf(text) !== null;

export const isTimes = (label: Span): boolean =>
  runIn(label) !== null || FIGURES.includes(fieldIn(label)!);

/** `margin` is where the class headings begin. */
export function columnsOf(labels: Span[], margin: number): Columns {
  const timesAt = labels.find(isTimes)!.left;
  const name = labels.find(label => fieldIn(label) === 'name');
  return { labels, timesAt, leadEnd: name ? name.left - SLACK : margin + (timesAt - margin) / 6 };
}

/** The place, class and number, as far as a line has them. Cells that nearly touch are one span. */
function leadOf({ text, spans }: Line): { lead: string[]; words: number } | null {
  const [printed, place = '', code = '', number = ''] =
    LEAD.exec(text) ??
    LEAD_WITHOUT_NUMBER.exec(text) ??
    (spans[0]!.text.includes(' ') ? null : CLASS_ALONE.exec(text)) ??
    [];
  if (!printed || !(place || code)) return null;
  return { lead: [place, code, number], words: printed.trim().split(' ').length };
}

/** A car, a sponsor or a browser's footer can look like a lead, but not from the first columns. */
export function startsEntry(line: Line, { leadEnd, timesAt }: Columns): boolean {
  const isTimed = line.spans.some(span => span.right > timesAt && wordsOf(span).some(isFigure));
  return line.spans[0]!.left < leadEnd && (isTimed || /^\d/.test(line.text)) && !!leadOf(line);
}

/** The words after the lead, by the span that they were drawn in. */
function afterLead(line: Line): Span[][] {
  let left = leadOf(line)!.words;
  return line.spans.flatMap(span => {
    const words = wordsOf(span);
    left -= words.length;
    return left >= 0 ? [] : [words.slice(Math.max(0, words.length + left))];
  });
}

/** Where the columns after the driver's begin, which shows where a long name ends. */
export function textStarts(entries: readonly Line[][]): number[] {
  const lefts = entries.flatMap(([line]) => afterLead(line!).slice(1));
  return [...groupBy(lefts, ([word]) => Math.round(word!.left))]
    .filter(([, column]) => column.length > entries.length / 4)
    .map(([left]) => left)
    .sort((a, b) => a - b);
}

function cutAt(words: readonly Span[], starts: readonly number[]): Span[] {
  const start = starts.find(at => at > words[0]!.left + SLACK && at < words.at(-1)!.right - SLACK);
  if (start === undefined || words.length === 1 || words[0]!.isWhole) return [joined(words)];
  const [cell, rest] = partAt(words, start);
  return [joined(cell), ...cutAt(rest, starts)];
}

/** "Times" stands over the first run alone, and may be missing, so a figure under no label is a run. */
function labelOver(word: Span, labels: readonly Span[]): Span {
  const overlaps = labels.map(label => overlap(label, word));
  const most = Math.max(...overlaps);
  const before = labels.findLast(({ left }) => left < word.left);
  if (most < SLACK && before && runIn(before)) return before;
  return most < -word.height ? { ...word, text: 'Times' } : labels[overlaps.indexOf(most)]!;
}

/** A header, and a row for each session of each entry, as AXWare's web page has them. */
export function rowsOf(entries: readonly Line[][], columns: Columns, starts: number[]): string[][] {
  const rows = entries.flatMap(lines => entryRows(lines, columns, starts));
  const width = rows.reduce((most, row) => Math.max(most, row.length), LABELS.length);
  const filled = (row: string[]): string[] => [...row, ...Array(width - row.length).fill('')];
  return [[...LABELS, 'Times'].slice(0, width), ...rows].map(filled);
}

function entryRows(lines: Line[], { labels, timesAt }: Columns, starts: number[]): string[][] {
  const first = lines[0]!;
  const isTime = (word: Span): boolean =>
    isFigure(word) && (word.right > timesAt || /\.\d{3}/.test(word.text));
  // Text that runs on over a cell which was drawn by itself is all of one cell.
  const open = starts.filter(at => !first.spans.some(({ left }) => Math.abs(left - at) < 1));
  const texts = afterLead(first)
    .map(words => words.filter(word => !isTime(word) && !SESSION.test(word.text)))
    .flatMap(words => (words.length > 0 ? cutAt(words, open) : []))
    // A letter alone marks a rookie.
    .filter(({ text }) => !/^\p{Lu}$/u.test(text));
  const name = texts[0] && texts[0].left < (starts[0] ?? Infinity) - SLACK ? texts.shift() : null;
  const under = texts[0] && labels.find(label => overlap(label, texts[0]!) > 0);
  const car = !under || fieldIn(under) === 'car' ? texts[0] : null;

  const words = lines
    .toSorted((a, b) => a.page - b.page || a.spans[0]!.baseline - b.spans[0]!.baseline)
    .flatMap(({ page, spans }) => spans.flatMap(span => wordsOf(span).map(w => ({ ...w, page }))));
  const sessions = words.filter(({ text }) => SESSION.test(text));
  const figures = words.filter(isTime).map(word => ({ word, label: labelOver(word, labels) }));
  const [total = '', ...indexed] = FIGURES.map(field => {
    const column = figures.filter(({ label }) => fieldIn(label) === field).map(({ word }) => word);
    // Below a total is the gap to the driver ahead.
    return textOf(column.filter(word => word.baseline === column[0]!.baseline));
  });
  const runs = groupBy(
    figures.filter(({ label }) => runIn(label)),
    ({ word, label }) => {
      const course = runIn(label)!.course;
      const session = sessions.findLast(
        mark => (mark.page - word.page || mark.baseline - word.baseline - word.height * 0.8) < 0,
      );
      return course ? `D${course}` : ((session ?? sessions[0])?.text ?? '');
    },
  );
  const [place = '', code = '', number = ''] = leadOf(first)!.lead;
  // A class may have its factor joined on, as in BS808.
  const carClass = code.replace(new RegExp(`${/\d{3}$/.exec(indexed.at(-1)!) ?? ''}$`), '');
  const details = [place, carClass, number, name?.text ?? '', car?.text ?? '', total, ...indexed];
  return [...(runs.size > 0 ? runs : [['', []] as const])].map(([session, timed], at) => [
    ...details.map(text => (at === 0 ? text : '')),
    session,
    ...timed.map(({ word }) => word.text),
  ]);
}
