import { totalMs } from '@autocross/rules/run';
import {
  classCodeOf,
  isCountedClass,
  plainClassCode,
  wholeClassName,
} from '../../../sport/class-codes';
import type { ParsedClass, ParsedEntry, ParsedEvent } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import type { PdfReader } from './open-pdf';
import { type Line, wordsOf } from './lines';
import { type EntryLine, entryLineOf, entryOf, type Margins, startsEntry } from './pronto-entry';
import { readTitle } from './title';

const HEADER = /^pos\b.*\b(driver|name)\b.*\b(score|total)( time)?$/i;
const HEADING = /^(.*?) ?(?:\((\S+)\) ?)?Drivers: ?(\d+)/;
const TWO_COURSES = /\bbottom\b|\b(day|course) ?2\b/i;
const FOOTER = /pronto timing system|page \d+ of \d+|^\* ?indicates/i;
const TIME = /^\d{2,3}\.\d{2,3}(\(\d+\))?$/;

interface Listing {
  name: string;
  code: string | undefined;
  drivers: number;
  entries: EntryLine[][];
}

/** Pronto's class results for a ProSolo, a Tour or the Nationals: a line of runs for each course. */
export const prontoResults: PdfReader = {
  claims: ({ lines }) => [HEADER, HEADING].every(sign => lines.some(({ text }) => sign.test(text))),

  async read(pdf): Promise<ParsedEvent> {
    const headerAt = pdf.lines.findIndex(({ text }) => HEADER.test(text));
    const title = pdf.lines.slice(0, headerAt).map(({ text }) => text);
    const body = bodyOf(pdf.lines);
    const margins = marginsOf(pdf.lines[headerAt]!, body);
    const isStruck = await pdf.findStruck();

    const listings: Listing[] = [];
    for (const line of body) {
      const [, name = '', code, drivers] = HEADING.exec(line.text) ?? [];
      const entries = listings.at(-1)?.entries;
      const entryLine = entryLineOf(line, margins, isStruck);
      if (drivers) listings.push({ name, code, drivers: Number(drivers), entries: [] });
      else if (startsEntry(entryLine)) entries?.push([entryLine]);
      else if (!/ category$/i.test(line.text)) entries?.at(-1)?.push(entryLine);
    }
    const classes = listings.map(listing => classOf(listing, margins));
    const runs = classes.flatMap(({ entries }) => entries.flatMap(entry => entry.runs));
    const awaitsCourse =
      TWO_COURSES.test(pdf.lines[headerAt]!.text) && !runs.some(({ course }) => course > 1);
    return {
      format: 'Pronto PDF',
      ...readTitle(title),
      status: awaitsCourse ? 'live' : 'final',
      classes,
      warnings: [],
    };
  },
};

/** What each page has between its header and its footer. */
function bodyOf(lines: readonly Line[]): Line[] {
  let open = 0;
  return lines.filter(({ text, page }) => {
    if (FOOTER.test(text)) open = 0;
    const inside = page === open;
    if (HEADER.test(text)) open = page;
    return inside;
  });
}

/** The runs' label is not always over the first run, so the times show where they begin. */
function marginsOf(header: Line, body: readonly Line[]): Margins {
  const labels = header.spans.flatMap(span => wordsOf(span));
  const times = body.flatMap(({ spans }) => spans.filter(({ text }) => TIME.test(text)));
  return {
    name: labels.find(({ text }) => /\b(driver|name)\b/i.test(text))!.left,
    runs: times.reduce((least, { left }) => Math.min(least, left), Infinity),
    score: labels.findLast(({ text }) => /\b(score|total)\b/i.test(text))!.left,
  };
}

function classOf({ drivers, ...listing }: Listing, margins: Margins): ParsedClass {
  const name = wholeClassName(listing.name);
  const code = listing.code ? plainClassCode(listing.code) : classCodeOf(name);
  const entries = listing.entries.map(lines => entryOf(lines, margins));
  if (entries.length !== drivers) {
    throw new FileRefusal(
      `${name} is headed "Drivers: ${drivers}", but ${entries.length} can be read under it. ` +
        'Check that the PDF has all its pages, or import the Overall Indexed Results.',
    );
  }
  const indexed = entries.some(entry => entry.paxMs !== null || impliedIndex(entry) !== null);
  return {
    code,
    name,
    counted: isCountedClass(code, name),
    indexed,
    entries: indexed ? entries.map(withIndexedScore) : entries,
  };
}

/** The index that takes the runs to the score. Few wrong scores fit one of three decimals. */
function impliedIndex({ runs, timeMs, carClass, index }: ParsedEntry): number | null {
  const fromRuns = totalMs(runs);
  if (!fromRuns || !timeMs || !carClass) return null;
  const implied = index ?? Math.round((timeMs / fromRuns) * 1000) / 1000;
  return implied < 1 && Math.abs(fromRuns * implied - timeMs) <= 2 ? implied : null;
}

function withIndexedScore(entry: ParsedEntry): ParsedEntry {
  if (entry.paxMs !== null) return entry;
  return { ...entry, index: entry.index ?? impliedIndex(entry), paxMs: entry.timeMs, timeMs: null };
}
