import type { EventLevel, EventStatus, ResultStatus } from '@autocross/rules/event';
import type { Run } from '@autocross/rules/run';

/** What every reader gives. A null is something the file does not say. */
export interface ParsedEvent {
  /** As people call it: "AXWare", "AXR". */
  format: string;
  name: string | null;
  /** ISO dates. A one-day event has no `endDate`. */
  date: string | null;
  endDate: string | null;
  /** The same day of the year in which the file was made, where `date` looks a year out. */
  dateIfSlipped?: string;
  locationName: string | null;
  /** The club or region that ran the event. */
  region: string | null;
  level: EventLevel | null;
  status: EventStatus;
  /** Set where the file itself says that it is final, so that missing runs raise no doubt. */
  saysFinal?: boolean;
  /** How many of a sheet's run columns are blank for everyone. */
  blankRunColumns?: number;
  /** When the timing software wrote the file, on its own clock: `2026-05-17T14:03:00`. */
  writtenAt?: string;
  /** Set for a page of one class or one heat, which leaves its event's other classes as they are. */
  partial?: boolean;
  classes: ParsedClass[];
  /** Each names its place in the file. */
  warnings: string[];
}

export interface ParsedClass {
  /** Upper case, and unique in the event. */
  code: string;
  name: string | null;
  /** False for time-only and fun classes, which show in a history and count for nothing. */
  counted: boolean;
  /** Pro, Novice, Ladies and other groups that are decided on PAX time. */
  indexed: boolean;
  entries: ParsedEntry[];
}

export interface ParsedEntry {
  /** As printed, and empty if the file left it blank. */
  name: string;
  /** Town and member number tell namesakes apart. The public API never returns them. */
  town: string | null;
  memberNumber: string | null;
  region: string | null;
  car: string;
  number: string;
  /** The car's own class, where it is not the class that the entry is scored in. */
  carClass: string | null;
  position: number | null;
  /** Set where the file says that the entry has no place, so that none is worked out for it. */
  unplaced?: boolean;
  /** Null throughout a file that marks no trophies. */
  trophy: boolean | null;
  status: ResultStatus | null;
  /** The total with cones and without the index. */
  timeMs: number | null;
  paxMs: number | null;
  index: number | null;
  runs: ParsedRun[];
  /** Text in place of the total that has no known meaning. See `ParsedRun`. */
  oddMark?: string;
}

export interface ParsedRun extends Run {
  /** Text in the run's cell that has no known meaning. The checks settle it, and take it off. */
  oddMark?: string;
}

export function hasTimes({ runs, timeMs, paxMs }: ParsedEntry): boolean {
  return runs.length > 0 || timeMs !== null || paxMs !== null;
}
