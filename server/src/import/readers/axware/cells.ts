import type { Run, RunStatus } from '@autocross/rules/run';
import { parseTime } from '@autocross/rules/time';
import { runStatusOf } from '../run-text';

export interface RunCell {
  /** Null where the cell is blank or holds no run. */
  run: Omit<Run, 'course'> | null;
  /** What the operator should know about how the cell was read. */
  doubt?: string;
}

const LONGEST_CELL = 50;
const PLACEHOLDER = /^(0+[.,]0+|9{3,}[.,]9+)$/;
const TIME_AND_PENALTY = /^(\d[\d:]*(?:[.,]\d+)?)?[ +(]*([^)]*)\)?$/;
const CONES_AND_GATES = /^(\d*)(?:\/(\d+))?$/;

/** `50.188+1` is 50.188 with a cone still to add, `52.500+` is clean, and `+0/1` missed a gate. */
export function readRunCell(text: string): RunCell {
  if (/^[-+ ]*$/.test(text)) return { run: null };
  const [, time = '', penalty = ''] = TIME_AND_PENALTY.exec(text.slice(0, LONGEST_CELL)) ?? [];
  const isPlaceholder = PLACEHOLDER.test(time);
  const parts = penalty.split(/ ?\+ ?/);
  const [, cones, gates] = CONES_AND_GATES.exec(parts[0] ?? '') ?? [];
  const run = { rawMs: isPlaceholder ? null : parseTime(time), cones: Number(cones ?? 0) };

  const status = runStatusOf(parts.at(-1) ?? '');
  if (status) return { run: { ...run, status } };
  if (isPlaceholder) return { run: null };
  if (run.rawMs === null) return { run: null, doubt: 'is not a run, and is left out' };
  if (Number(gates) > 0) {
    return { run: { ...run, status: 'dnf' }, doubt: 'missed a gate, and does not count' };
  }
  const timed: RunCell = { run: { ...run, status: 'timed' } };
  return cones === undefined ? { ...timed, doubt: 'has stray text, and is read as clean' } : timed;
}

export interface TotalCell {
  totalMs: number | null;
  /** Where the cell holds the indexed total as well as the raw one. */
  paxMs: number | null;
  /** The word that stands in place of a time. */
  mark: RunStatus | null;
}

export function readTotalCell(text: string): TotalCell {
  const words = text.slice(0, LONGEST_CELL).split(/[\s/()]+/);
  const mark = words.map(runStatusOf).find(Boolean) ?? null;
  const [first = null, second = 0] = words
    .filter(word => !mark && /[.,]/.test(word) && !PLACEHOLDER.test(word))
    .flatMap(word => parseTime(word) ?? []);
  const [lower, higher] = [Math.min(first ?? 0, second), Math.max(first ?? 0, second)];
  // A second number far from the first is the gap to the driver ahead.
  if (lower < higher && lower > higher * 0.7) return { totalMs: higher, paxMs: lower, mark };
  return { totalMs: first, paxMs: null, mark };
}
