import { groupBy } from '@autocross/rules/collections';
import { hasTimes, type ParsedRun } from '../../../sport/parsed-event';
import { labelOf } from '../labels';
import { readRun, runStatusOf } from '../run-text';
import { cellAt, type Columns } from './columns';
import type { Listing } from './listings';
import { TIME_ONLY } from './shapes';

/** Makes one entry of each driver's rows, in a sheet with a row for each run or for each day. */
export function joinRows(listings: Listing[], { fields }: Columns): Listing[] {
  const isLabelled = (fields.runNumber ?? fields.session) !== undefined;
  const keyOf = ({ heading, classText, groupText, entry }: Listing): string =>
    [
      TIME_ONLY.test(heading) || !classText ? heading : labelOf(classText),
      groupText,
      entry.number,
      labelOf(entry.name),
    ].join('\n');
  const sessionOf = ({ row }: Listing): string => cellAt(row, fields.session);
  const drivers = [...groupBy(listings, keyOf).values()];
  const outings = new Set(listings.map(listing => keyOf(listing) + sessionOf(listing))).size;
  // Where each driver has one session, it is a heat and not a course.
  const sessions = outings > drivers.length * 1.2 ? [...new Set(listings.map(sessionOf))] : [];
  const isRepeated = areRepeated(drivers);
  if (sessions.length === 0 && fields.runNumber === undefined && !isRepeated) return listings;

  const isByDay = !isLabelled && drivers.every(rows => rows.length <= 2);
  return drivers.map(rows => {
    const runs = rows.flatMap((listing, earlier) => {
      const course = isByDay ? earlier + 1 : Math.max(1, sessions.indexOf(sessionOf(listing)) + 1);
      return runsOf(listing, fields).map(run => ({ ...run, course }));
    });
    // A PAX time or a total that differs between a driver's rows is one row's, not the entry's.
    const totals = new Set(rows.flatMap(({ entry }) => entry.timeMs ?? []));
    const isOfAll = totals.size === 1 && rows.every(({ entry }) => entry.runs.length > 0);
    const [first] = rows;
    const status = rows.every(({ entry }) => entry.status) ? first.entry.status : null;
    const timeMs = isOfAll ? [...totals][0]! : null;
    return { ...first, entry: { ...first.entry, status, timeMs, paxMs: null, runs } };
  });
}

/** Most drivers have several rows, each with other times and none with a place of its own. */
function areRepeated(drivers: readonly Listing[][]): boolean {
  const repeated = drivers.filter(rows => {
    const timed = rows
      .map(({ entry }) => entry)
      .filter(entry => hasTimes(entry) && !entry.position);
    return new Set(timed.map(({ timeMs, runs }) => runs[0]?.rawMs ?? timeMs)).size > 1;
  });
  return repeated.length > Math.max(2, drivers.length / 2);
}

/** A word such as DNF on a row of one run is said of that run. */
function runsOf({ entry: { runs }, row }: Listing, fields: Columns['fields']): ParsedRun[] {
  const [status = '', total = '', time] = [fields.status, fields.total, fields.time].map(at =>
    cellAt(row, at),
  );
  const run = runs[0] ?? readRun(total || time!, 1);
  if (runs.length > 1 || !run) return runs;
  return [{ ...run, status: runStatusOf(status) ?? runStatusOf(total) ?? run.status }];
}
