import { timeSlicer } from '../give-way';

/** Finds the rows that hold an ID, such as a driver's. 0 is nobody's ID. */
export interface RowIndex {
  has(id: number): boolean;
  /** Visits every row that holds the ID, in the order of the events. */
  map<T>(id: number, visit: (eventIndex: number, row: number) => T): T[];
}

/** A row is held as one number: its event's place in the list, and its own place in the event. */
const ROWS_PER_EVENT = 2 ** 13;

function countInto(starts: Int32Array, column: Int32Array): void {
  for (let row = 0; row < column.length; row++) starts[column[row]! + 1]!++;
}

function fillInto(places: Uint32Array, next: Int32Array, column: Int32Array, first: number): void {
  for (let row = 0; row < column.length; row++) places[next[column[row]!]!++] = first + row;
}

/** Takes a column of IDs for each event. It keeps flat arrays: an object a row would not fit. */
export async function indexRows(columns: readonly Int32Array[], lastId: number): Promise<RowIndex> {
  const giveWayIfDue = timeSlicer();
  const starts = new Int32Array(lastId + 2);
  for (const [index, column] of columns.entries()) {
    countInto(starts, column);
    if (index % 100 === 0) await giveWayIfDue();
  }
  for (let id = 1; id < starts.length; id++) starts[id]! += starts[id - 1]!;
  const places = new Uint32Array(starts[lastId + 1]!);
  const next = starts.slice();
  for (const [index, column] of columns.entries()) {
    fillInto(places, next, column, index * ROWS_PER_EVENT);
    if (index % 100 === 0) await giveWayIfDue();
  }

  return {
    has: id => id > 0 && starts[id]! < starts[id + 1]!,
    map(id, visit) {
      const visited = [];
      for (let at = starts[id]!; id > 0 && at < starts[id + 1]!; at++) {
        visited.push(visit(Math.floor(places[at]! / ROWS_PER_EVENT), places[at]! % ROWS_PER_EVENT));
      }
      return visited;
    },
  };
}
