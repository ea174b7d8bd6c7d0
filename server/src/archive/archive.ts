import type { ResultStatus } from '@autocross/rules/event';
import type { Paces } from '../pace/paces';
import type { Predictions, RatedField } from '../ratings/predictions';
import type { Driver } from '../sport/driver';
import type { ArchivedEvent, EventClass } from '../sport/event';

/** One row of an event. Entries are made on demand, so compare `event` and `row`, not objects. */
export interface Entry {
  event: ArchivedEvent;
  row: number;
  class: EventClass;
  driverId: number;
  /** The class's own code, except in an indexed group that names the car's class. */
  carClass: string;
  car: string;
  status: ResultStatus;
  position: number | null;
  trophy: boolean;
  timeMs: number | null;
  paxMs: number | null;
  /** The time that decided the class: PAX time in an indexed group. */
  classMs: number | null;
  overallPosition: number | null;
  /** Started, in a counted class of a final, rated event: the entries that make a career. */
  counts: boolean;
  /** Held before the event. */
  ratingBefore: number;
  /** Null for an entry that was not rated. A driver in two classes has a change from each. */
  ratingDelta: number | null;
  /** Null where the file had totals only. */
  runTally: RunTally | null;
}

export interface RunTally {
  /** Timed runs and DNFs. */
  runs: number;
  cleanRuns: number;
  cones: number;
  /** What `timeMs` would have been had cones cost nothing. */
  coneFreeMs: number | null;
}

/**
 * Every event, driver and rating at one moment, in memory. It never changes: an import makes a
 * new one, in which unchanged events and drivers are the same objects as before.
 */
export interface Archive {
  /** Rises with every change, and is the same in every process on one database. */
  revision: number;
  /** Oldest first: by date, then name. */
  events: readonly ArchivedEvent[];
  /** Every driver with an entry, by ID. */
  drivers: readonly Driver[];
  event(id: number): ArchivedEvent | undefined;
  /** Follows merges. A driver whose events were all deleted is still found, with no entries. */
  driver(id: number): Driver | undefined;
  rating(driverId: number): number;
  paces: Paces;
  entry(event: ArchivedEvent, row: number): Entry;
  /** A class's entries, in finishing order. */
  entriesIn(event: ArchivedEvent, eventClass: EventClass): Entry[];
  /** A driver's entries of every kind, oldest first. */
  entriesOf(driverId: number): Entry[];
  /** The entries of a class that were rated, as the rating saw them. */
  ratedField(event: ArchivedEvent, eventClass: EventClass): RatedField;
  /** How well the ratings held before the event foretold its finishes. */
  predictionsAt(event: ArchivedEvent): Predictions;
  /** 1 for each row whose entry `counts`, for scans too wide to make entries. */
  countingRows(event: ArchivedEvent): Uint8Array;
  /**
   * An event's results as columns, for the same scans. `classCode` has a value for each class, and
   * the rest one for each row. Texts are numbers that `label` spells out.
   */
  columnsOf(
    event: ArchivedEvent,
  ): Record<'car' | 'carClass' | 'classCode' | 'position' | 'timeMs' | 'paxMs', Int32Array> &
    Record<'overallPosition', Uint16Array> &
    Record<'status' | 'trophy', Uint8Array>;
  label(id: number): string;
}
