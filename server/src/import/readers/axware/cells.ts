import type { ResultStatus } from '@autocross/rules/event';
import type { Run, RunStatus } from '@autocross/rules/run';
import { isConeCount, isRawTime, parseTime } from '@autocross/rules/time';

export interface RunCell {
  /** Null where the cell is blank or holds no run. */
  run: Omit<Run, 'course'> | null;
  /** What the operator should know about how the cell was read. */
  doubt?: string;
}

const MARKS: [RegExp, Exclude<RunStatus, 'timed'>][] = [
  [/^(dnf|off|oc|off ?course)$/, 'dnf'],
  [/^(rr|rrn|rl|re-?run)$/, 'rerun'],
  [/^dns$/, 'dns'],
  [/^(dsq|dq)$/, 'dsq'],
];
const PLACEHOLDER = /^(0+[.,]0+|9{3,}[.,]9+)$/;
const TIME_AND_PENALTY = /^(\d[\d:]*(?:[.,]\d+)?)?[ +(]*([^)]*)\)?$/;
const CONES_AND_GATES = /^(\d*)(?:\/(\d+))?$/;

function markOf(text: string): RunStatus | undefined {
  return MARKS.find(([spelling]) => spelling.test(text))?.[1];
}

/** `50.188+1` is 50.188 with a cone still to add, `52.500+` is clean, and `+0/1` missed a gate. */
export function readRunCell(text: string): RunCell {
  if (/^[-+ ]*$/.test(text)) return { run: null };
  const [, time = '', penalty = ''] = TIME_AND_PENALTY.exec(text.toLowerCase().slice(0, 50)) ?? [];
  const ms = parseTime(time);
  const rawMs = ms !== null && isRawTime(ms) ? ms : null;
  const parts = penalty.split(/ ?\+ ?/);
  const [, cones, gates] = CONES_AND_GATES.exec(parts[0] ?? '') ?? [];
  const run = { rawMs, cones: isConeCount(Number(cones)) ? Number(cones) : 0 };

  const mark = markOf(parts.at(-1) ?? '');
  if (mark) return { run: { ...run, status: mark } };
  if (PLACEHOLDER.test(time)) return { run: null };
  if (ms === null) return { run: null, doubt: 'is not a run, and was left out' };

  const uncounted = { ...run, status: 'dnf' as const };
  if (rawMs === null) return { run: uncounted, doubt: 'is not 10 to 600 s, and does not count' };
  if (Number(gates) > 0) return { run: uncounted, doubt: 'missed a gate, and does not count' };
  if (cones === undefined) {
    return { run: { ...run, status: 'timed' }, doubt: 'has stray text, and was read as clean' };
  }
  if (!isConeCount(Number(cones))) {
    return { run: uncounted, doubt: 'has over 50 cones, and does not count' };
  }
  return { run: { ...run, status: 'timed' } };
}

export interface TotalCell {
  /** One time, or two where the cell holds both the raw and the indexed total. */
  timesMs: number[];
  mark: Exclude<ResultStatus, 'finished'> | null;
}

export function readTotalCell(text: string): TotalCell {
  const words = text.toLowerCase().split(/[\s/()]+/);
  const mark = words.map(markOf).find(Boolean);
  if (mark === 'dnf' || mark === 'dns' || mark === 'dsq') return { timesMs: [], mark };
  const timesMs = words
    .filter(word => /[.,]/.test(word) && !PLACEHOLDER.test(word))
    .map(parseTime)
    .filter(ms => ms !== null);
  return { timesMs, mark: null };
}
