import { groupBy } from '@autocross/rules/collections';
import { countingRuns } from '@autocross/rules/counting-runs';
import { CONE_MS, isTimed, totalMs } from '@autocross/rules/run';
import { isNationalClass } from '../../sport/class-codes';
import { hasTimes, type ParsedClass, type ParsedEntry } from '../../sport/parsed-event';
import { quoted } from '../../sport/printable';
import type { Interview } from '../../sport/question';
import { AS_PRINTED } from './run-check';

/** What is odd and what would settle it, or null. */
type Habit = (classes: readonly ParsedClass[], entries: readonly ParsedEntry[]) => string | null;

const HABITS: readonly (readonly [code: string, habit: Habit, standsIfPlaced?: true])[] = [
  ['cone-cost', otherConeCost],
  ['minutes-without-colon', minutesWithoutColon, true],
  ['numbered-classes', numberedClasses],
  ['not-entries', linesUnderResults],
];

const OTHER_CONE_SECONDS = [0, 1, 3, 5];
const LEAST_NUMBERED = 4;

/**
 * Asks about a way of writing that only the whole file shows, since each row reads well alone.
 * Times that the club placed its drivers on are the official ones, and get only a warning.
 */
export function askOfOddHabits(classes: readonly ParsedClass[], interview: Interview): string[] {
  const entries = classes.flatMap(parsed => parsed.entries);
  const isPlaced = entries.some(({ position }) => position !== null);
  return HABITS.flatMap(([code, habit, standsIfPlaced]) => {
    const message = habit(classes, entries);
    if (!message) return [];
    if (!(standsIfPlaced && isPlaced))
      interview.ask({ id: code, code, message, choices: [AS_PRINTED] });
    return message;
  });
}

/** Few best runs have a cone, so the totals that show its cost would pass for stray misprints. */
function otherConeCost(_: unknown, entries: readonly ParsedEntry[]): string | null {
  const coned = entries.filter(({ timeMs, runs }) => timeMs && runs.some(({ cones }) => cones));
  const counting = coned.map(({ runs, timeMs }) => countingRuns(runs, timeMs));
  const usual = counting.filter(counted => counted?.runs.some(({ cones }) => cones));
  for (const seconds of OTHER_CONE_SECONDS) {
    const moreMs = seconds * 1000 - CONE_MS;
    const fitting = coned.filter(
      ({ runs, timeMs }, at) =>
        !counting[at] &&
        timeMs ===
          totalMs(
            runs.filter(isTimed).map(run => ({ ...run, rawMs: run.rawMs + run.cones * moreMs })),
          ),
    );
    if (fitting.length > usual.length) {
      return `The total of ${quoted(fitting[0]!.name)} adds ${seconds} s for a cone, not 2 s. Write each run as its time without cones and their count, as in 50.123+1.`;
    }
  }
  return null;
}

/** Times that leap from 59 seconds to 100 have passed the minute. */
function minutesWithoutColon(_: unknown, entries: readonly ParsedEntry[]): string | null {
  const times = entries.flatMap(({ runs, timeMs }) =>
    runs.length > 0 ? runs.filter(isTimed) : { course: 0, rawMs: timeMs ?? 0 },
  );
  for (const course of groupBy(times, time => time.course).values()) {
    const within = (from: number, to: number): number[] =>
      course.map(({ rawMs }) => rawMs / 1000).filter(time => time >= from && time < to);
    const past = within(100, 110);
    if (past.length > 1 && within(57, 60).length > 0 && within(60, 100).length === 0) {
      const time = past[0]!.toFixed(3);
      return `No time is between 60 and 100 seconds. If ${time} means 1:${time.slice(1)}, write such times with the colon.`;
    }
  }
  return null;
}

/** `AS-1` and `AS-2`, with one driver each, would all be winners. */
function numberedClasses(classes: readonly ParsedClass[]): string | null {
  const lone = classes.filter(({ code, entries }) => entries.length === 1 && /\d/.test(code));
  const alike = [...groupBy(lone, ({ code }) => code.replace(/\d+/, '')).values()]
    .filter(({ length }) => length > 1)
    .flat();
  if (alike.length < LEAST_NUMBERED || alike.length * 2 <= classes.length) return null;
  return `Classes such as ${quoted(alike[0]!.code)} and ${quoted(alike[1]!.code)} have one driver each. Keep places and car numbers out of the class column.`;
}

/** "Event chair" beside a name reads as a class whose driver did not start. */
function linesUnderResults(
  classes: readonly ParsedClass[],
  entries: readonly ParsedEntry[],
): string | null {
  const last = classes.at(-1);
  const isOnlyName = (entry: ParsedEntry): boolean =>
    !(hasTimes(entry) || entry.status || entry.number || entry.car || entry.carClass);
  if (!last?.counted || isNationalClass(last.code) || !last.entries.every(isOnlyName)) return null;
  if (!last.entries[0] || !entries.some(hasTimes)) return null;
  return `The last class, ${quoted(last.name ?? last.code)}, has only names, such as ${quoted(last.entries[0].name)}. If these are workers and not drivers, remove their rows.`;
}
