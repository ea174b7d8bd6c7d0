import type { ResultStatus } from './event';

interface Finish {
  status: ResultStatus;
  /** As printed, where the file printed one. */
  position: number | null;
}

/** A place needs a time: some files also number the entrants who have none. */
export function placeTaken({ status, position }: Finish): number | null {
  return status === 'finished' ? position : null;
}

export function winsClass(finish: Finish): boolean {
  return placeTaken(finish) === 1;
}

/** The 7 of "3rd of 7". Null where the file's places skip numbers, and so outrun its starters. */
export function outOf(finish: Finish & { fieldSize: number }): number | null {
  return (placeTaken(finish) ?? 0) <= finish.fieldSize ? finish.fieldSize : null;
}
