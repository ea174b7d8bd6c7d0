import { EVENT_LEVELS, EVENT_STATUSES, type EventStatus } from '@autocross/rules/event';
import type { ParsedEvent } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { datesIn } from '../dates';
import { labelOf } from '../labels';
import { type Row, refusalAt } from '../table/table';
import { type Columns, cellAt } from './columns';

type Details = Pick<ParsedEvent, 'name' | 'date' | 'endDate' | 'locationName' | 'region' | 'level'>;

interface Stated {
  row: Row;
  text: string;
}

/** What the sheet says of its event: in `Date, 2026-05-17` rows above the header, or in columns. */
export function readDetails(
  above: readonly Row[],
  entryRows: readonly Row[],
  { fields }: Columns,
): Details & { status: EventStatus | null } {
  const stated = (...labels: string[]): Stated | undefined =>
    above.map(labelled).find(({ label, text }) => text && labels.includes(label));
  const name = stated('event', 'eventname') ?? sameThroughout(entryRows, fields.eventName);
  const start =
    stated('date', 'eventdate', 'startdate') ?? sameThroughout(entryRows, fields.eventDate);
  const [date = null, lastDay] = readDates(start);
  const end = stated('enddate');
  const [endDate = lastDay ?? null] = readDates(end);
  const dated = end ?? start;
  if (dated && date && endDate && endDate < date) {
    throw refusalAt(dated.row, 'the event ends before it starts.');
  }
  return {
    name: name?.text ?? null,
    date,
    endDate: endDate === date ? null : endDate,
    locationName: stated('location', 'site', 'venue')?.text ?? null,
    region: stated('region', 'club')?.text ?? null,
    level: oneOf(EVENT_LEVELS, stated('level')),
    status: oneOf(EVENT_STATUSES, stated('status')),
  };
}

/** A page or a printout has its event's name and date in its titles. */
export function readTitles(above: readonly Row[]): Pick<Details, 'name' | 'date' | 'endDate'> {
  const titles = above
    .map(({ cells }) => cells.filter(Boolean).join(' '))
    .filter(text => !/\b(printed|generated|updated|created|copyright)\b|©/i.test(text));
  const days = titles.map(datesIn).filter(dates => dates.length > 0);
  // A club's web page may show other events' dates too.
  const [date = null, last = null] =
    new Set(days.map(([first]) => first)).size === 1 ? days[0]! : [];
  const name = titles.find(
    text => /result|event|#|\bround\b/i.test(text) && !BARE_TITLE.test(text),
  );
  return {
    name: (name ?? titles[0])?.replace(/[\s,:–-]*((final|official) )?results$/i, '') || null,
    date,
    endDate: date && last && last > date ? last : null,
  };
}

const BARE_TITLE = /^((final|official|class|live) )*(results|events)( by class)?$/i;

function labelled(row: Row): Stated & { label: string } {
  const [first = '', ...others] = row.cells.filter(Boolean);
  const [label = '', ...rest] = first.split(':');
  const text = [rest.join(':').trim(), ...others].filter(Boolean).join(', ');
  return { row, label: labelOf(label), text };
}

function sameThroughout(rows: readonly Row[], at: number | undefined): Stated | undefined {
  const filled = rows.map(row => ({ row, text: cellAt(row, at) })).filter(({ text }) => text);
  const [first] = filled;
  const other = first && filled.find(({ text }) => labelOf(text) !== labelOf(first.text));
  if (other) {
    const both = `${quoted(first.text)} and ${quoted(other.text)}`;
    throw refusalAt(other.row, `the sheet holds ${both}. Give each event a file of its own.`);
  }
  return first;
}

function readDates(stated: Stated | undefined): string[] {
  const dates = datesIn(stated?.text ?? '');
  if (stated && dates.length === 0) {
    throw refusalAt(
      stated.row,
      `the day, month and year in ${quoted(stated.text)} are not certain. ` +
        'Write the date as 2026-05-17 or May 17, 2026.',
    );
  }
  return dates;
}

function oneOf<Word extends string>(words: readonly Word[], stated?: Stated): Word | null {
  if (!stated) return null;
  const word = words.find(candidate => labelOf(candidate) === labelOf(stated.text));
  if (word) return word;
  throw refusalAt(stated.row, `${quoted(stated.text)} should be one of ${words.join(', ')}.`);
}
