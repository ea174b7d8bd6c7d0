import { groupBy } from '@autocross/rules/collections';
import { UNCLASSED } from '../../../sport/class-codes';
import type { ParsedEvent } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { labelOf } from '../labels';
import { readRun } from '../run-text';
import { readCsv } from '../table/csv';
import type { Row } from '../table/table';
import { cellsUnder, eventOf } from './groups';

const SET_OF_RUNS = /^day\dset\druns$/;
/** What MJTiming calls the driver of a car that was timed and never registered. */
const UNREGISTERED = /^unknown d(river)?$/i;

export function isMjtimingData(text: string): boolean {
  return /\bday ?\d[ _]?set ?\d[ _]runs\b/i.test(text.slice(0, 4000));
}

const setsIn = ({ cells }: Row): number[] =>
  cells.flatMap((cell, column) => (SET_OF_RUNS.test(labelOf(cell)) ? column : []));

/** Reads MJTiming's CSV data: full names, totals, and each set's runs in a cell, but no places. */
export function readMjtimingData(text: string): ParsedEvent {
  const rows = readCsv(text, sample => sample.flatMap(setsIn).length);
  const headerAt = rows.findIndex(row => setsIn(row).length > 0);
  const header = rows[headerAt];
  const labels = header?.cells.map(labelOf) ?? [];
  if (!header || !labels.includes('rawtime')) {
    throw new FileRefusal('This MJTiming data has no header row with a RAW time column.');
  }
  const cellsOf = cellsUnder(header.cells);
  const body = rows
    .slice(headerAt + 1)
    .filter(
      ({ cells }) => cells.length > 2 && /\d/.test(cells.join()) && cells[0] !== header.cells[0],
    );
  const sets = setsIn(header).filter(column => body.some(({ cells }) => cells[column]));
  const drivers = body.map(({ cells }) => {
    const cell = cellsOf(cells);
    const group = cells[labels.indexOf('group')] || cell('classCode');
    const runs = sets.flatMap((column, at) =>
      (cells[column] ?? '').split(';').flatMap(run => readRun(run, at + 1) ?? []),
    );
    return { cell, runs, group: UNREGISTERED.test(cell('name')) ? UNCLASSED : group };
  });
  const groups = [...groupBy(drivers, ({ group }) => group)];
  const event = eventOf(groups.map(([code, inGroup]) => ({ code, name: null, drivers: inGroup })));
  for (const parsed of event.classes) parsed.counted &&= parsed.code !== UNCLASSED;
  return event;
}
