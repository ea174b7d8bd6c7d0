import type { ResultStatus } from '@autocross/rules/event';
import type { Run, RunStatus } from '@autocross/rules/run';
import { parseTime } from '@autocross/rules/time';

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

const RUN = /^([\d:.,]*) ?[+(]? ?([a-z][a-z -]*)?\+?(\d{1,3})?(?: ?cones?)?\)?$/i;

/** `64.123`, `64.123(1)`, `64.123+1`, `64.123 DNF`, `RERUN 1` or `DNS`. Null from anything else. */
export function parseRun(text: string, course: number): Run | null {
  const [, time = '', word = '', cones = '0'] = (text.length < 40 && RUN.exec(text.trim())) || [];
  const rawMs = parseTime(time);
  const status = word ? runStatusOf(word.trim()) : 'timed';
  if (status === null || (rawMs === null && (time !== '' || status === 'timed'))) return null;
  return { course, rawMs, cones: Number(cones), status };
}
