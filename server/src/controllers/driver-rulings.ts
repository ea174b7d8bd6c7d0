import { z } from 'zod';
import { doubtfulPairs } from '../drivers/identity/doubtful-pairs';
import { makeRuling, undoRuling, type Outcome } from '../drivers/identity/make-ruling';
import * as view from '../drivers/identity/operator-view';
import { requireRecord } from '../drivers/identity/records';
import { readRulings } from '../drivers/identity/stored-rulings';
import { operatorEndpoints } from '../http/endpoints';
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

function reply({ archive }: Services, { ruling, drivers }: Outcome): Promise<RulingReply> {
  return archive.withRoll(async roll => ({
    ruling: await view.rulingView(roll, ruling),
    drivers: drivers.map(driver => view.dossierOf(roll, driver)),
  }));
}

export const getDossiers = operatorEndpoints.build({
  shortDescription: 'Drivers by printed name, hidden ones too',
  input: z.object({ q: z.string().max(200), limit }),
  output: listOf(view.dossierSchema),
  handler: ({ input, ctx }) =>
    ctx.services.archive.withRoll(async roll => ({
      items: await view.findDrivers(roll, input.q, input.limit),
    })),
});

export const getDoubtfulPairs = operatorEndpoints.build({
  shortDescription: 'Pairs of drivers who may be one person, the likeliest first',
  input: z.object({ limit }),
  output: listOf(view.pairSchema).extend({ total: z.number() }),
  handler: ({ input, ctx: { services } }) =>
    services.archive.withRoll(async roll => {
      const pairs = await doubtfulPairs(roll, await readRulings(services.db));
      const items = pairs.slice(0, input.limit).map(pair => view.pairView(roll, pair));
      return { items, total: pairs.length };
    }),
});

export const getDossier = operatorEndpoints.build({
  shortDescription: "A driver's results, as the files printed them",
  input: z.object({ id: idInput }),
  output: view.dossierSchema.extend({ results: z.array(view.printedResultSchema) }),
  handler: ({ input, ctx }) =>
    ctx.services.archive.withRoll(roll => {
      const driver = requireRecord(roll, input.id);
      return { ...view.dossierOf(roll, driver), results: view.printedResults(roll, driver) };
    }),
});

export const getRulings = operatorEndpoints.build({
  shortDescription: 'The rulings in force, oldest first',
  output: listOf(view.rulingSchema),
  handler: ({ ctx: { services } }) =>
    services.archive.withRoll(async roll => {
      const rulings = await readRulings(services.db);
      return { items: await Promise.all(rulings.map(ruling => view.rulingView(roll, ruling))) };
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
