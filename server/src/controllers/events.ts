import { z } from 'zod';
import {
  eventSummary,
  eventSummarySchema,
  eventWithClasses,
  eventWithClassesSchema,
  requireEvent,
} from '../events/event-summary';
import { eventFilters, findEvents } from '../events/find-events';
import { guestEndpoints } from '../http/endpoints';
import { idInput, listOf } from '../http/schemas';

export const listEvents = guestEndpoints.build({
  shortDescription: 'Events, newest first',
  input: z.object({
    q: z.string().max(200).optional().describe('Words of the name, location or region.'),
    year: z.coerce.number().int().optional(),
    region: z.string().max(200).optional(),
    offset: z.coerce.number().int().min(0).default(0),
    limit: z.coerce.number().int().min(1).max(500).default(50),
  }),
  output: listOf(eventSummarySchema).extend({ total: z.int(), nextOffset: z.int().nullable() }),
  handler: async ({ input: { offset, limit, ...query }, ctx: { services } }) => {
    const events = findEvents(await services.publisher.archive(), query);
    const end = offset + limit;
    return {
      items: events.slice(offset, end).map(eventSummary),
      total: events.length,
      nextOffset: end < events.length ? end : null,
    };
  },
});

export const getEventFilters = guestEndpoints.build({
  shortDescription: 'The years and regions that have events',
  output: z.object({ years: z.array(z.int()), regions: z.array(z.string()) }),
  handler: async ({ ctx: { services } }) => eventFilters(await services.publisher.archive()),
});

export const getEvent = guestEndpoints.build({
  shortDescription: 'An event and its classes',
  input: z.object({ id: idInput }),
  output: eventWithClassesSchema,
  handler: async ({ input, ctx: { services } }) =>
    eventWithClasses(requireEvent(await services.publisher.archive(), input.id)),
});
