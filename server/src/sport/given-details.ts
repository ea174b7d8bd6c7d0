import { EVENT_LEVELS, TIMED_STATUSES } from '@autocross/rules/event';
import { z } from 'zod';
import type { EventDetails } from './event';
import { hasTimes, type ParsedClass } from './parsed-event';
import { printable } from './printable';
import { FileRefusal } from './refusal';

const line = z.string().max(200).overwrite(printable);

/** What the operator may say of an event, at import or later. */
export const givenDetails = z
  .object({
    name: line.min(1),
    date: z.iso
      .date('A date is written like 2026-05-17.')
      .regex(/^(19|20)/, 'That year is out of range.'),
    region: line,
    locationName: line,
    level: z.enum(EVENT_LEVELS),
    rated: z.boolean(),
    status: z.enum(TIMED_STATUSES),
  })
  .partial();

export type GivenDetails = z.infer<typeof givenDetails>;

/** What holds for the event's later files too. A status is true of one file only. */
export function lastingDetails({ status, ...lasting }: GivenDetails): GivenDetails {
  return lasting;
}

export function checkGivenStatus({ status }: GivenDetails, classes: readonly ParsedClass[]): void {
  if (status && !classes.some(({ entries }) => entries.some(hasTimes))) {
    throw new FileRefusal(`Nobody has a time yet, so the event cannot be marked ${status}.`);
  }
}

const PRACTICE =
  /\btest\W*(and|n)?\W*tune\b|\bT[n&]T\b|\b(driving|drivers?'?s?|novice|autocross|solo|evo(lution)?) school\b/i;

export function soundsLikePractice(name: string): boolean {
  return PRACTICE.test(name);
}

/** An event that the operator moves to another date becomes a one-day event. */
export function withGiven(details: EventDetails, given: GivenDetails): EventDetails {
  const moved = given.date !== undefined && given.date !== details.date;
  return { ...details, ...given, endDate: moved ? given.date! : details.endDate };
}
