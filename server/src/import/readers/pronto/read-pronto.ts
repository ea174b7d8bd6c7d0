import { isCountedClass, plainClassCode } from '../../../sport/class-codes';
import { LIMITS, refuseOver } from '../../../sport/limits';
import type { ParsedClass, ParsedEvent } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { settleGroups } from '../indexed-groups';
import { levelNamedIn } from '../named-level';
import { byColumn, type Page } from '../page';
import { printedStatus } from '../printed-status';
import { UNSAID_ENTRY, UNSAID_EVENT } from '../unsaid';
import { stampOf, usDatesIn } from '../us-dates';
import { runsByCourse } from './courses';
import { readStandings, type Standing } from './standings';

const HEADING = /^class standings for (.+?)(?: \[(\d+) cars?\])?(?: \((\d.*)\))?$/i;
const RANKING = /^(pax|raw) index\b/i;
const MAKER = /pronto ?timing/i;
const BANNER = /^\*|official|^final results/i;

export function isProntoPage({ title, rows }: Page): boolean {
  const lines = rows.map(({ cells }) => cells[0]?.text ?? '');
  const byPronto = [title, ...lines].some(line => MAKER.test(line));
  return lines.some(line =>
    byPronto ? HEADING.test(line) || RANKING.test(line) : HEADING.exec(line)?.[2],
  );
}

/** Reads the page that Pronto writes for each class. An event is all of its pages. */
export function readProntoPage(page: Page): ParsedEvent {
  const rows = page.rows.map(row => byColumn(row).map(cell => cell?.text ?? ''));
  const lines = rows.map(([first = '']) => first);
  const starts = lines.flatMap((line, at) => (HEADING.test(line) ? at : []));
  if (starts.length === 0) throw rankingRefusal(lines);
  refuseOver(LIMITS.classes, starts.length, 'classes');

  const struck = new Set(
    page
      .$('s, strike, del')
      .toArray()
      .map(tag => page.$(tag).text().trim()),
  );
  const classes = starts.map((start, at) =>
    classOf(lines[start]!, readStandings(rows.slice(start + 1, starts[at + 1]), struck)),
  );
  const title = lines.slice(0, starts[0]).filter(line => line && !MAKER.test(line));
  const { name, date, endDate } = eventIn(title.filter(line => !BANNER.test(line)));
  const saysFinal =
    title.some(line => /\b(official|final) results/i.test(line)) &&
    !title.some(line => /unofficial/i.test(line));

  // The page gives the time alone. Of two days, only a second course shows which this is.
  const onLastDay = classes.some(({ entries }) =>
    entries.some(({ runs }) => runs.some(run => run.course > 1)),
  );
  const day = endDate ? onLastDay && endDate : date;
  return {
    ...UNSAID_EVENT,
    format: 'Pronto',
    name,
    date,
    endDate,
    level: levelNamedIn(name ?? ''),
    status: saysFinal ? 'final' : 'live',
    saysFinal,
    writtenAt: day ? stampOf(day, HEADING.exec(lines[starts[0]!]!)?.[3] ?? '') : undefined,
    partial: true,
    classes,
    warnings: [],
  };
}

function rankingRefusal(lines: string[]): FileRefusal {
  const what = lines.some(line => /^pax index/i.test(line)) ? 'PAX' : 'raw time';
  return new FileRefusal(
    `This page is Pronto's ${what} ranking, not results by class. Import the folder of its ` +
      '"Class standings" pages instead, one for each class.',
  );
}

/** The name stands above the date, and a club's own site may put other lines above both. */
function eventIn(lines: string[]): Pick<ParsedEvent, 'name' | 'date' | 'endDate'> {
  const dated = lines.findLastIndex(line => usDatesIn(line).length > 0);
  const [date = null, last = null] = usDatesIn(lines[dated] ?? '');
  const name = (dated > 0 ? lines[dated - 1] : lines.length > 1 ? lines.at(-2) : lines[0]) ?? null;
  return { name, date, endDate: date && last && last > date ? last : null };
}

function classOf(heading: string, standings: Standing[]): ParsedClass {
  const [, printed = '', cars] = HEADING.exec(heading) ?? [];
  const code = plainClassCode(printed);
  if (standings.length < Number(cars)) {
    throw new FileRefusal(
      `Class ${code} should have ${cars} cars, and the page shows ${standings.length}. Save it again.`,
    );
  }
  const hasTotals = standings.some(({ total }) => total.totalMs !== null);
  const runs = runsByCourse(standings);
  const entries = standings.map(({ details, total, position, trophy }, at) => {
    const status = printedStatus(total, runs[at]!, hasTotals);
    // Pronto numbers every row, and marks trophies, before anybody has a total.
    const placed = status === 'finished';
    return {
      ...UNSAID_ENTRY,
      ...details,
      carClass: details.carClass === code ? null : details.carClass,
      position: placed ? position : null,
      trophy: hasTotals ? placed && trophy : null,
      status,
      timeMs: total.totalMs,
      runs: runs[at]!,
    };
  });
  const indexed = entries.some(({ carClass }) => carClass !== null);
  const parsed = { code, name: null, counted: isCountedClass(code, null), indexed, entries };
  settleGroups([parsed]);
  parsed.indexed &&= entries.every(({ timeMs }) => timeMs === null);
  return parsed;
}
