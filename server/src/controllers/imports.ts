import { EVENT_STATUSES } from '@autocross/rules/event';
import { ez } from 'express-zod-api';
import { z } from 'zod';
import { refuseInDemo } from '../demo/demo-folder';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { givenDetails } from '../sport/given-details';
import { IMPORT_OUTCOMES, importFile } from '../import/import-file';
import { eventChoice, filePath, importChanges } from './import-batches';

const answerText = z.string().max(1200).includes('=');

export const postEventFile = operatorEndpoints.build({
  shortDescription: 'Imports one event at once, or refuses with its questions',
  input: ez.raw({
    ...givenDetails.shape,
    rated: z.stringbool().optional(),
    file: filePath,
    ...eventChoice,
    answer: z
      .union([answerText, z.array(answerText)])
      .optional()
      .describe("A question's ID, `=` and its answer. It can be repeated."),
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
  touches: BY_HANDLER,
  records: (_input, report) => importChanges([{ ...report, event: report }]),
  handler: async ({
    input: { raw, file, answer = [], defer, ...said },
    ctx: { services, operator },
  }) => {
    refuseInDemo(services.settings);
    const answers = Object.fromEntries([answer].flat().map(text => text.split(/=(.*)/s, 2)));
    const report = await importFile(
      services,
      { ...said, fileName: file, bytes: raw, answers },
      operator,
    );
    if (!defer) await services.publisher.publish();
    return { ...report, eventId: String(report.eventId) };
  },
});

export const postPublish = operatorEndpoints.build({
  shortDescription: 'Rates and shows deferred imports',
  output: z.object({ events: z.int(), drivers: z.int() }),
  touches: BY_HANDLER,
  records: null,
  handler: async ({ ctx: { services } }) => {
    const { events, drivers } = await services.publisher.publish();
    return { events: events.length, drivers: drivers.length };
  },
});
