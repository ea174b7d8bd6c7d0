import { type ClassHeading, readHeading } from './heading';
import type { Cell, Row } from '../page';

const FIELD_LABELS = {
  position: /^(class )?(pos|position|place|pl)$/,
  classCode: /^(car |pax )?(class|cls)$/,
  number: /^(car )?(#|no|num|number)$/,
  name: /^(driver|driver name|name|competitor)$/,
  firstName: /^first( name)?$/,
  lastName: /^last( name)?$/,
  car: /^(car|car model|model|vehicle|make model|year make model)$/,
  town: /^(home ?town|town|city|city state)$/,
  region: /^(region|home region|club)$/,
  memberNumber: /^(scca )?(member|membership|mem|mbr)( #| no| number| id)?$/,
  session: /^(day|course|session|side)$/,
  total: /^(total|total time|best|best time|best run)$/,
  index: /^(factor|index|pax factor|pax index)$/,
  paxTime: /^(pax|pax time|pax total|index time|indexed time)$/,
};
export type Field = keyof typeof FIELD_LABELS;

const RUN_LABEL =
  /^(?:(?:day|d|course|c) ?(\d) )?(?:(?:runs?|times?|heat|lap)(?: ?\d+){0,2}|r\d+)$/;

export interface RunColumn {
  column: number;
  /** Set where the header, and not a Day column, says which session the run is of. */
  session: string | null;
}

export interface Columns {
  fields: Partial<Record<Field, number>>;
  runs: RunColumn[];
  /** The leading columns that a class heading covers or the header leaves blank. */
  unnamed: number;
  width: number;
  /** Every label, lower case and without punctuation. */
  labels: string[];
  heading: ClassHeading | null;
}

function labelOf(text: string): string {
  return (text.toLowerCase().match(/[a-z\d]+|#/g) ?? []).join(' ');
}

function fieldOf(label: string): Field | undefined {
  return (Object.keys(FIELD_LABELS) as Field[]).find(field => FIELD_LABELS[field].test(label));
}

/** The columns that a row names, or null if it is no header. */
export function readHeader(row: Row): Columns | null {
  const heading = readHeading(row);
  const header: Columns = { fields: {}, runs: [], unnamed: 0, width: 0, labels: [], heading };
  let run: Omit<RunColumn, 'column'> | null = null;
  for (const cell of row.cells) {
    const label = heading && cell === row.cells[0] ? '' : labelOf(cell.text);
    const column = header.width;
    header.width += cell.span;
    if (label) {
      header.labels.push(label);
      const field = fieldOf(label);
      // "Best" may stand beside "Total", which is then the one that is scored.
      if (field && (header.fields[field] === undefined || label === 'total')) {
        header.fields[field] = column;
      }
      const match = RUN_LABEL.exec(label);
      run = match && { session: match[1] ?? null };
    } else if (header.labels.length === 0) {
      header.unnamed = header.width;
    }
    // "Times" heads the first run column only, and the rest are blank.
    for (let at = column; run && at < header.width; at++) header.runs.push({ ...run, column: at });
  }
  const { name, lastName, total } = header.fields;
  const namesDriver = name !== undefined || lastName !== undefined;
  const timeLabels = Number(total !== undefined) + Number(header.runs.length > 0);
  if (namesDriver) return header.labels.length > 1 ? header : null;
  return timeLabels + Number(heading !== null) >= 2 ? header : null;
}

const POSITION = /^(\d{1,4})\s*(t?)\s*[a-z*]?$/i;

/** `1`, `1T`, `1Tm` or `2 m`: T is a trophy, and m a club member. */
export function readPosition(text: string): { position: number; trophy: boolean } | null {
  const match = POSITION.exec(text);
  return match && { position: Number(match[1]), trophy: match[2] !== '' };
}

const PERSON = /^\D+[ ,]\D+$/;
const TOTAL = /^(\d+[.,]\d{3}|dn[fs])$/i;
const COLOUR = /^(black|white|silver|gr[ae]y|red|blue|green|yellow|orange)$/i;

/**
 * Names the leading columns that the header does not. AXWare prints those that the operator chose
 * in the order position, class, number, driver, car, so each is the next one whose cells fit.
 */
export function nameLeadingColumns(header: Columns, rows: (Cell | undefined)[][]): Columns {
  const fields = { ...header.fields };
  let next = 0;
  function claim(field: Field, fits: (text: string) => boolean, blankFits = false): void {
    if (fields[field] !== undefined || next >= header.unnamed) return;
    const texts = rows.map(row => row[next]?.lines[0] ?? '').filter(Boolean);
    const fitting = texts.filter(fits).length;
    if (texts.length === 0 ? blankFits : fitting * 2 >= texts.length) fields[field] = next++;
  }
  claim('position', text => POSITION.test(text));
  claim('classCode', text => /^[a-z][\w-]*$/i.test(text), true);
  claim('number', text => /^\d\w{0,4}$/.test(text), true);
  claim('memberNumber', text => /^\d[\w-]{4,}$/.test(text));
  // A team's column may come first. Few entries fill it.
  const mostly = (column: number, pattern: RegExp): boolean =>
    rows.filter(row => pattern.test(row[column]?.lines[0] ?? '')).length > rows.length * 0.7;
  if (next + 1 < header.unnamed && !mostly(next, /\S/) && mostly(next + 1, PERSON)) next++;
  claim('name', () => true, true);
  claim('car', text => !TOTAL.test(text) && !COLOUR.test(text));
  claim('total', text => TOTAL.test(text));
  return { ...header, fields };
}
