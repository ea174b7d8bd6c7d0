import { parseDecimal } from '@autocross/rules/decimal';
import { parseTime } from '@autocross/rules/time';
import type { ParsedEntry } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { resultStatusOf, runStatusOf } from '../run-text';
import { type Row, refusalAt } from '../table/table';
import { type Columns, type Field, cellAt } from './columns';
import { plainTime, readRuns } from './runs';

const YES = /^(t|x|y|yes|true|-?1|\*|✓|trophy|dsq|dq)$/i;
const PLACE = /^(t?) ?(\d+)(?:st|nd|rd|th|[.,]0*)? ?(t?)m?$/i;
/** Under this, a number in a "PAX" column is an index. */
const LEAST_PAX_SECONDS = 5;

/** One row's entry. Only the fields named here are read, so payments and addresses are not kept. */
export function readEntry(row: Row, columns: Columns): ParsedEntry {
  const cell = (field: Field): string => cellAt(row, columns.fields[field]);
  const digits = (field: Field): string => cell(field).replace(/[.,]0$/, '');
  const runs = readRuns(row, columns);
  const paxIsIndex = (parseDecimal(cell('pax')) ?? Infinity) < LEAST_PAX_SECONDS;
  const paxText = cell('paxTime') || (paxIsIndex ? '' : cell('pax'));
  const [, before, place, after] = PLACE.exec(cell('position')) ?? [];
  const said = [cell('status'), cell('total'), cell('position')].find(runStatusOf) ?? '';
  const hasTrophyColumn = columns.fields.trophy !== undefined;
  return {
    name: nameOf(row, columns),
    town: cell('town') || null,
    memberNumber: /[1-9]/.test(cell('memberNumber')) ? digits('memberNumber') : null,
    // Pronto's region is free text, and some registrars type a 0 or a 1 there.
    region: /\p{L}{2}/u.test(cell('region')) ? cell('region') : null,
    car: [digits('carYear'), cell('carMake'), cell('car')].filter(Boolean).join(' '),
    number: digits('number'),
    carClass: cell('carClass') || null,
    position: place ? Number(place) : null,
    trophy: before || after ? true : hasTrophyColumn ? YES.test(digits('trophy')) : null,
    status: YES.test(digits('disqualified')) ? 'dsq' : resultStatusOf(said, runs),
    timeMs: readTime(row, cell('total')),
    paxMs: readTime(row, paxText),
    index: readIndex(row, cell('index') || (paxIsIndex ? cell('pax') : '')),
    runs,
  };
}

function nameOf({ cells }: Row, { fields }: Columns): string {
  const { firstName, lastName, name } = fields;
  // Not through `cellAt`: Na, Nan and Null are names.
  const parts = lastName === undefined ? [name] : [firstName ?? name, lastName];
  return parts
    .map(at => cells[at ?? -1] ?? '')
    .join(' ')
    .trim();
}

function readTime(row: Row, text: string): number | null {
  if (!text || runStatusOf(text)) return null;
  const ms = parseTime(plainTime(text));
  if (ms === null) throw refusalAt(row, `${quoted(text)} is not a time. Write 50.123 or DNF.`);
  return ms || null;
}

function readIndex(row: Row, text: string): number | null {
  const index = parseDecimal(text.replace(/^\*/, ''));
  if (text && index === null)
    throw refusalAt(row, `${quoted(text)} is not an index, such as 0.825.`);
  return index;
}
