import type { LoadedEvent } from './loaded-event';
import { timeSlicer } from '../give-way';

export interface RowIndex {
  has(id: number): boolean;
  /** Visits every row that holds the ID, in the order of the events. */
  map<T>(id: number, visit: (eventIndex: number, row: number) => T): T[];
}

/** A row is held as one number: its event's place in a list, and its own place in the event. */
const ROWS_PER_EVENT = 2 ** 13;
/** Past this share of new rows, turning all of them over again is quicker. */
const MOST_CHANGED_SHARE = 0.02;

/** For each ID the rows that hold it, in flat arrays: an object for each row would not fit. */
interface Inverse {
  columns: readonly Int32Array[];
  starts: Int32Array;
  places: Uint32Array;
}

function countInto(starts: Int32Array, column: Int32Array): void {
  for (let row = 0; row < column.length; row++) starts[column[row]! + 1]!++;
}

function fillInto(places: Uint32Array, next: Int32Array, column: Int32Array, first: number): void {
  for (let row = 0; row < column.length; row++) places[next[column[row]!]!++] = first + row;
}

async function invert(columns: readonly Int32Array[], lastId: number): Promise<Inverse> {
  const giveWayIfDue = timeSlicer();
  const starts = new Int32Array(lastId + 2);
  for (const column of columns) countInto(starts, column);
  for (let id = 1; id < starts.length; id++) starts[id]! += starts[id - 1]!;
  const places = new Uint32Array(starts[lastId + 1]!);
  const next = starts.slice();
  for (const [index, column] of columns.entries()) {
    fillInto(places, next, column, index * ROWS_PER_EVENT);
    if (index % 100 === 0) await giveWayIfDue();
  }
  return { columns, starts, places };
}

/** Finds the rows that hold an ID. A few changed events are laid over the last full index. */
export class RowIndexer {
  private base: Inverse = { columns: [], starts: new Int32Array(), places: new Uint32Array() };
  private inBase = new Map<Int32Array, number>();

  constructor(private readonly columnOf: (event: LoadedEvent) => Int32Array) {}

  async index(events: readonly LoadedEvent[], lastId: number): Promise<RowIndex> {
    const columns = events.map(this.columnOf);
    const added = columns.filter(column => !this.inBase.has(column));
    const changedRows = added.reduce((sum, column) => sum + column.length, 0);
    if (changedRows > this.base.places.length * MOST_CHANGED_SHARE) {
      this.base = await invert(columns, lastId);
      this.inBase = new Map(columns.map((column, index) => [column, index]));
    }
    return this.overlay(columns);
  }

  private overlay(columns: readonly Int32Array[]): RowIndex {
    const { starts, places } = this.base;
    // Where each of the base's events is now, or -1.
    const moved = new Int32Array(this.base.columns.length).fill(-1);
    const extra = new Map<number, number[]>();
    columns.forEach((column, index) => {
      const was = this.inBase.get(column);
      if (was !== undefined) return void (moved[was] = index);
      column.forEach((id, row) => {
        if (!extra.get(id)?.push(index * ROWS_PER_EVENT + row))
          extra.set(id, [index * ROWS_PER_EVENT + row]);
      });
    });
    const eventAt = (at: number): number => moved[Math.floor(places[at]! / ROWS_PER_EVENT)]!;

    return {
      has(id) {
        for (let at = starts[id]!; at < starts[id + 1]!; at++) if (eventAt(at) >= 0) return id > 0;
        return id > 0 && extra.has(id);
      },
      map(id, visit) {
        const found: number[] = [];
        for (let at = starts[id]!; id > 0 && at < starts[id + 1]!; at++) {
          if (eventAt(at) >= 0)
            found.push(eventAt(at) * ROWS_PER_EVENT + (places[at]! % ROWS_PER_EVENT));
        }
        if (id > 0 && extra.has(id)) found.push(...extra.get(id)!);
        if (extra.has(id)) found.sort((a, b) => a - b);
        return found.map(place =>
          visit(Math.floor(place / ROWS_PER_EVENT), place % ROWS_PER_EVENT),
        );
      },
    };
  }
}
