import { EVENT_LEVELS } from '@autocross/rules/event';
import { z } from 'zod';
import { printable } from './printable';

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
  })
  .partial();

export type GivenDetails = z.infer<typeof givenDetails>;
