import { printable, quoted } from '../../../sport/printable';
import type { Interview } from '../../../sport/question';
import { conesIncluded, totalsShowCones } from '../run-scoring';
import { cellAt, type Columns } from './columns';
import type { Layout } from './layouts';
import type { Listing } from './listings';

const BRACKETED = /\d ?\([1-9]\d?\)/;

/** Most programs print `52.1 (1)` with the cone in the time, and some without. */
export function settleBracketedCones(
  tables: readonly { layout: Layout; columns: Columns }[],
  listings: readonly Listing[],
  interview: Interview,
): void {
  const cells = tables.flatMap(({ layout, columns }) =>
    layout.lines.flatMap(({ row }) => columns.runs.map(({ time }) => cellAt(row, time))),
  );
  const samples = cells.filter(text => BRACKETED.test(text)).slice(0, 5);
  const entries = listings.map(({ entry }) => entry);
  // A sheet of runs alone is filled in from the template, whose cones are still to add.
  const hasTotals = entries.some(({ timeMs, paxMs }) => timeMs ?? paxMs);
  if (samples.length === 0 || !hasTotals || totalsShowCones(entries)) return;
  const answer = interview.ask({
    id: 'cones-in-brackets',
    code: 'cones-in-brackets',
    message: `Does a time such as ${quoted(samples[0]!)} already include its cones?`,
    samples: samples.map(text => printable(text, 40)),
    choices: [
      { answer: 'included', label: 'Yes, the time includes them' },
      { answer: 'added', label: 'No, add two seconds for each' },
    ],
    guess: 'included',
    headerKey: tables[0]!.layout.key,
  });
  if (answer === 'included')
    for (const entry of entries) entry.runs = entry.runs.map(conesIncluded);
}
