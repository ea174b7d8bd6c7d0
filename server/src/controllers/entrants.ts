import { z } from 'zod';
import { entryList, entryListSchema, overallRowSchema, overallTable } from '../events/entrants';
import { requireEvent } from '../events/event-summary';
import { archiveEndpoints } from '../http/endpoints';
import { idInput, listOf } from '../http/schemas';

export const getOverall = archiveEndpoints.build({
  shortDescription: "An event's entries across classes, with their places on PAX and on raw time",
  input: z.object({ id: idInput }),
  output: listOf(overallRowSchema),
  handler: async ({ input, ctx: { archive } }) => ({
    items: overallTable(archive, requireEvent(archive, input.id)),
  }),
});

export const getEntryList = archiveEndpoints.build({
  shortDescription: "An event's entrants, with their ranks and paces today",
  input: z.object({
    id: idInput,
    driver: idInput.optional().describe('Adds where this entrant is expected to finish.'),
  }),
  output: entryListSchema,
  handler: async ({ input, ctx: { archive, today } }) =>
    entryList(archive, requireEvent(archive, input.id), input.driver, today),
});
