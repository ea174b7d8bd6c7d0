import { totalMs } from '@autocross/rules/run';
import { isCountedClass, plainClassCode } from '../../../sport/class-codes';
import type { ParsedClass, ParsedEntry, ParsedEvent } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { settleGroups } from '../indexed-groups';
import type { Page } from '../page';
import { printedStatus } from '../printed-status';
import { UNSAID_ENTRY, UNSAID_EVENT } from '../unsaid';
import { usDatesIn } from '../us-dates';
import { type Line, readLines, RUNS_LABEL } from './lines';
import { labelOf } from '../labels';

export function isAxtimePage({ title, rows }: Page): boolean {
  const ownLabels = /axti\.me/i.test(title) ? [RUNS_LABEL] : [RUNS_LABEL, 'diffprev'];
  return rows.some(({ cells }) => {
    const labels = cells.map(({ text }) => (/^(raw|diff)/i.test(text) ? labelOf(text) : ''));
    return ownLabels.every(label => labels.includes(label));
  });
}

/** Reads AXti.me's results page, which lists everyone by class, by raw time and by PAX time. */
export function readAxtimePage({ $, rows }: Page): ParsedEvent {
  const { byClass, overall, pax } = readLines(rows);
  if (byClass.size === 0) {
    throw new FileRefusal(
      'This AXti.me page ranks the whole field, and has no Class table. Export the results again with all three tables.',
    );
  }
  const rankings = { overall: byDriver(overall), pax: byDriver(pax) };
  const classes = [...byClass].map(([printed, lines]) => classOf(printed, lines, rankings));
  const heading = (tag: string): string | null =>
    $(tag).first().text().trim().slice(0, 300) || null;
  const [date = null, endDate = null] = usDatesIn(heading('h4') ?? '');
  return {
    ...UNSAID_EVENT,
    format: 'AXti.me',
    name: heading('h2'),
    date,
    endDate,
    region: heading('h1'),
    status: 'final',
    classes,
    warnings: [],
  };
}

type Rankings = Record<'overall' | 'pax', Map<string, Line>>;

/** One driver can enter twice with one number, so the runs are part of the key. */
function keyOf({ name, number, runs }: Line): string {
  return [name, number, ...runs.map(run => run.rawMs)].join('|');
}

function byDriver(lines: Line[]): Map<string, Line> {
  return new Map(lines.map(line => [keyOf(line), line]));
}

function classOf(printed: string, lines: Line[], rankings: Rankings): ParsedClass {
  const code = plainClassCode(printed);
  const entries = lines.map(line => entryOf(line, printed, rankings));
  const indexed = entries.some(({ carClass }) => carClass !== null);
  const parsed = { code, name: null, counted: isCountedClass(code, null), indexed, entries };
  settleGroups([parsed]);
  parsed.indexed &&= entries.every(({ timeMs }) => timeMs === null);

  entries.forEach((entry, at) => {
    if (entry.status !== 'finished') return;
    const key = keyOf(lines[at]!);
    entry.timeMs ??= rankings.overall.get(key)?.best.totalMs ?? totalMs(entry.runs);
    // A class with no index is in the PAX table on its plain time.
    const paxMs = rankings.pax.get(key)?.best.totalMs ?? null;
    entry.paxMs ??= paxMs === entry.timeMs ? null : paxMs;
  });
  return parsed;
}

function entryOf(line: Line, group: string, { overall, pax }: Rankings): ParsedEntry {
  const { name, number, car, runs, best } = line;
  // Only the rankings show the car's class, joined to its group's: P-STS.
  const joined = (overall.get(keyOf(line)) ?? pax.get(keyOf(line)))?.classCode ?? '';
  const status = printedStatus(best, runs, true);
  return {
    ...UNSAID_ENTRY,
    name,
    number,
    car,
    carClass: joined.startsWith(`${group}-`)
      ? plainClassCode(joined.slice(group.length + 1))
      : null,
    position: status === 'finished' ? line.position : null,
    status,
    timeMs: best.totalMs,
    runs,
  };
}
