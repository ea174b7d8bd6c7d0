import { createHash } from 'node:crypto';
import { classCodeOf, isNationalClass } from '../../../sport/class-codes';
import { looksLikeName } from '../../../sport/looks-like';
import { quoted } from '../../../sport/printable';
import type { Interview } from '../../../sport/question';
import { GROUP_NAME } from '../indexed-groups';
import { type Field, fieldColumns, fieldOf, isIdleLabel, labelOf, runLabelOf } from '../labels';
import type { Row } from '../table/table';
import { countIn, isPenalty, isTime, mostly, PLACE, TIME_ONLY } from './shapes';

/** A row that may be an entry, and the heading above it. */
export interface Line {
  row: Row;
  heading: string;
}

/** Every row of a file that stands under one header, however often that header is printed. */
export interface Layout {
  header: Row;
  labels: string[];
  /** The same for every file with these labels. */
  key: string;
  lines: Line[];
}

interface Block {
  layout: Layout;
  heading: string;
  rows: Row[];
}

const NAMES: readonly (Field | undefined)[] = ['name', 'firstName', 'lastName'];
const RESULTS: readonly (Field | undefined)[] = ['classCode', 'className', 'total', 'time'];
const LEADING: readonly (Field | undefined)[] = [
  ...NAMES,
  ...RESULTS,
  'position',
  'trophy',
  'number',
];
const RANKING = /\b(overall|top|ranking|fastest|(raw|pax|index) (times?|results))\b/i;
const CLASS_WORD =
  /\b(class(es)?|street|stock|modified|prepared|touring|spec|kart|open|tire|runs)\b/i;

/** A page number, a note or a link. */
const ASIDE =
  /^(page \d|[*†] ?\w[^*]*$|notes?\b|trophies\b|(sponsored|presented) by|back to |\d+ (drivers|entries)$)/i;
/** A car or a town on the line under its driver. */
const OF_A_DRIVER = /^(19|20)\d\d (?!.*[Cc]lass)[A-Z]\S+ |^[^,]+ [^,]+, [A-Z]{2}$/;

const isRunLabel = (label: string): boolean => label === 'paxtimes' || runLabelOf(label) !== null;

/** How many known labels a row has, if it is a header. */
export function headerMerit({ cells }: Row): number {
  if (cells.length < 2 || cells.some(isTime)) return 0;
  const labels = [...new Set([...new Set(cells)].map(labelOf))].filter(Boolean);
  // "Event, R1" names the event.
  if (labels.length === 2 && fieldOf(labels[0]!) === 'eventName') return 0;
  const known = labels.filter(label => fieldOf(label) ?? isRunLabel(label));
  const fields = known.map(fieldOf);
  const hasName = fields.some(field => NAMES.includes(field));
  const hasResult = fields.some(field => field === undefined || RESULTS.includes(field));
  const areMost = known.length + labels.filter(isIdleLabel).length > labels.length / 2;
  const signs = Number(hasName) + Number(hasResult) + Number(areMost);
  return known.length >= 2 && signs >= 2 ? known.length : 0;
}

/** Splits a table at its headers. `above` is what comes before the first. */
export function splitLayouts(
  printed: readonly Row[],
  interview: Interview,
): { above: Row[]; layouts: Layout[] } {
  const layouts = new Map<string, Layout>();
  const above: Row[] = [];
  const blocks: Block[] = [];
  let heading = '';
  const rows = withoutAsides(withPenaltiesRaised(printed));
  rows.forEach((row, at) => {
    const block = blocks.at(-1);
    const filled = row.cells.filter(Boolean);
    if (headerMerit(row) > 0) {
      const header = withoutHeading(row);
      if (header !== row) heading = filled[0]!;
      const labels = header.cells.map(labelOf);
      const key = createHash('sha256').update(labels.join()).digest('hex').slice(0, 16);
      const layout = layouts.get(key) ?? { header, labels, key, lines: [] };
      layouts.set(key, layout);
      blocks.push({ layout, heading, rows: [] });
    } else if (!block) {
      above.push(row);
      if (filled.length === 1 && !ASIDE.test(filled[0]!)) heading = filled[0]!;
    } else if (isHeading(row, block, rows[at + 1], interview)) {
      heading = filled.join(' - ');
      blocks.push({ layout: block.layout, heading, rows: [] });
    } else block.rows.push(row);
  });
  for (const block of withoutRankings(blocks)) {
    for (const row of block.rows) block.layout.lines.push({ row, heading: block.heading });
  }
  const all = [...layouts.values()];
  const filled = all.filter(({ lines }) => lines.length > 0);
  return { above, layouts: filled.length > 0 ? filled : all.slice(0, 1) };
}

/** Some sheets give each driver a second row, with the cones under their runs. */
function withPenaltiesRaised(rows: readonly Row[]): readonly Row[] {
  const isUnder = (at: number): boolean =>
    !!rows[at]?.cells.every(
      (text, column) => !text || (isPenalty(text) && isTime(rows[at - 1]?.cells[column] ?? '')),
    );
  // A DNF alone on a second row may be one more run.
  if (!rows.some(({ cells }, at) => isUnder(at) && cells.some(countIn))) return rows;
  return rows.flatMap((row, at) => {
    const marks = isUnder(at + 1) ? rows[at + 1]!.cells : [];
    const cells = row.cells.map((text, column) =>
      marks[column] ? `${text}+${marks[column]}` : text,
    );
    return isUnder(at) ? [] : { ...row, cells };
  });
}

/** Rules, notes, and lines that stand between one place and the next are neither classes nor drivers. */
function withoutAsides(rows: readonly Row[]): Row[] {
  const headerAt = rows.findIndex(row => headerMerit(row) > 0);
  const { position = -1 } = fieldColumns(rows[headerAt]?.cells.map(labelOf) ?? []);
  const places = rows.map(({ cells }) => Number(PLACE.exec(cells[position] ?? '')?.[2]));
  const isPlacedByClass = places.filter(place => place === 1).length > 1;
  return rows.filter(({ cells }, at) => {
    const [text = '', other] = cells.filter(cell => /[^-–—:=+. ]/.test(cell));
    if (at <= headerAt || other) return true;
    const isInClass = isPlacedByClass && places[at + 1] === places[at - 1]! + 1;
    const namesClass = CLASS_WORD.test(text) || isNationalClass(text) || !text.includes(' ');
    return (
      text !== '' && !ASIDE.test(text) && !OF_A_DRIVER.test(text) && (namesClass || !isInClass)
    );
  });
}

/** A class's heading may stand in the header, over the first columns. */
function withoutHeading(header: Row): Row {
  const [first = '', second] = header.cells;
  const label = labelOf(first);
  const isLabel = LEADING.includes(fieldOf(label)) || isRunLabel(label);
  const covers = second === '' || isNationalClass(first);
  return first && covers && !isLabel ? { ...header, cells: header.cells.with(0, '') } : header;
}

function isHeading(row: Row, block: Block, next: Row | undefined, interview: Interview): boolean {
  const [text = '', ...others] = row.cells.filter(Boolean);
  if (others.length > 2 || row.cells.some(isTime)) return false;
  const { name, lastName, classCode, className, position } = fieldColumns(block.layout.labels);
  const hasClassColumn = (classCode ?? className) !== undefined;
  if (others.length > 0) {
    const isNamed = isNationalClass(text) || /\b(entries|drivers)\b/i.test(others.join(' '));
    return !hasClassColumn && isNamed && row.cells[0] === text;
  }
  const mayBeDriver =
    row.cells[name ?? lastName ?? -1] === text &&
    /^\D+ \D+$/.test(text) &&
    looksLikeName(text) &&
    !(CLASS_WORD.test(text) || GROUP_NAME.test(text) || TIME_ONLY.test(text) || / - /.test(text)) &&
    !isNationalClass(classCodeOf(text));
  if (!mayBeDriver) return true;
  if (hasClassColumn) return false;
  const nextPlace = PLACE.exec(next?.cells[position ?? -1] ?? '')?.[2];
  if (!next || nextPlace === '1' || (block.rows.length === 0 && !block.heading)) return true;
  const answer = interview.ask({
    id: `line-${row.line}`,
    code: 'unknown-line',
    message: `Line ${row.line}: is ${quoted(text)} a class, or a driver with no times?`,
    choices: [
      { answer: 'class', label: 'The heading of a class' },
      { answer: 'driver', label: 'A driver' },
    ],
    guess: 'driver',
  });
  return answer === 'class';
}

/** Overall, raw and PAX rankings list again the drivers that the classes have. */
function withoutRankings(blocks: readonly Block[]): Block[] {
  const hasRuns = ({ layout }: Block): boolean => layout.labels.some(isRunLabel);
  const doubt = (block: Block): number =>
    Number(!hasRuns(block)) + Number(RANKING.test(block.heading));
  const filled = blocks.filter(({ rows }) => rows.length > 0);
  if (filled.length < 2) return filled;
  const kept = new Set<Block>();
  const layouts = new Set<Layout>();
  const seen = new Set<string>();
  let rowCount = 0;
  for (const block of filled.toSorted((a, b) => doubt(a) - doubt(b))) {
    const { layout, heading, rows } = block;
    const { name, lastName } = fieldColumns(layout.labels);
    const names = rows.map(({ cells }) => cells[name ?? lastName ?? -1] ?? '').filter(Boolean);
    const isSummary = !hasRuns(block) && !layouts.has(layout);
    const isReprint =
      (RANKING.test(heading) || rows.length * 2 > rowCount) &&
      mostly(
        rows.flatMap(({ cells }) => cells.filter(isTime)),
        time => seen.has(time),
        0.8,
      );
    const repeats = mostly(names, text => seen.has(text), 0.8) && (isSummary || isReprint);
    if (repeats && !TIME_ONLY.test(heading)) continue;
    kept.add(block);
    layouts.add(layout);
    rowCount += rows.length;
    for (const { cells } of rows) for (const cell of cells) seen.add(cell);
  }
  return filled.filter(block => kept.has(block));
}
