import type { ParsedEntry, ParsedEvent } from '../../sport/parsed-event';

/** What a reader starts from: an event of which the file has said nothing. */
export const UNSAID_EVENT = {
  name: null,
  date: null,
  endDate: null,
  locationName: null,
  region: null,
  level: null,
} satisfies Partial<ParsedEvent>;

export const UNSAID_ENTRY = {
  town: null,
  memberNumber: null,
  region: null,
  car: '',
  number: '',
  carClass: null,
  position: null,
  trophy: null,
  status: null,
  timeMs: null,
  paxMs: null,
  index: null,
} satisfies Partial<ParsedEntry>;
