import { z } from 'zod';
import { makeRuling, undoRuling, type Outcome } from '../rulings/make-ruling';
import * as view from '../rulings/operator-view';
import { reviewList } from '../rulings/review-list';
import { requireRecord } from '../identity/records';
import { readRulings } from '../identity/stored-rulings';
import { operatorEndpoints } from '../http/operator-endpoints';
import { idInput, listOf } from '../http/schemas';
import type { Services } from '../services';

const limit = z.coerce.number().int().min(1).max(10_000).default(50);

const name = z
  .string()
  .transform(text => text.replace(/\s+/g, ' ').trim())
  .pipe(
    z
      .string()
      .max(100, 'A name has at most 100 characters.')
      .regex(/\p{L}/u, 'A name needs a letter.')
      .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'A name cannot hold control characters.'),
  );

const outcome = z.object({ ruling: view.rulingSchema, drivers: z.array(view.dossierSchema) });
export type RulingReply = z.infer<typeof outcome>;

function reply({ publisher }: Services, { ruling, drivers }: Outcome): Promise<RulingReply> {
  return publisher.withEvidence(async evidence => ({
    ruling: await view.rulingView(evidence, ruling),
    drivers: drivers.map(driver => view.dossierOf(evidence, driver)),
  }));
}

export const getDossiers = operatorEndpoints.build({
  shortDescription: 'Drivers by printed name, hidden ones too',
  input: z.object({ q: z.string().max(200), limit }),
  output: listOf(view.dossierSchema),
  handler: ({ input, ctx }) =>
    ctx.services.publisher.withEvidence(async evidence => ({
      items: await view.findDrivers(evidence, input.q, input.limit),
    })),
});

export const getDoubtfulPairs = operatorEndpoints.build({
  shortDescription: 'Pairs of drivers who may be one person, ranked and recent drivers first',
  input: z.object({
    club: z.string().max(200).optional().describe("Either driver ran one of this club's events."),
    season: z.coerce.number().int().optional(),
    offset: z.coerce.number().int().min(0).default(0),
    limit,
  }),
  output: listOf(view.pairSchema).extend({ total: z.number() }),
  handler: ({ input, ctx }) => reviewList(ctx.services, input),
});

export const getDossier = operatorEndpoints.build({
  shortDescription: "A driver's results, as the files printed them",
  input: z.object({ id: idInput }),
  output: view.dossierSchema.extend({ results: z.array(view.printedResultSchema) }),
  handler: ({ input, ctx }) =>
    ctx.services.publisher.withEvidence(evidence => {
      const driver = requireRecord(evidence, input.id);
      return {
        ...view.dossierOf(evidence, driver),
        results: view.printedResults(evidence, driver),
      };
    }),
});

export const getRulings = operatorEndpoints.build({
  shortDescription: 'The rulings in force, oldest first',
  output: listOf(view.rulingSchema),
  handler: ({ ctx: { services } }) =>
    services.publisher.withEvidence(async evidence => {
      const rulings = await readRulings(services.db);
      return { items: await Promise.all(rulings.map(ruling => view.rulingView(evidence, ruling))) };
    }),
});

const driverId = idInput;

export const postRuling = operatorEndpoints.build({
  shortDescription: 'Merges, keeps apart, splits, renames or hides drivers',
  input: z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(['merge', 'keep-apart']), driverId, otherId: idInput }),
    z.object({ kind: z.literal('split'), driverId, resultIds: z.array(z.string().max(30)).min(1) }),
    z.object({ kind: z.literal('rename'), driverId, name }),
    z.object({ kind: z.literal('hide'), driverId }),
  ]),
  output: outcome,
  handler: async ({ input, ctx: { services } }) =>
    reply(services, await makeRuling(services, input)),
});

export const deleteRuling = operatorEndpoints.build({
  shortDescription: 'Undoes a ruling',
  input: z.object({ id: idInput }),
  output: outcome,
  handler: async ({ input, ctx: { services } }) =>
    reply(services, await undoRuling(services, input.id)),
});
