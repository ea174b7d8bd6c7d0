import type { ResultStatus } from '@autocross/rules/event';
import type { ParsedClass, ParsedEntry } from './parsed-event';

/** A class's index in the event's season, or null where none is known. */
export type IndexLookup = (classCode: string) => number | null;

/** An entry with everything that its file left out worked out. */
export interface ScoredResult {
  printed: ParsedEntry;
  status: ResultStatus;
  position: number | null;
  trophy: boolean;
  timeMs: number | null;
  paxMs: number | null;
  /** Place on PAX time among the finishers of every counted class. */
  overallPosition: number | null;
}

/** Results are in finishing order, with the unplaced last. */
export interface ScoredClass extends Omit<ParsedClass, 'entries'> {
  results: ScoredResult[];
}

export interface ScoredEvent {
  classes: ScoredClass[];
  warnings: string[];
}
