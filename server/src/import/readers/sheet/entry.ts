import { parseDecimal } from '@autocross/rules/decimal';
import { penalisedMs } from '@autocross/rules/run';
import { looksLikeCar } from '../../../sport/looks-like';
import type { ParsedEntry } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import type { Field } from '../labels';
import { readRun, resultStatusOf, runStatusOf } from '../run-text';
import { type Row, refusalAt } from '../table/table';
import { type Columns, cellAt } from './columns';
import { readRuns } from './runs';
import { PLACE, YES } from './shapes';

const TROPHY_AFTER_NAME = / ?[([]T[)\]]$/;
const NUMBER_AFTER_NAME = / #(\d\w*)$/;
/** Under this, a number in a "PAX" column is an index. */
const LEAST_PAX_SECONDS = 5;

/** One row's entry. Only the fields named here are read, so payments and addresses are not kept. */
export function readEntry(row: Row, columns: Columns): ParsedEntry {
  const cell = (field: Field): string => cellAt(row, columns.fields[field]);
  const digits = (field: Field): string =>
    cell(field).replace(/[.,]0$|(?<=^\d)[\s,.](?=\d{3}$)/, '');
  const runs = readRuns(row, columns);
  const paxIsIndex = (parseDecimal(cell('pax')) ?? Infinity) < LEAST_PAX_SECONDS;
  const [, before, place, after] = PLACE.exec(cell('position')) ?? [];
  const scored = cell('total') || cell('time');
  const said = [cell('status'), scored, cell('position')].find(runStatusOf) ?? '';
  const hasTrophyColumn = columns.fields.trophy !== undefined;
  const marked = nameOf(row, columns);
  const name = marked.replace(TROPHY_AFTER_NAME, '');
  const totalMs = msIn(scored);
  const [timeMs, indexedMs] = columns.indexedRuns
    ? [null, totalMs]
    : isScoredOnIndex(row, columns)
      ? [msIn(cell('time')), totalMs]
      : [totalMs, null];
  // A star or brackets cannot change a total.
  const oddMark = readRun(scored.replace(/\*|^\((.*)\)$/g, '$1'), 1)?.oddMark;
  return {
    name: name.replace(NUMBER_AFTER_NAME, ''),
    town: cell('town') || null,
    memberNumber: /[1-9]/.test(cell('memberNumber'))
      ? digits('memberNumber').replace(/[\s,.]/g, '')
      : null,
    // Pronto's region is free text, and some registrars type a 0 or a 1 there.
    region: /\p{L}{2}/u.test(cell('region')) ? cell('region') : null,
    car: [digits('carYear'), cell('carMake'), cell('car')].filter(Boolean).join(' '),
    number: digits('number') || (NUMBER_AFTER_NAME.exec(name)?.[1] ?? ''),
    carClass: cell('carClass') || null,
    position: place ? Number(place) : null,
    trophy:
      before || after || name !== marked
        ? true
        : hasTrophyColumn
          ? YES.test(digits('trophy'))
          : null,
    status: YES.test(digits('disqualified')) ? 'dsq' : resultStatusOf(said, runs),
    timeMs,
    paxMs: indexedMs ?? msIn(cell('paxTime') || (paxIsIndex ? '' : cell('pax'))),
    index: readIndex(row, cell('index') || (paxIsIndex ? cell('pax') : '')),
    runs,
    ...(oddMark && { oddMark }),
  };
}

/** Some sheets print the car after the name, in one cell. In a few names, a make is a surname. */
export function partCarsFromNames(entries: readonly ParsedEntry[]): void {
  const parted = entries.flatMap(entry => {
    const words = entry.name.split(/(?:[ ,]+[-–/|(] ?|,? )/);
    const at = words.findIndex((_, from) => from > 1 && looksLikeCar(words.slice(from).join(' ')));
    if (entry.car || at < 0) return [];
    const name = entry.name.slice(
      0,
      entry.name.indexOf(words[at]!, words[0]!.length + words[1]!.length),
    );
    return {
      entry,
      name: name.replace(/[ ,–/|(-]+$/, ''),
      car: entry.name.slice(name.length).replace(/\)$/, ''),
    };
  });
  if (parted.length <= entries.length / 2) return;
  for (const { entry, name, car } of parted) Object.assign(entry, { name, car });
}

/** A bare T after full names is a trophy if the first row has one, and no name ends in another initial. */
export function partTrophiesFromNames(entries: readonly ParsedEntry[]): void {
  const lettered = entries.filter(({ name }) => / \p{Lu}$/u.test(name));
  const areTrophies = lettered.every(({ name }) => /\S \S+ T$/.test(name));
  if (!areTrophies || lettered.length < 2 || lettered[0] !== entries[0]) return;
  for (const entry of lettered)
    Object.assign(entry, { name: entry.name.slice(0, -2), trophy: true });
}

/** A total below the raw time beside it has the index in it. */
export function isScoredOnIndex(row: Row, { fields }: Columns): boolean {
  const [time, total] = [fields.time, fields.total].map(at => msIn(cellAt(row, at)));
  return !!time && !!total && total < time - 1;
}

function nameOf({ cells }: Row, { fields }: Columns): string {
  const { firstName, lastName, name } = fields;
  // Not through `cellAt`: Na, Nan and Null are names.
  const parts = lastName === undefined ? [name ?? firstName] : [firstName ?? name, lastName];
  return parts
    .map(at => cells[at ?? -1] ?? '')
    .join(' ')
    .trim();
}

/** A total of `50.1+1` has its cone still to add, and one of `52.1 (1)` has it in. */
function msIn(text: string): number | null {
  const run = readRun(text, 1);
  if (!run?.rawMs || run.status !== 'timed') return null;
  return /^[^(]*\+/.test(text) ? penalisedMs(run.rawMs, run.cones) : run.rawMs;
}

function readIndex(row: Row, text: string): number | null {
  const index = parseDecimal(text.normalize('NFKC').replace(/^\*/, ''));
  if (text && index === null) {
    throw refusalAt(row, `${quoted(text)} is not an index, such as 0.825.`);
  }
  return index;
}
