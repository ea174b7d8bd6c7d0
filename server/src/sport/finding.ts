import type { ParsedEvent } from './parsed-event';

export type FindingCode =
  /** A total that its runs do not give. */
  | 'total-against-runs'
  /** A place ahead of a quicker time. */
  | 'place-against-time'
  | 'two-winners'
  | 'no-winner'
  /** A PAX time that its time and index do not give. */
  | 'pax-against-index'
  /** A PAX time whose index is not that of the other cars of its class. */
  | 'index-within-class'
  | 'odd-name';

/** Where a file contradicts itself. It stands as printed. */
export interface Finding {
  code: FindingCode;
  classCode: string;
  /** The entrant's, as printed. */
  name: string;
  message: string;
}

/** A reading that passed the checks. Each finding's message is among the warnings too. */
export interface CheckedEvent extends ParsedEvent {
  findings: Finding[];
}
