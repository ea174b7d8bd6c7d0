import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;
/** A request takes a turn of the event loop to arrive, and one for each shared query. */
const TURNS_FOR_A_REQUEST = 5;

/** Lets waiting requests run to their end. With none waiting it takes microseconds. */
export async function giveWay(): Promise<void> {
  for (let turn = 0; turn < TURNS_FOR_A_REQUEST; turn++) await setImmediate();
}

/** Await it inside a long loop: it lets waiting requests through at the end of each slice. */
export type GiveWayIfDue = () => Promise<void> | undefined;

export function timeSlicer(): GiveWayIfDue {
  let due = performance.now() + SLICE_MS;
  return () => {
    if (performance.now() < due) return undefined;
    return giveWay().then(() => {
      due = performance.now() + SLICE_MS;
    });
  };
}
