import type { ResultStatus } from '@autocross/rules/event';
import { CONE_MS, type Run, type RunStatus } from '@autocross/rules/run';
import { parseTime } from '@autocross/rules/time';
import type { ParsedRun } from '../../sport/parsed-event';

const STATUS_WORDS: readonly (readonly [RegExp, RunStatus])[] = [
  // RL is a red light at a ProSolo start.
  [/^(dnf|off( ?course)?|oc|rl)$/i, 'dnf'],
  [/^(re-?run|rrn?|run)$/i, 'rerun'],
  [/^(dns|no ?time|nt)$/i, 'dns'],
  [/^(dsq|dq|disqualified)$/i, 'dsq'],
];

/** What a word such as DNF or RERUN says of a run. */
export function runStatusOf(word: string): RunStatus | null {
  return STATUS_WORDS.find(([pattern]) => pattern.test(word))?.[1] ?? null;
}

/** What a word in place of a total says. "No Time" leaves it to the runs, where there are any. */
export function resultStatusOf(word: string, runs: readonly Run[]): ResultStatus | null {
  const status = runStatusOf(word);
  if (status === null || status === 'dsq' || /^dn[fs]$/i.test(word)) return status as ResultStatus;
  return runs.length > 0 && runs.every(run => run.status === 'dns') ? 'dns' : 'dnf';
}

const LONGEST_CELL = 50;
const BLANK = /^([-–—.+ ]*|#?n\/?a|null|none|nan)$/i;
/** Timing software prints these where there is no time. */
const PLACEHOLDER = /^(0+([.,]0*)?|9{3,}([.,](9+|0+))?)$/;
const TIME_AND_MARKS = /^(\d[\d:]*(?:[.,]\d*)?)?(?: ?s(?:ec)?\b)?(.*)$/is;
const CONES = /^(\d{1,3})(?:[.,]0+)?(?: ?(?:c|cones?))?(?:\/(\d+))?$/i;
const SECONDS = /^(\d?[02468]) ?s(?:ec)?$/i;
const CLEAN = /^(ok|clean)$/i;
const SECOND_TIME = /^\d[\d:]+[.,]\d{2,3}$/;

/** Whether a cell holds nothing, or only a mark for nothing. */
export function isBlank(text: string): boolean {
  return BLANK.test(text);
}

/**
 * A run from `64.123`, `64.123(1)`, `64.123+1`, `64.123 DNF`, `RERUN 1`, `DNS` or `64.123+0/1`,
 * which missed a gate. `penalties` are the cells that a table keeps apart from the time. Null
 * where no run was made. Text that means nothing here is kept as `oddMark`, for the checks.
 */
export function readRun(text: string, course: number, ...penalties: string[]): ParsedRun | null {
  const cell = timeFirst(text);
  const [, time = '', rest = ''] = TIME_AND_MARKS.exec(cell) ?? [];
  const hasTime = time !== '' && !PLACEHOLDER.test(time);
  const run: ParsedRun = {
    course,
    rawMs: hasTime ? parseTime(time) : null,
    cones: 0,
    status: 'timed',
  };
  // A slip inside the time itself, as in 5O.123, leaves no time to trust.
  if (
    hasTime &&
    (run.rawMs === null || (/^[^\s+(]*[.,:]\d|^[a-z]+\d+$/i.test(rest) && !/\.\d{3}$/.test(time)))
  ) {
    return { ...run, rawMs: null, oddMark: cell };
  }

  for (const mark of [rest, ...penalties].flatMap(marksIn)) {
    const apartMs = SECOND_TIME.test(mark) && run.rawMs ? parseTime(mark)! - run.rawMs : 0;
    // `50.1+1=52.1` and `52.1 (50.1)` give the time both with its cones and without.
    if (apartMs && apartMs % CONE_MS === 0) {
      run.rawMs! += Math.min(apartMs, 0);
      run.cones = Math.abs(apartMs) / CONE_MS;
      continue;
    }
    const [, seconds] = SECONDS.exec(mark) ?? [];
    const [, cones, gates] = CONES.exec(seconds ? `${(+seconds * 1000) / CONE_MS}` : mark) ?? [];
    const status = Number(gates) > 0 ? 'dnf' : runStatusOf(mark);
    if (status) run.status = status;
    if (cones) run.cones = Math.max(run.cones, Number(cones));
    else if (!status && !CLEAN.test(mark)) run.oddMark ??= mark;
  }
  return run.rawMs !== null || run.status !== 'timed' || run.oddMark ? run : null;
}

/** A spreadsheet writes 1:02.345 as 0:01:02.345, and some programs put the best run in [ ]. */
function timeFirst(text: string): string {
  return text
    .slice(0, LONGEST_CELL)
    .replace(/[⁰¹²³⁴-⁹]+/, '+$&')
    .normalize('NFKC')
    .trim()
    .replace(/^\[(\d+[.,:].*)\]$/, '$1')
    .replace(/^\((\d+[.,:].*)\)$/, '$1+brackets')
    .replace(/^(\*+|dnf|off) ?(\d+[.,:].*)/i, '$2+$1')
    .replace(/^0?0:(?=\d\d:)/, '');
}

function marksIn(text: string): string[] {
  if (isBlank(text)) return [];
  return text
    .slice(0, LONGEST_CELL)
    .split(/[+()[\];=]|(?<!\*)(?=\*)|(?<=[a-z]{2}) ?(?=\d+$)|(?<=\d) (?=[a-z]{2})(?!cone)/i)
    .map(mark => mark.trim())
    .filter(Boolean);
}

export interface TotalCell {
  totalMs: number | null;
  /** Where the cell holds the indexed total as well as the raw one. */
  paxMs: number | null;
  /** The word that stands in place of a time. */
  mark: RunStatus | null;
}

/** `50.188`, `dns`, or a total with its PAX time or its gap in the same cell. */
export function readTotalCell(text: string): TotalCell {
  const cell = text.slice(0, LONGEST_CELL).trim();
  const words = runStatusOf(cell) ? [cell] : cell.split(/[\s/()]+/);
  const mark = words.map(runStatusOf).find(Boolean) ?? null;
  const [first = null, second = 0] = words
    .filter(word => !mark && (words.length === 1 || /[.,]/.test(word)) && !PLACEHOLDER.test(word))
    .flatMap(word => parseTime(word) ?? []);
  const [lower, higher] = [Math.min(first ?? 0, second), Math.max(first ?? 0, second)];
  // A second number far from the first is the gap to the driver ahead.
  if (lower < higher && lower > higher * 0.7) return { totalMs: higher, paxMs: lower, mark };
  return { totalMs: first, paxMs: null, mark };
}
