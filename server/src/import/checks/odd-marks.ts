import { groupBy } from '@autocross/rules/group-by';
import { countingRuns } from '@autocross/rules/counting-runs';
import { totalMs } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry, ParsedRun } from '../../sport/parsed-event';
import { printable, quoted } from '../../sport/printable';
import type { Interview, Question } from '../../sport/question';

/** A mark seen more often is the club's own word for something, and no slip of the finger. */
const MOST_SLIPS = 4;

interface Marked {
  who: string;
  entry: ParsedEntry;
  /** Null where the mark stands in place of the total. */
  run: ParsedRun | null;
  mark: string;
}

/**
 * Gives a meaning to each cell that no reader knew. A slip beside a printed total is settled by
 * that total, with a warning. Any other mark is one question, however often it is printed.
 */
export function settleOddMarks(classes: readonly ParsedClass[], interview: Interview): string[] {
  const byMark = groupBy(classes.flatMap(takeMarks), ({ mark }) => mark.toLowerCase());
  return [...byMark].flatMap(([key, all]) => {
    if (all.length <= MOST_SLIPS && all.every(isSettledByTotal)) return all.map(settleByTotal);
    const answer = interview.ask(questionOf(key, all));
    for (const marked of all) settleByAnswer(marked, answer);
    return [];
  });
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

function questionOf(key: string, all: readonly Marked[]): Question {
  const [{ who, mark, run }] = all as [Marked];
  const others = all.length > 1 ? `, and ${all.length - 1} more` : '';
  return {
    id: `mark-${key}`,
    code: 'unknown-mark',
    message: `${quoted(mark)} is not a time or a known penalty (${who}${others}). Say what it means, or correct the file.`,
    samples: all.slice(0, 5).map(marked => marked.who),
    choices: [
      { answer: 'dnf', label: 'Did not finish: the run does not count' },
      { answer: 'dns', label: 'No run was made' },
      { answer: 'dsq', label: 'Disqualified' },
      { answer: 'nothing', label: 'Nothing: the times stand' },
    ],
    guess: run && run.rawMs !== null ? 'dnf' : 'dns',
  };
}

function settleByAnswer({ entry, run }: Marked, answer: string | null): void {
  if (answer === 'dnf' || answer === 'dns' || answer === 'dsq') (run ?? entry).status = answer;
  else if (run?.rawMs === null) entry.runs = entry.runs.filter(other => other !== run);
}
