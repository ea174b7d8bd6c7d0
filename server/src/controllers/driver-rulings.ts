import { z } from 'zod';
import { makeRuling, undoRuling, type Outcome } from '../rulings/make-ruling';
import * as view from '../rulings/operator-view';
import { reviewList } from '../rulings/review-list';
import { requireRecord } from '../identity/records';
import { readRulings } from '../identity/stored-rulings';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { driversEvents, rulingsEvents } from '../operators/events-behind';
import { driverFilter, eventsOfDrivers, eventsOfRuling, onlyOwn } from '../operators/scope';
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

function describe({ id, kind, driverIds }: view.RulingView): string {
  return `ruling ${id}: ${kind}, driver ${driverIds.join(' and ')}`;
}

export const getDossiers = operatorEndpoints.build({
  shortDescription: 'Drivers by printed name, hidden ones too',
  input: z.object({ q: z.string().max(200), limit }),
  output: listOf(view.dossierSchema),
  touches: BY_HANDLER,
  handler: async ({ input, ctx: { services, operator } }) => {
    const isShown = await driverFilter(services, operator);
    return services.publisher.withEvidence(async evidence => ({
      items: await view.findDrivers(evidence, input.q, input.limit, isShown),
    }));
  },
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
  touches: BY_HANDLER,
  handler: async ({ input, ctx: { services, operator } }) =>
    reviewList(services, input, await driverFilter(services, operator)),
});

export const getDossier = operatorEndpoints.build({
  shortDescription: "A driver's results, as the files printed them",
  input: z.object({ id: idInput }),
  output: view.dossierSchema.extend({ results: z.array(view.printedResultSchema) }),
  touches: driversEvents,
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
  touches: BY_HANDLER,
  handler: async ({ ctx: { services, operator } }) => {
    const [archive, all] = [await services.publisher.archive(), await readRulings(services.db)];
    const rulings = await onlyOwn(services.db, operator, all, one => eventsOfRuling(archive, one));
    return services.publisher.withEvidence(async evidence => ({
      items: await Promise.all(rulings.map(ruling => view.rulingView(evidence, ruling))),
    }));
  },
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
  touches: async (input, { publisher }) =>
    eventsOfDrivers(await publisher.archive(), [
      input.driverId,
      ...('otherId' in input ? [input.otherId] : []),
    ]),
  records: (_input, { ruling }) => `Made ${describe(ruling)}`,
  handler: async ({ input, ctx: { services, operator } }) =>
    reply(services, await makeRuling(services, operator, input)),
});

export const deleteRuling = operatorEndpoints.build({
  shortDescription: 'Undoes a ruling',
  input: z.object({ id: idInput }),
  output: outcome,
  touches: rulingsEvents,
  records: (_input, { ruling }) => `Undid ${describe(ruling)}`,
  handler: async ({ input, ctx: { services, operator } }) =>
    reply(services, await undoRuling(services, operator, input.id)),
});
