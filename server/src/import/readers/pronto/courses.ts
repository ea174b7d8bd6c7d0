import { totalMs } from '@autocross/rules/run';
import type { ParsedRun } from '../../../sport/parsed-event';
import { factorOf, LOWEST_FACTOR } from '../factor';
import type { Standing } from './standings';

/** The course that a row of runs is of. */
type Split = (row: number, standing: Standing) => number;

const ONE_COURSE: Split = () => 1;
const AS_LABELLED: Split = (row, { runRows }) =>
  runRows.slice(0, row + 1).findLast(({ course }) => course)?.course ?? 1;
const ROW_EACH: Split = row => row + 1;
const HALVES: Split = (row, { runRows }) => (row < runRows.length / 2 ? 1 : 2);
const FIRST_DAY_ROWS = [1, 2, 3, 4, 5, 6];
const TWO_DAYS = [
  HALVES,
  ...FIRST_DAY_ROWS.map(
    (rows): Split =>
      row =>
        row < rows ? 1 : 2,
  ),
];
/** The ways that a class may be laid out. The first wins where the totals do not tell them apart. */
const LAYOUTS = [[AS_LABELLED], [ONE_COURSE], TWO_DAYS, [ROW_EACH]];

/**
 * A further row of runs may be more of the same day, or the next day, and the page seldom says.
 * The totals do. A driver with a re-run can need a row more than the rest of the class.
 */
export function runsByCourse(standings: Standing[]): ParsedRun[][] {
  const classSupport = (splits: Split[]): number =>
    standings.reduce(
      (sum, standing) => sum + Math.max(...splits.map(split => supportOf(split, standing))),
      0,
    );
  const layout = firstBest(LAYOUTS, classSupport);
  const usual = firstBest(layout, split => classSupport([split]));
  return standings.map(standing =>
    runsUnder(
      firstBest([usual, ...layout], split => supportOf(split, standing)),
      standing,
    ),
  );
}

function firstBest<T>(choices: T[], support: (choice: T) => number): T {
  const supports = choices.map(support);
  return choices[supports.indexOf(Math.max(...supports))]!;
}

const SUPPORT = { exact: 3, indexed: 2, couldBeIndexed: 1, none: 0 };

function supportOf(split: Split, standing: Standing): number {
  const [timeMs, printedMs] = [totalMs(runsUnder(split, standing)), standing.total.totalMs];
  if (timeMs === null || printedMs === null) return SUPPORT.none;
  if (timeMs === printedMs) return SUPPORT.exact;
  if (printedMs > timeMs || printedMs < timeMs * LOWEST_FACTOR) return SUPPORT.none;
  return factorOf(timeMs, printedMs, 2) === null ? SUPPORT.couldBeIndexed : SUPPORT.indexed;
}

function runsUnder(split: Split, standing: Standing): ParsedRun[] {
  return standing.runRows.flatMap(({ runs }, row) => {
    const course = split(row, standing);
    return runs.map(run => ({ ...run, course }));
  });
}
