import type { EventLevel, EventStatus } from '@autocross/rules/event';

export interface EventDetails {
  name: string;
  /** ISO dates. `endDate` equals `date` for a one-day event. */
  date: string;
  endDate: string;
  /** Empty where unknown, like `region`. */
  locationName: string;
  region: string;
  level: EventLevel;
  rated: boolean;
  status: EventStatus;
}

/** A class's entries are the rows from `start` up to `end`, in finishing order. */
export interface EventClass {
  code: string;
  name: string;
  counted: boolean;
  indexed: boolean;
  start: number;
  end: number;
  /** Entrants who started. */
  fieldSize: number;
}

export interface ArchivedEvent extends EventDetails {
  id: number;
  sourceFile: string;
  sourceFormat: string;
  /** Changes whenever this event's results do. */
  edition: number;
  classes: readonly EventClass[];
  /** Entrants who started, or who are listed while the event is not final. */
  entrantCount: number;
  /** Entries that have an overall PAX position. */
  overallFieldSize: number;
  /** The driver in each row, and 0 where the file gave no name. */
  driverIds: Int32Array;
  /** The part of each row's result ID after the event's. Unset while each is its row number. */
  resultNumbers?: Int32Array;
}
