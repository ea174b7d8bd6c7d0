import { EVENT_LEVELS, EVENT_STATUSES } from '@autocross/rules/event';
import createHttpError from 'http-errors';
import { z } from 'zod';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';

export const eventSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    date: z.string(),
    endDate: z.string(),
    locationName: z.string(),
    region: z.string(),
    level: z.enum(EVENT_LEVELS),
    rated: z.boolean(),
    status: z.enum(EVENT_STATUSES),
    entrantCount: z.int(),
  })
  .meta({ id: 'Event' });

export type EventSummary = z.infer<typeof eventSummarySchema>;

export const eventWithClassesSchema = eventSummarySchema.extend({
  classes: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      entrantCount: z.int(),
      counted: z.boolean(),
      indexed: z.boolean(),
    }),
  ),
});

export function requireEvent(archive: Archive, id: number): ArchivedEvent {
  const event = archive.event(id);
  if (!event) throw createHttpError(404, 'There is no such event.');
  return event;
}

export function eventSummary(event: ArchivedEvent): EventSummary {
  const { id, name, date, endDate, locationName, region, level, rated, status, entrantCount } =
    event;
  return {
    id: String(id),
    name,
    date,
    endDate,
    locationName,
    region,
    level,
    rated,
    status,
    entrantCount,
  };
}

/** A class that nobody started in is left out once the event is final. */
export function eventWithClasses(event: ArchivedEvent): z.infer<typeof eventWithClassesSchema> {
  const classes = event.classes.map(({ code, name, counted, indexed, start, end, fieldSize }) => {
    const entrantCount = event.status === 'final' ? fieldSize : end - start;
    return { code, name, counted, indexed, entrantCount };
  });
  return { ...eventSummary(event), classes: classes.filter(({ entrantCount }) => entrantCount) };
}
