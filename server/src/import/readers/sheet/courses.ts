import { isTimed } from '@autocross/rules/run';
import { median } from '../../../sport/median';
import type { ParsedEntry } from '../../../sport/parsed-event';
import type { Interview } from '../../../sport/question';
import { runLabelOf } from '../labels';
import { oneCourse } from '../run-scoring';
import { readRun } from '../run-text';
import type { Row } from '../table/table';
import { cellAt, type Columns } from './columns';
import type { Layout } from './layouts';
import { COURSE_TIME } from './roles';

// With no totals to check it by, a sheet may not say that its runs are of two courses.

/** Drivers get a little quicker from run to run. A change beyond these may be another course. */
const USUAL_STEP = { least: 0.94, most: 1.03 };
/** A first run is often far the slowest, and a last may be wet. */
const OUTER_STEP = { least: 0.85, most: 1.15 };
const LEAST_DRIVERS = 3;
/** A session or a heat may be only a round of runs. */
const COURSE = /^(day|course|side|[dc]\d)/;

/** Gives the later runs to a second course, where the labels or the times suggest one. */
export function suspectSecondCourse(layout: Layout, columns: Columns, title?: Row): void {
  const { runs, fields } = columns;
  const hasTotals = (fields.total ?? fields.time ?? fields.paxTime) !== undefined;
  if (hasTotals || runs.some(({ course }) => course > 1)) return;
  const { labels } = layout;
  const stem = (at: number): string =>
    runLabelOf(labels[at]!) ? '' : labels[at]!.replace(/\d+(st|nd|rd|th)?/g, '');
  const byLabel = runs.findIndex(({ time }, at) => {
    const before = runs[at - 1]?.time;
    if (before === undefined || at < 2 || at > runs.length - 2) return false;
    const isTitled =
      [runs[0]!.time, time].every(column => column > 1 && title?.cells[column]) &&
      title!.cells.filter(Boolean).length <= 3;
    const followsBest = labels.slice(before + 1, time).some(label => COURSE_TIME.test(label));
    return isTitled || followsBest || stem(time) !== stem(before);
  });
  const start = byLabel < 0 ? startByTimes(layout, columns) : byLabel;
  if (start > 0) for (const run of runs.slice(start)) run.course = 2;
}

function startByTimes({ lines }: Layout, { runs }: Columns): number {
  const times = lines.map(({ row }) =>
    runs
      .map(({ time }) => readRun(cellAt(row, time), 1))
      .map(run => (run && isTimed(run) ? run.rawMs : NaN)),
  );
  const leaps = runs.map((_, at) => {
    const steps = times.flatMap(line => line[at]! / line[at - 1]! || []);
    const { least, most } = at < 2 || at > runs.length - 2 ? OUTER_STEP : USUAL_STEP;
    const step = steps.length < LEAST_DRIVERS ? 1 : median(steps);
    return Math.max(least - step, step - most, 0);
  });
  return leaps.indexOf(Math.max(...leaps));
}

/** Asks whether courses are added, unless a label names them or a total will show it. */
export function settleCourses(
  tables: readonly { layout: Layout; columns: Columns }[],
  entries: readonly ParsedEntry[],
  interview: Interview,
): void {
  const areNamed = tables.some(({ layout: { labels }, columns: { fields, runs } }) => {
    const own = runs
      .map(({ time }) => labels[time] ?? '')
      .filter(label => runLabelOf(label)?.number);
    const isRepeated = new Set(own).size < own.length;
    const named = [fields.session, ...runs.map(({ time }) => time)].map(
      at => labels[at ?? -1] ?? '',
    );
    return isRepeated || fields.runTriples !== undefined || named.some(label => COURSE.test(label));
  });
  const second = entries.filter(({ runs }) => runs.some(({ course }) => course > 1));
  if (areNamed || second.length === 0 || entries.some(({ timeMs, paxMs }) => timeMs ?? paxMs))
    return;
  const later = second[0]!.runs.findIndex(({ course }) => course > 1) + 1;
  const isUsual = second.length > entries.length / 2;
  const answer = isUsual
    ? interview.ask({
        id: 'courses',
        code: 'courses',
        message: `From run ${later} on, the times seem to be of another course or day, and there is no total to show it. How is the event scored?`,
        choices: [
          { answer: 'added', label: 'The best run of each course, added' },
          { answer: 'one', label: 'The best run of all' },
        ],
        guess: 'added',
      })
    : 'one';
  if (answer === 'one') for (const entry of entries) entry.runs = entry.runs.map(oneCourse);
}
