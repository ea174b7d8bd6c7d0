import { CONE_MS, isTimed } from '@autocross/rules/run';
import type { ParsedEntry } from '../../../sport/parsed-event';
import { printable, quoted } from '../../../sport/printable';
import type { Interview } from '../../../sport/question';
import { conesIncluded, totalsAddCones, totalsGiven } from '../run-scoring';
import { cellAt, type Columns } from './columns';
import type { Layout } from './layouts';
import type { Listing } from './listings';

const BRACKETED = /\d ?[([]\+?[1-9]\d?s?[)\]]/;
/** Fewer runs with cones say nothing of how the sheet writes them. */
const ENOUGH_RUNS = 3;
/** In standard deviations. */
const BEYOND_CHANCE = 2.5;

/** `52.1+2` may be cones or seconds, and `52.1 (1)` mostly has its cone in the time, but not always. */
export function settleConeNotation(
  tables: readonly { layout: Layout; columns: Columns }[],
  listings: readonly Listing[],
  interview: Interview,
): void {
  const cells = tables.flatMap(({ layout, columns }) =>
    layout.lines.flatMap(({ row }) => columns.runs.map(({ time }) => cellAt(row, time))),
  );
  const samples = cells.filter(text => BRACKETED.test(text)).slice(0, 5);
  const entries = listings.map(({ entry }) => entry);
  const hasColumns = tables.some(({ columns }) => columns.runs.some(run => run.penalties.length));
  const headerKey = tables[0]!.layout.key;
  if (!hasColumns && areSeconds(entries, headerKey, interview)) {
    for (const entry of entries) entry.runs = asSeconds(entry).runs;
  }
  const added = totalsAddCones(entries);
  const slowness = slownessOfConedRuns(entries);
  // A best time that adds no cones either has them in it already, or ignores them.
  const mayIgnoreCones = added === false && slowness < -BEYOND_CHANCE / 2;
  const isUnshown = added === null && (samples.length > 0 || slowness > BEYOND_CHANCE);
  if (!mayIgnoreCones && !isUnshown) return;
  const answer = interview.ask({
    id: 'cones-in-brackets',
    code: 'cones-in-brackets',
    message: `Does a ${samples[0] ? `time such as ${quoted(samples[0])}` : "run's time"} already include its cones?`,
    samples: samples.map(text => printable(text, 40)),
    choices: [
      { answer: 'included', label: 'Yes, the time includes them' },
      { answer: 'added', label: 'No, add two seconds for each' },
    ],
    guess: mayIgnoreCones ? 'added' : 'included',
    headerKey,
  });
  if (answer === 'included')
    for (const entry of entries) entry.runs = entry.runs.map(conesIncluded);
  else if (mayIgnoreCones)
    for (const entry of entries) if (entry.runs.some(isTimed)) entry.timeMs = null;
}

const asSeconds = (entry: ParsedEntry): ParsedEntry => ({
  ...entry,
  runs: entry.runs.map(run => ({ ...run, cones: run.cones / 2 })),
});

/** Seconds for cones are always even. The totals settle it where they can. */
function areSeconds(entries: ParsedEntry[], headerKey: string, interview: Interview): boolean {
  const counts = entries.flatMap(({ runs }) => runs.flatMap(({ cones }) => cones || []));
  if (counts.length === 0 || counts.some(count => count % 2)) return false;
  const lead = totalsGiven(entries.map(asSeconds)) - totalsGiven(entries);
  if (lead !== 0 || counts.length < ENOUGH_RUNS) return lead > 0;
  const answer = interview.ask({
    id: 'even-penalties',
    code: 'even-penalties',
    message: `All ${counts.length} penalties are even. Is +2 two seconds, or two cones?`,
    choices: [
      { answer: 'seconds', label: 'Two seconds, for one cone' },
      { answer: 'cones', label: 'Two cones' },
    ],
    guess: 'seconds',
    headerKey,
  });
  return answer !== 'cones';
}

/**
 * A cone does not slow a car, so runs that are two seconds off for each probably include them.
 * This is how far past half of the runs with cones are that slow, in standard deviations.
 */
function slownessOfConedRuns(entries: readonly ParsedEntry[]): number {
  const losses = entries.flatMap(({ runs }) => {
    const timed = runs.filter(isTimed);
    return timed
      .filter(({ cones }) => cones > 0)
      .flatMap(run => {
        const clean = timed.filter(({ cones, course }) => cones === 0 && course === run.course);
        const middle = clean[clean.length >> 1];
        return middle ? (run.rawMs - middle.rawMs) / run.cones : [];
      });
  });
  const slower = losses.filter(ms => ms > CONE_MS / 2);
  return (2 * slower.length - losses.length) / Math.sqrt(losses.length || 1);
}
