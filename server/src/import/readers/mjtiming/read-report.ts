import { hasTimes, type ParsedEvent, type ParsedRun } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { FileRefusal } from '../../../sport/refusal';
import type { Page } from '../page';
import { usDatesIn } from '../us-dates';
import { reportRows, runsByNumber } from './fixed-width';
import { type CellOf, cellsUnder, eventOf, type Group } from './groups';

const SECTION = /^(overall|rookie|team) ranking by |^(run data|cone counts)\b/i;
const BY_GROUP = /^overall ranking by (group|class)/i;
const GROUP_HEADING = /^(?:(?:group|class): *)?([^():]+?)(?: \((.*)\))?$/i;
const OWN_HEADER = /\bRank\s+Car#\s/;

export function isMjtimingText(text: string): boolean {
  return /Overall ranking by|Run data \(ordered by/.test(text) && OWN_HEADER.test(text);
}

export function isMjtimingPage({ $, rows }: Page): boolean {
  if (isMjtimingText($('pre').text())) return true;
  const lines = rows.map(({ cells }) =>
    cells
      .slice(0, 3)
      .map(({ text }) => text)
      .join(' '),
  );
  return lines.some(line => SECTION.test(line)) && lines.some(line => OWN_HEADER.test(line));
}

/** Reads MJTiming's scores as fixed-width text, which has the runs too. */
export function readMjtimingText(text: string): ParsedEvent {
  const lines = text.split(/\r*\n|\r/);
  return readReport(reportRows(lines), runsByNumber(lines));
}

export function readMjtimingPage({ $, rows }: Page): ParsedEvent {
  const pasted = $('pre').text();
  if (isMjtimingText(pasted)) return readMjtimingText(pasted);
  return readReport(
    rows.map(({ cells }) => cells.map(({ text }) => text)),
    new Map(),
  );
}

function readReport(rows: string[][], runs: Map<string, ParsedRun[]>): ParsedEvent {
  const sections = rows.flatMap(([first = ''], at) => (SECTION.test(first) ? at : []));
  // The other sections rank the same drivers again.
  const byGroup = sections.findIndex(at => BY_GROUP.test(rows[at]![0]!));
  if (byGroup < 0) {
    throw new FileRefusal(
      'This MJTiming report ranks the whole field, and has no "Overall ranking by group". Score the event again with that section.',
    );
  }
  const event = eventOf(groupsIn(rows.slice(sections[byGroup]! + 1, sections[byGroup + 1]), runs));
  if (!event.classes.some(({ entries }) => entries.some(hasTimes))) {
    throw new FileRefusal(
      "This MJTiming report has no times yet. Import the event's CSV data, which has the runs so far.",
    );
  }
  return { ...event, ...titleOf(rows.slice(0, sections[0]).find(([first]) => first)?.[0] ?? '') };
}

function groupsIn(rows: string[][], runs: Map<string, ParsedRun[]>): Group[] {
  const groups: Group[] = [];
  let cellsOf: ((row: string[]) => CellOf) | undefined;
  for (const row of rows) {
    if (row.length === 1 && /^(T *)?\d+ +\d+ /.test(row[0]!)) {
      throw new FileRefusal(`The row ${quoted(row[0]!)} has no header row above it.`);
    }
    const [, code, name = null] = (row.length === 1 && GROUP_HEADING.exec(row[0]!)) || [];
    if (code) groups.push({ code, name, drivers: [] });
    else if (row[0] === 'Rank') cellsOf = cellsUnder(row);
    else if (cellsOf && row.length > 1 && row.some(Boolean)) {
      const cell = cellsOf(row);
      if (groups.length === 0 || !/\d$/.test(cell('position'))) {
        throw new FileRefusal(
          `The row ${quoted(row.join(' '))} has no group or no rank. Import the scores as text instead.`,
        );
      }
      groups.at(-1)!.drivers.push({ cell, runs: runs.get(cell('number')) ?? [] });
    }
  }
  return groups;
}

/** The operator types the title, and usually ends it with the date. */
function titleOf(title: string): Pick<ParsedEvent, 'name' | 'date' | 'endDate'> {
  const dates = usDatesIn(title);
  const words = title.split(' ');
  const dateAt = words.findLastIndex(
    (_, at) => `${usDatesIn(words.slice(at).join(' '))}` === `${dates}`,
  );
  const name = dates.length > 0 && dateAt > 0 ? words.slice(0, dateAt).join(' ') : title;
  return {
    name: name.replace(/[ ,–-]+$/, '') || null,
    date: dates[0] ?? null,
    endDate: dates[1] ?? null,
  };
}
