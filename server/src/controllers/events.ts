import { EVENT_STATUSES } from '@autocross/rules/event';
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
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { idInput, listOf } from '../http/schemas';
import { itsEvent } from '../operators/events-behind';
import { onlyOwn } from '../operators/scope';
import type { ArchivedEvent } from '../sport/event';

const eventQuery = z.object({
  q: z.string().max(200).optional().describe('Words of the name, location or region.'),
  year: z.coerce.number().int().optional(),
  region: z.string().max(200).optional(),
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});

const eventPage = listOf(eventSummarySchema).extend({
  total: z.int(),
  nextOffset: z.int().nullable(),
});

function pageOf(
  events: readonly ArchivedEvent[],
  { offset, limit }: z.infer<typeof eventQuery>,
): z.infer<typeof eventPage> {
  const end = offset + limit;
  return {
    items: events.slice(offset, end).map(eventSummary),
    total: events.length,
    nextOffset: end < events.length ? end : null,
  };
}

export const listEvents = guestEndpoints.build({
  shortDescription: 'Events, newest first',
  input: eventQuery,
  output: eventPage,
  handler: async ({ input, ctx: { services } }) =>
    pageOf(findEvents(await services.publisher.archive(), input), input),
});

export const listOwnEvents = operatorEndpoints.build({
  shortDescription: 'The events that this operator may change, newest first',
  input: eventQuery.extend({ status: z.enum(EVENT_STATUSES).optional() }),
  output: eventPage,
  touches: BY_HANDLER,
  handler: async ({ input, ctx: { services, operator } }) => {
    const found = findEvents(await services.publisher.archive(), input).filter(
      ({ status }) => !input.status || status === input.status,
    );
    return pageOf(await onlyOwn(services.db, operator, found, ({ id }) => [id]), input);
  },
});

export const getOwnEvent = operatorEndpoints.build({
  shortDescription: 'An event, if this operator may change it',
  input: z.object({ id: idInput }),
  output: eventSummarySchema,
  touches: itsEvent,
  handler: async ({ input, ctx: { services } }) =>
    eventSummary(requireEvent(await services.publisher.archive(), input.id)),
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
