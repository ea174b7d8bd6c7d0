import { groupBy } from '@autocross/rules/collections';
import { countingRuns } from '@autocross/rules/counting-runs';
import { bestRuns, CONE_MS, type TimedRun, totalMs } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry, ParsedRun } from '../../sport/parsed-event';
import { printable, quoted } from '../../sport/printable';
import type { Interview, Question } from '../../sport/question';

/** A mark seen more often is the club's own word for something, and no slip of the finger. */
const MOST_SLIPS = 4;
const REPEATED = /^(\D)\1+$/;
/** Nobody types these by accident, however few there are. */
const LIKE_CONE = /^[*+cx/-]n?$/;
const LIKE_BEST = /^(\*|brackets)$/;
const CONE_CHOICES = [
  { answer: 'cone', label: 'A cone for each, to add to the time' },
  { answer: 'cone-included', label: 'A cone for each, which the time already includes' },
];

interface Marked {
  who: string;
  entry: ParsedEntry;
  /** Null where the mark stands in place of the total. */
  run: ParsedRun | null;
  mark: string;
}

/**
 * Gives a meaning to each cell that no reader knew. The times may prove one, and a slip beside a
 * printed total is settled by that total, with a warning. Any other is one question, however often it is printed.
 */
export function settleOddMarks(classes: readonly ParsedClass[], interview: Interview): string[] {
  const byMark = groupBy(classes.flatMap(takeMarks), ({ mark }) => kindOf(mark));
  return [...byMark].flatMap(([key, all]) => {
    const proven = provenMeaning(all, classes);
    const areSlips = all.length <= MOST_SLIPS && !LIKE_CONE.test(key);
    if (!proven && areSlips && all.every(isSettledByTotal)) return all.map(settleByTotal);
    const answer = proven ?? interview.ask(questionOf(key, all));
    for (const marked of all) settleByAnswer(marked, answer);
    return [];
  });
}

/** `*` and `**` are one kind of mark, and so are `x1` and `x2`. */
function kindOf(mark: string): string {
  return mark
    .toLowerCase()
    .replace(REPEATED, '$1')
    .replace(/\d[\d:.,]*/g, 'n');
}

function takeMarks({ code, entries }: ParsedClass): Marked[] {
  const taken: Marked[] = [];
  for (const entry of entries) {
    for (const run of [null, ...entry.runs]) {
      const cell = run ?? entry;
      if (cell.oddMark === undefined) continue;
      const mark = printable(cell.oddMark, 40) || '?';
      taken.push({ who: `Class ${code}, ${entry.name}`, entry, run, mark });
      delete cell.oddMark;
    }
  }
  return taken;
}

const without = (run: ParsedRun, { runs }: ParsedEntry): ParsedRun[] =>
  runs.map(other => (other === run ? { ...run, status: 'dnf' } : other));

function isSettledByTotal({ entry, run }: Marked): boolean {
  if (!run) return false;
  if (run.status !== 'timed' || entry.timeMs !== null || entry.status !== null) return true;
  return entry.paxMs !== null && totalMs(entry.runs) === totalMs(without(run, entry));
}

function settleByTotal({ who, entry, run, mark }: Marked): string {
  const counts =
    !countingRuns(without(run!, entry), entry.timeMs) && countingRuns(entry.runs, entry.timeMs);
  if (!counts && run!.status === 'timed') run!.status = 'dnf';
  const outcome = counts ? 'counts, as the total shows' : 'does not count';
  return `${who}: the mark ${quoted(mark)} is not known. Its run ${outcome}.`;
}

/** What the times show a mark to mean, if they leave no doubt. */
function provenMeaning(all: readonly Marked[], classes: readonly ParsedClass[]): string | null {
  const marked = new Map(all.map(({ run, mark }) => [run, conesIn(mark)]));
  if (marked.has(null)) return null;
  const entries = [...new Set(all.map(({ entry }) => entry))];
  const finishers = classes.flatMap(parsed => parsed.entries.filter(({ runs }) => totalMs(runs)));
  const marksBest = ({ runs }: ParsedEntry): boolean =>
    runs.every(run => !marked.has(run) || bestRuns(runs).includes(run as TimedRun));
  const isOnMost = entries.length > Math.max(MOST_SLIPS, finishers.length * 0.8);
  if (isOnMost && all.every(({ mark }) => LIKE_BEST.test(mark)) && entries.every(marksBest))
    return 'nothing';

  const totalled = entries.filter(({ timeMs }) => timeMs !== null);
  const withCones = (runs: ParsedRun[]): ParsedRun[] =>
    runs.map(run => ({ ...run, cones: run.cones + (marked.get(run) ?? 0) }));
  const needsCones = ({ runs, timeMs }: ParsedEntry): boolean =>
    totalMs(runs) !== timeMs && totalMs(runs.filter(run => !marked.has(run))) !== timeMs;
  const conesFit = totalled.every(({ runs, timeMs }) => totalMs(withCones(runs)) === timeMs);
  return conesFit && totalled.some(needsCones) ? 'cone' : null;
}

/** `**`, `x2` and `C2` would each be two. */
function conesIn(mark: string): number {
  return Number(/^\D*([1-9])\D*$/.exec(mark)?.[1] ?? (REPEATED.test(mark) ? mark.length : 1));
}

function questionOf(key: string, all: readonly Marked[]): Question {
  const [{ who, mark, run }] = all as [Marked];
  const others = all.length > 1 ? `, and ${all.length - 1} more` : '';
  const isBesideTime = run !== null && run.rawMs !== null;
  return {
    id: `mark-${key}`,
    code: 'unknown-mark',
    message: `${quoted(mark)} is not a time or a known penalty (${who}${others}). Say what it means, or correct the file.`,
    samples: all.slice(0, 5).map(marked => marked.who),
    choices: [
      { answer: 'dnf', label: 'Did not finish: the run does not count' },
      { answer: 'dns', label: 'No run was made' },
      { answer: 'dsq', label: 'Disqualified' },
      ...(isBesideTime ? CONE_CHOICES : []),
      { answer: 'nothing', label: 'Nothing: the times stand' },
    ],
    guess: isBesideTime ? (LIKE_CONE.test(key) ? 'cone' : 'dnf') : 'dns',
  };
}

function settleByAnswer({ entry, run, mark }: Marked, answer: string | null): void {
  if (answer === 'dnf' || answer === 'dns' || answer === 'dsq') (run ?? entry).status = answer;
  else if (run?.rawMs === null) entry.runs = entry.runs.filter(other => other !== run);
  else if (run && answer?.startsWith('cone')) {
    run.cones += conesIn(mark);
    if (answer === 'cone-included') run.rawMs -= conesIn(mark) * CONE_MS;
  }
}
