import type { LoadedEvent } from './loaded-event';
import { pacer } from './pacer';

export interface RowIndex {
  has(id: number): boolean;
  /** Visits every row that holds the ID, in the order of the events. */
  map<T>(id: number, visit: (eventIndex: number, row: number) => T): T[];
}

/** Turns a column of IDs inside out, in flat arrays: an object for each row would not fit. */
export async function indexRows(
  events: readonly LoadedEvent[],
  columnOf: (event: LoadedEvent) => Int32Array,
  lastId: number,
): Promise<RowIndex> {
  const pace = pacer();
  const starts = new Int32Array(lastId + 2);
  const count = (column: Int32Array): void => {
    for (let row = 0; row < column.length; row++) starts[column[row]! + 1]!++;
  };
  for (const event of events) {
    count(columnOf(event));
    await pace();
  }
  for (let id = 1; id < starts.length; id++) starts[id]! += starts[id - 1]!;

  const places = new Int32Array(starts[lastId + 1]! * 2);
  const next = starts.slice();
  const fill = (column: Int32Array, eventIndex: number): void => {
    for (let row = 0; row < column.length; row++) {
      const at = next[column[row]!]!++ * 2;
      places[at] = eventIndex;
      places[at + 1] = row;
    }
  };
  for (const [eventIndex, event] of events.entries()) {
    fill(columnOf(event), eventIndex);
    await pace();
  }

  const has = (id: number): boolean => id > 0 && id <= lastId && starts[id + 1]! > starts[id]!;
  return {
    has,
    map(id, visit) {
      const visited = [];
      const end = has(id) ? starts[id + 1]! : 0;
      for (let at = starts[id]!; at < end; at++)
        visited.push(visit(places[at * 2]!, places[at * 2 + 1]!));
      return visited;
    },
  };
}
