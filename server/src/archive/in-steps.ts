import type { Archive } from './archive';
import { timeSlicer } from '../give-way';
import { perArchive } from './per-archive';

/** Long work that yields wherever it can be put aside. */
export type Steps<T> = Generator<void, T, void>;

export interface Derived<T> {
  (archive: Archive): T;
  /** Does the work ahead of the first reader, and lets requests through meanwhile. */
  prepare(archive: Archive): Promise<void>;
}

/** Like `perArchive`, for work that is too long to do between two requests. */
export function inSteps<T extends object>(derive: (archive: Archive) => Steps<T>): Derived<T> {
  const workOn = perArchive((archive): { steps: Steps<T>; value?: T } => ({
    steps: derive(archive),
  }));

  function advance(work: ReturnType<typeof workOn>): void {
    const step = work.steps.next();
    if (!step.done) return;
    // A generator that has thrown ends with nothing.
    if (!step.value) throw new Error('Deriving this from the archive failed earlier.');
    work.value = step.value;
  }

  function read(archive: Archive): T {
    const work = workOn(archive);
    while (!work.value) advance(work);
    return work.value;
  }

  async function prepare(archive: Archive): Promise<void> {
    const work = workOn(archive);
    const giveWayIfDue = timeSlicer();
    while (!work.value) {
      advance(work);
      const pause = giveWayIfDue();
      if (pause) await pause;
    }
  }

  return Object.assign(read, { prepare });
}
