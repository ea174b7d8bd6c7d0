import { parseTime, toSeconds } from '@autocross/rules/time';
import type { Result, ResultChange } from '../../api/types';
import { time } from '../../lib/words';

type RunChange = NonNullable<ResultChange['runs']>[number];

/** A form's fields, as text. */
export type RunFields = Record<'raw' | 'cones' | 'status' | 'course', string>;
export type ResultFields = Record<
  'name' | 'classCode' | 'carClass' | 'number' | 'car' | 'status' | 'time',
  string
> & { runs: RunFields[] };

export function newRun(course = '1'): RunFields {
  return { raw: '', cones: '0', status: 'timed', course };
}

export function fieldsOf(result?: Result): ResultFields {
  return {
    name: result?.driverName ?? '',
    classCode: result?.classCode ?? '',
    carClass: !result || result.carClass === result.classCode ? '' : result.carClass,
    number: result?.number ?? '',
    car: result?.car ?? '',
    status: result?.status ?? '',
    time: time(result?.time ?? null),
    runs: (result?.runs ?? []).map(({ raw, cones, status, course }) => ({
      raw: time(raw),
      cones: String(cones),
      status,
      course: String(course),
    })),
  };
}

function seconds(text: string, what: string): number {
  const ms = parseTime(text);
  if (ms === null) throw new Error(`${what} needs a time like 45.123.`);
  return toSeconds(ms);
}

function changed<Fields extends Record<string, string>>(
  before: Fields | undefined,
  after: Fields,
): Partial<Fields> {
  const entries = Object.entries(after).filter(
    ([name, text]) => text.trim() !== (before?.[name] ?? ''),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

function runChanges(before: readonly RunFields[], after: readonly RunFields[]): RunChange[] {
  // A run that was added and left empty is no run.
  const runs = after.filter((run, at) => before[at] || run.raw.trim() || run.status !== 'timed');
  return runs.flatMap((fields, at) => {
    const { raw, cones, status, course } = changed(before[at], fields);
    const change = {
      ...(raw !== undefined && { raw: seconds(raw, `Run ${at + 1}`) }),
      ...(cones !== undefined && { cones: Number(cones) }),
      ...(course && { course: Number(course) }),
      ...(status && { status: status as RunChange['status'] }),
    };
    return Object.keys(change).length ? { run: at + 1, ...change } : [];
  });
}

/** Only what differs, so that the rest of the result goes on following its file. */
export function changeBetween(
  { runs: runsBefore, ...before }: ResultFields,
  { runs: runsAfter, ...after }: ResultFields,
): ResultChange {
  const { time: total, status, ...texts } = changed(before, after);
  const runs = runChanges(runsBefore, runsAfter);
  return {
    ...texts,
    ...(texts.carClass?.trim() === '' && { carClass: after.classCode }),
    ...(status && { status: status as ResultChange['status'] }),
    ...(total !== undefined && { time: seconds(total, 'The total') }),
    ...(runs.length > 0 && { runs }),
  };
}
