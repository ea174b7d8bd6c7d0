import { MOST_REPORT_CHARACTERS, REPORT_RULINGS } from '@autocross/rules/report';
import createHttpError from 'http-errors';
import { z } from 'zod';
import { userEndpoints } from '../http/endpoints';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { idInput, listOf } from '../http/schemas';
import { reportsEvents } from '../reports/concerns';
import { queuedReportSchema, reportQueue, withItsEvidence } from '../reports/queue';
import { ownReports, reportSchema } from '../reports/report-view';
import { sendReport } from '../reports/send-report';
import { settleReport } from '../reports/settle-report';
import { printable } from '../sport/printable';

const text = z
  .string()
  .max(MOST_REPORT_CHARACTERS, `Keep it to ${MOST_REPORT_CHARACTERS} characters.`)
  .overwrite(typed => printable(typed, MOST_REPORT_CHARACTERS))
  .default('');

export const getMyReports = userEndpoints.build({
  shortDescription: "The user's reports and their outcomes, newest first",
  output: listOf(reportSchema),
  handler: async ({ ctx }) => ({ items: await ownReports(ctx.services, ctx.user.id) }),
});

export const postReport = userEndpoints.build({
  shortDescription: 'Tells the operator that a result or profile is wrong',
  input: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.enum(['not-mine', 'wrong-result']), resultId: z.string(), words: text }),
      z.object({ kind: z.enum(['also-me', 'withhold']), driverId: idInput, words: text }),
    ])
    .refine(({ kind, words }) => kind !== 'wrong-result' || words, 'Say what is wrong with it.'),
  output: reportSchema,
  handler: ({ input, ctx }) => sendReport(ctx.services, ctx.user.id, input),
});

export const getReports = operatorEndpoints.build({
  shortDescription: "Drivers' reports, with their evidence",
  input: z.object({
    status: z.enum(['open', 'settled']).default('open'),
    offset: z.coerce.number().int().min(0).default(0),
    limit: z.coerce.number().int().min(1).max(200).default(50),
  }),
  output: listOf(queuedReportSchema).extend({ total: z.int() }),
  touches: BY_HANDLER,
  handler: ({ input, ctx }) => reportQueue(ctx.services, ctx.operator, input),
});

export const postReportRuling = operatorEndpoints.build({
  shortDescription: 'Settles a report',
  input: z
    .object({ id: idInput, ruling: z.enum(REPORT_RULINGS), reply: text })
    .refine(({ ruling, reply }) => ruling !== 'decline' || reply, 'Tell the driver why.'),
  output: queuedReportSchema,
  touches: reportsEvents,
  records: ({ id, ruling }) => `Settled report ${id}: ${ruling}`,
  handler: async ({ input, ctx: { services, operator } }) => {
    const settled = await withItsEvidence(services, await settleReport(services, operator, input));
    if (!settled) throw createHttpError(404, 'Its sender has just deleted their account.');
    return settled;
  },
});
