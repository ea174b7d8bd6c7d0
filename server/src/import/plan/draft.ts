import type { CheckedEvent } from '../../sport/finding';
import type { GivenDetails } from '../../sport/given-details';
import type { ParsedClass } from '../../sport/parsed-event';
import type { Answers } from '../../sport/question';
import type { EventRecord } from '../../store/event-record';
import { type Original, stands } from '../originals';
import type { HeaderAnswer, Upload } from '../upload';
import type { Title } from './titles';

/** A file that has been read, with all that the operator said of it. */
export interface Arrival {
  upload: Upload;
  /** Its status is the one that the file is taken to have. */
  parsed: CheckedEvent;
  title: Title;
  told: GivenDetails;
  answers: Answers;
  lessons: HeaderAnswer[];
  warnings: string[];
}

/** One of an event's files: kept already, if it has an `id`, or arriving. */
export interface Source extends Omit<Original, 'id' | 'eventId' | 'importedAt'> {
  id?: number;
  /** Set once the batch is seen to hold it. */
  arrival?: Arrival;
  lessons?: HeaderAnswer[];
}

/** An event as a batch's files would leave it. A new one has no ID until the plan is whole. */
export interface Draft {
  record: EventRecord;
  classes: ParsedClass[];
  /** As it is now, unless it is new or deleted. */
  stored?: Pick<Draft, 'record' | 'classes'>;
  /** Its files as they are now. */
  kept: Original[];
  sources: Source[];
  /** A question about another of the batch's files could change it. */
  waiting?: boolean;
}

export function isChanged({ record, stored }: Draft): boolean {
  return record !== stored?.record;
}

/** As a message names it. */
export function labelOf({ stored, sources }: Draft): string {
  return stored ? `event ${stored.record.id}` : sources.findLast(stands)!.arrival!.upload.path;
}
