import { RESULT_STATUSES } from '@autocross/rules/event';
import type { Paces } from '../pace/paces';
import { START_RATING } from '../ratings/elo';
import { fieldOf, type Replay } from '../ratings/replay';
import type { Archive, Entry, RunTally } from './archive';
import type { ArchivedEvent, EventClass } from '../sport/event';
import type { Driver } from '../sport/driver';
import { UNKNOWN_SAVING } from '../store/line-up-results';
import type { Lineup } from '../store/lineup';
import { classMsOf, classOfRow, type LoadedEvent } from '../store/loaded-event';
import type { RowIndex } from '../store/row-index';

export interface ArchiveSource {
  revision: number;
  /** In date order. */
  events: readonly LoadedEvent[];
  driverRows: RowIndex;
  rated: Replay;
  paces: Paces;
  /** Both by ID. */
  drivers: readonly (Driver | undefined)[];
  labels: readonly string[];
}

function runTallyOf(lineup: Lineup, row: number): RunTally | null {
  if (!lineup.runs[row]) return null;
  const saving = lineup.coneFreeSavingMs[row]!;
  return {
    runs: lineup.runs[row],
    cleanRuns: lineup.cleanRuns[row]!,
    cones: lineup.cones[row]!,
    coneFreeMs: saving === UNKNOWN_SAVING ? null : lineup.timeMs[row]! - saving,
  };
}

export function assembleArchive(source: ArchiveSource): Archive {
  const { revision, events, labels, driverRows, rated } = source;
  const drivers = source.drivers.slice();
  const indexById = new Int32Array(events.reduce((last, { id }) => Math.max(last, id), 0) + 1).fill(
    -1,
  );
  events.forEach(({ id }, index) => (indexById[id] = index));

  function indexOf(event: ArchivedEvent): number {
    const index = indexById[event.id] ?? -1;
    if (index < 0) throw new RangeError(`Event ${event.id} is not in this archive.`);
    return index;
  }

  function entryAt(index: number, row: number, inClass?: EventClass): Entry {
    const event = events[index]!;
    const { lineup } = event;
    const { before, delta } = rated.events[index]!;
    const eventClass = inClass ?? classOfRow(event, row);
    return {
      event,
      row,
      class: eventClass,
      driverId: event.driverIds[row]!,
      carClass: labels[lineup.carClass[row]!]!,
      car: labels[lineup.car[row]!]!,
      status: RESULT_STATUSES[lineup.status[row]!]!,
      position: lineup.position[row] || null,
      trophy: lineup.trophy[row] === 1,
      timeMs: lineup.timeMs[row] || null,
      paxMs: lineup.paxMs[row] || null,
      classMs: classMsOf(event, eventClass, row) || null,
      overallPosition: lineup.overallPosition[row] || null,
      counts: event.counting[row] === 1,
      ratingBefore: before[row]!,
      ratingDelta: Number.isNaN(delta[row]) ? null : delta[row]!,
      runTally: runTallyOf(lineup, row),
    };
  }

  return {
    revision,
    events,
    drivers: drivers.filter((driver): driver is Driver => !!driver && driverRows.has(driver.id)),
    event: id => events[indexById[id] ?? -1],
    driver(id) {
      let driver = drivers[id];
      while (driver?.mergedInto) driver = drivers[driver.mergedInto];
      return driver;
    },
    rating: driverId => rated.ratings[driverId] ?? START_RATING,
    paces: source.paces,
    entry: (event, row) => entryAt(indexOf(event), row),
    entriesIn(event, eventClass) {
      const index = indexOf(event);
      const entries = [];
      for (let row = eventClass.start; row < eventClass.end; row++)
        entries.push(entryAt(index, row, eventClass));
      return entries;
    },
    entriesOf: driverId => driverRows.map(driverId, entryAt),
    ratedField(event, eventClass) {
      const index = indexOf(event);
      return fieldOf(events[index]!, eventClass, rated.events[index]!.before);
    },
    predictionsAt: event => rated.events[indexOf(event)]!.predictions,
    countingRows: event => events[indexOf(event)]!.counting,
    columnsOf: event => events[indexOf(event)]!.lineup,
    label: id => labels[id]!,
  };
}
