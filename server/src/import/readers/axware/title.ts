import { addYears, differenceInCalendarDays, format, isValid, parse, parseISO } from 'date-fns';
import type { Page } from '../page';
import { stampOf } from '../us-dates';

export interface Title {
  name: string | null;
  date: string | null;
  dateIfSlipped?: string;
  club: string | null;
  live: boolean;
  saysFinal: boolean;
  ofOneHeat: boolean;
  writtenAt?: string;
  warnings: string[];
}

const REPORT =
  /^(?:(?:final|live|class|summary|raw|pax|times?|unofficial|official|preliminary) )*results\b(?: \([^)]*\))?[:,]* ?/i;
const IN_PROGRESS = /^(live results|results - active heat)/i;
const FURNITURE =
  /^(timing by|your source for|refresh|heat #|\*\*\*)|(registered|entries): ?\d|generated:/i;
const DATE = /(?<![\d-])(\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.](?:\d{4}|\d\d))(?!\d)/;
const DATE_FIELD = new RegExp(`^(?:([a-z]{3})[a-z]*,? )?${DATE.source}$`, 'i');
const GENERATED = /generated: ?((?:[a-z]+,? )?\S+)(.*)/i;
const SEPARATOR = /(?<=^| )[-–](?= |$)/;

/**
 * The title is `club - #number - name - date`, any part of which may be blank. Versions differ in
 * whether the club and the words "Final Results" have lines of their own.
 */
export function readTitle(page: Pick<Page, 'title' | 'notes'>, titleLines: string[]): Title {
  const lines = titleLines.map(line => line.slice(0, 300));
  const { eventLine, clubLine } = findLines(lines) ?? findLines([page.title.slice(0, 300)]) ?? {};
  const parts = (eventLine ?? '').split(SEPARATOR).map(part => part.trim());
  const hasClub = parts.length > 1 && !/^#\d+$/.test(parts[0] ?? '') && clubLine === undefined;
  const club = (hasClub ? parts.shift() : clubLine) ?? '';
  const number = parts.find(part => /^#\d+$/.test(part));
  const dateField = parts.findLast(part => DATE_FIELD.test(part));
  // A date inside the name is not trusted: operators start an event from a copy of the last one.
  const date = readDate(dateField ?? DATE.exec(club)?.[0] ?? '');
  const writtenAt = timeWritten([...lines, page.title], page.notes);
  const madeOn = writtenAt?.slice(0, 10);
  const daysLater = date && madeOn ? differenceInCalendarDays(madeOn, date) : null;
  const yearSlipped = daysLater !== null && Math.abs(Math.abs(daysLater) - 365) < 14;
  const says = (words: RegExp): boolean => [...lines, page.title].some(line => words.test(line));
  return {
    name: tidyName(parts.filter(part => !isField(part)).join(' - '), number),
    date,
    dateIfSlipped: yearSlipped
      ? format(addYears(parseISO(date!), Math.sign(daysLater)), 'yyyy-MM-dd')
      : undefined,
    club: licenceHolder(page) ?? (club.replace(DATE, '').trim() || null),
    live: says(IN_PROGRESS),
    saysFinal: says(/^final\b.* results|^official results/i),
    ofOneHeat: says(/active heat(?! \(all\))/i),
    writtenAt,
    warnings: yearSlipped
      ? [
          `The title's date is ${date}, but the page was made on ${madeOn}. The year is mended if a date in the file's name agrees; otherwise set the date (--date).`,
        ]
      : [],
  };
}

function isField(part: string): boolean {
  return !part || /^#\d+$|^invalid date/i.test(part) || DATE_FIELD.test(part);
}

function findLines(lines: string[]): { eventLine: string; clubLine?: string } | null {
  const report = lines.findLastIndex(line => REPORT.test(line));
  const usable = (line = ''): string => (FURNITURE.test(line) || REPORT.test(line) ? '' : line);
  const isEventLine = (line: string): boolean => SEPARATOR.test(line);
  if (report < 0) {
    const eventLine = lines.map(usable).findLast(isEventLine);
    return eventLine ? { eventLine } : null;
  }
  const above = usable(lines[report - 1]);
  const reportLine = lines[report] as string;
  const rest = IN_PROGRESS.test(reportLine) ? '' : usable(reportLine.replace(REPORT, ''));
  const eventLine = [rest, usable(lines[report + 1])].find(isEventLine);
  if (eventLine) return { eventLine, clubLine: above };
  return above ? { eventLine: above } : null;
}

/** Month first, as AXWare prints it, unless only day first makes a date or fits the weekday. */
function readDate(text: string): string | null {
  const [, weekday, digits] = DATE_FIELD.exec(text) ?? [];
  if (!digits) return null;
  const year = /\d{4}/.test(digits) ? 'yyyy' : 'yy';
  const dates = (/^\d{4}/.test(digits) ? ['yyyy-MM-dd'] : [`M-d-${year}`, `d-M-${year}`])
    .map(pattern => parse(digits.replace(/[/.]/g, '-'), pattern, new Date(2030, 0)))
    .filter(date => isValid(date) && date.getFullYear() > 1970);
  const onWeekday = (date: Date): boolean =>
    format(date, 'EEE').toLowerCase() === weekday?.toLowerCase();
  const date = dates.find(onWeekday) ?? dates[0];
  return date ? format(date, 'yyyy-MM-dd') : null;
}

/** The name is often the timing file's: `event-12-governors-cup` is "Event 12 Governors Cup". */
function tidyName(printed: string, number: string | undefined): string | null {
  let name = printed.replace(new RegExp(DATE, 'g'), '').replace(/_/g, ' ');
  if (!name.trim().includes(' ')) name = name.replace(/-/g, ' ');
  if (name === name.toLowerCase()) {
    name = name.replace(/(?<=^|[ \d-])[a-z](?=[a-z]{2})/g, letter => letter.toUpperCase());
  }
  name = name
    .replace(/(?<=\d)-?(?=(?!st|nd|rd|th)[a-z]{3})|(?<=event)(?=[\d#])/gi, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ -]+|[ -]+$/g, '');
  if (/\p{L}/u.test(name)) return name;
  return number ? `Event ${number.slice(1)}` : name || null;
}

/** Preferred to the title's club, which is often blank or spelled anew each season. */
function licenceHolder({ notes }: Pick<Page, 'notes'>): string | null {
  const holders = notes.map(note => /licensed to:(.*)/i.exec(note)?.[1]?.trim());
  return holders.find(Boolean) ?? null;
}

/** From a live page's "Generated" stamp, or the comment that other pages carry. */
function timeWritten(lines: string[], notes: string[]): string | undefined {
  const [, day = '', clock = ''] = lines.map(line => GENERATED.exec(line)).find(Boolean) ?? [];
  const date = readDate(day);
  if (date) return stampOf(date, clock);
  const created = notes.map(note => /^date created: \w+ (.+)/i.exec(note)?.[1]).find(Boolean);
  const made = parse(created?.replace(/\s+/g, ' ') ?? '', 'MMM d HH:mm:ss yyyy', new Date(0));
  return isValid(made) ? format(made, "yyyy-MM-dd'T'HH:mm:ss") : undefined;
}
