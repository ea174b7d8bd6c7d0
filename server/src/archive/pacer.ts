import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 15;

/** Await the returned function inside a long loop: it lets waiting requests through when due. */
export function pacer(): () => Promise<void> | undefined {
  let due = performance.now() + SLICE_MS;
  return () => {
    if (performance.now() < due) return undefined;
    return setImmediate().then(() => {
      due = performance.now() + SLICE_MS;
    });
  };
}
