import { z } from 'zod';
import {
  correctEvent,
  deletedEvents,
  deleteEvent,
  restoreEvent,
} from '../corrections/revise-event';
import { eventSummary, eventSummarySchema, requireEvent } from '../events/event-summary';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { itsEvent } from '../operators/events-behind';
import { onlyOwn, requireClubsDetails } from '../operators/scope';
import { idInput, listOf } from '../http/schemas';
import { givenDetails } from '../sport/given-details';

export const patchEvent = operatorEndpoints.build({
  shortDescription: "Corrects an event's details",
  input: givenDetails.extend({ id: idInput }),
  output: eventSummarySchema,
  touches: itsEvent,
  records: ({ id, ...given }) =>
    `Set ${
      Object.entries(given)
        .map(pair => pair.join(' to '))
        .join(', ') || 'nothing'
    }`,
  handler: async ({ input: { id, ...given }, ctx: { services, operator } }) => {
    requireClubsDetails(operator, given, (await services.publisher.archive()).event(id));
    return eventSummary(requireEvent(await correctEvent(services, id, given), id));
  },
});

export const removeEvent = operatorEndpoints.build({
  shortDescription: 'Deletes an event, which can be restored',
  input: z.object({ id: idInput }),
  output: z.object({ name: z.string(), date: z.string() }),
  touches: itsEvent,
  records: () => 'Deleted the event',
  handler: ({ input, ctx: { services } }) => deleteEvent(services, input.id),
});

const deletedEventSchema = eventSummarySchema.omit({ entrantCount: true });
export type DeletedEvent = z.infer<typeof deletedEventSchema>;

export const getDeletedEvents = operatorEndpoints.build({
  shortDescription: 'The deleted events that can be restored, the last deleted first',
  output: listOf(deletedEventSchema),
  touches: BY_HANDLER,
  handler: async ({ ctx: { services, operator } }) => {
    const own = await onlyOwn(services.db, operator, await deletedEvents(services), itsEvent);
    return { items: own.map(event => ({ ...event, id: String(event.id) })) };
  },
});

export const postEventRestore = operatorEndpoints.build({
  shortDescription: 'Brings back a deleted event with its results, edits and contest',
  input: z.object({ id: idInput }),
  output: eventSummarySchema,
  touches: itsEvent,
  records: () => 'Restored the event',
  handler: async ({ input: { id }, ctx: { services } }) =>
    eventSummary(requireEvent(await restoreEvent(services, id), id)),
});
