import { EVENT_STATUSES } from '@autocross/rules/event';
import { ez } from 'express-zod-api';
import { z } from 'zod';
import { operatorEndpoints } from '../http/endpoints';
import { idInput } from '../http/schemas';
import { givenDetails } from '../sport/given-details';
import { IMPORT_OUTCOMES, importFile } from '../import/import-file';

export const postEventFile = operatorEndpoints.build({
  shortDescription: 'Imports a result file or entry list',
  input: ez.raw({
    ...givenDetails.shape,
    rated: z.stringbool().optional(),
    file: z.string().min(1).max(1000).describe("The file's name."),
    replace: idInput.optional().describe('The event that the file is for.'),
    hold: z
      .stringbool()
      .optional()
      .describe('Answer `held` to another version of a stored event, and store nothing.'),
    defer: z.stringbool().optional().describe('Leave rating to `POST /operator/publish`.'),
  }),
  output: z.object({
    outcome: z.enum(IMPORT_OUTCOMES),
    eventId: z.string(),
    name: z.string(),
    date: z.string(),
    status: z.enum(EVENT_STATUSES),
    results: z.int(),
    warnings: z.array(z.string()),
  }),
  handler: async ({ input: { raw, file, replace, hold, defer, ...given }, ctx: { services } }) => {
    const report = await importFile(services, { fileName: file, bytes: raw, given, replace, hold });
    if (!defer) await services.publisher.publish();
    return { ...report, eventId: String(report.eventId) };
  },
});

export const postPublish = operatorEndpoints.build({
  shortDescription: 'Rates and shows deferred imports',
  output: z.object({ events: z.int(), drivers: z.int() }),
  handler: async ({ ctx: { services } }) => {
    const { events, drivers } = await services.publisher.publish();
    return { events: events.length, drivers: drivers.length };
  },
});
