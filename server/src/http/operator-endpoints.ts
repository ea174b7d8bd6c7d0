import type { Request } from 'express';
import { ez, type IOSchema } from 'express-zod-api';
import createHttpError from 'http-errors';
import { z } from 'zod';
import { type Change, recordAttempt, recordChanges } from '../operators/changes';
import type { Operator } from '../operators/operator';
import { requireOwnEvents } from '../operators/scope';
import type { Services } from '../services';
import { requireOperator, servicesOf } from './access';
import { downloadResults, Endpoints, PERSONAL, type Results } from './endpoints';
import { asHttpError } from './refusals';

interface Caller {
  operator: Operator;
  request: Request;
}
type Context = Caller & { services: Services };

/** For a route whose handler keeps to `ctx.operator` itself, as a list does. */
export const BY_HANDLER = 'by handler';

interface Route<In extends IOSchema, Out extends IOSchema> {
  shortDescription: string;
  input?: In;
  output: Out;
  /**
   * Opens the route to a club's operator, if all of these events are their club's and there is at
   * least one. Without it, the route is an owner's alone.
   */
  touches?:
    typeof BY_HANDLER | ((input: z.output<In>, services: Services) => number[] | Promise<number[]>);
  /**
   * How the change is recorded. Without it, any call but a GET is recorded under its description.
   * `null` is for a call that changes nothing.
   */
  records?: null | ((input: z.output<In>, output: z.input<Out>) => string | Change[]);
  handler(call: { input: z.output<In>; ctx: Context }): Promise<z.input<Out>>;
}

type Endpoint = ReturnType<Endpoints<Record<never, never>>['build']>;
type Nothing = z.ZodObject<Record<never, never>>;

async function admit(request: Request, openToClubs: boolean): Promise<Caller> {
  const operator = await requireOperator(request);
  if (operator.club !== null && !openToClubs) {
    throw createHttpError(403, 'Only the owner can do this.');
  }
  return { operator, request };
}

/** The change has been made, so a failure here must not be answered as a refusal. */
async function record(ctx: Context, changes: Change[], attemptId: number): Promise<void> {
  const { operator, request } = ctx;
  // A restore has replaced those that the request began with, and the attempt's row too.
  const services = servicesOf(request);
  const attempt = services.db === ctx.services.db ? attemptId : undefined;
  await recordChanges(services, operator, changes, attempt).catch((err: unknown) =>
    services.log.error({ err, operator, changes }, 'A change could not be recorded.'),
  );
}

/** Builds the routes under /operator, which keep a club to its events and record who did what. */
class OperatorEndpoints {
  constructor(private readonly results?: Results) {}

  build<Out extends IOSchema, In extends IOSchema = Nothing>(route: Route<In, Out>): Endpoint {
    const { touches, records, handler, ...described } = route;
    const admitted = (request: Request): Promise<Caller & Record<string, unknown>> =>
      admit(request, touches !== undefined) as Promise<Caller & Record<string, unknown>>;
    return new Endpoints('operator', PERSONAL, admitted, this.results).build({
      ...described,
      description: touches ? "A club's operator may call it too, within their club." : undefined,
      handler: async ({ input: given, ctx }) => {
        const input = given as z.output<In>;
        const { services, operator, request } = ctx;
        const eventIds = typeof touches === 'function' ? await touches(input, services) : null;
        if (eventIds) await requireOwnEvents(services.db, operator, eventIds);

        if (records === null || /^(GET|HEAD)$/.test(request.method)) return handler({ input, ctx });

        const summary = route.shortDescription;
        const eventId = new Set(eventIds).size === 1 ? eventIds![0] || undefined : undefined;
        const attemptId = await recordAttempt(services, operator, { summary, eventId });
        const output = await handler({ input, ctx }).catch(async (error: unknown) => {
          // A refusal has changed nothing. After any other failure, that is not known.
          if (asHttpError(error).status < 500) await record(ctx, [], attemptId);
          throw error;
        });
        const told = records?.(input, output) ?? summary;
        await record(
          ctx,
          typeof told === 'string' ? [{ summary: told, eventId }] : told,
          attemptId,
        );
        return output;
      },
    });
  }

  buildVoid<In extends IOSchema = Nothing>({
    handler,
    ...route
  }: Omit<Route<In, Nothing>, 'output' | 'handler'> & {
    handler(call: { input: z.output<In>; ctx: Context }): Promise<void>;
  }): Endpoint {
    return this.build<Nothing, In>({
      ...route,
      output: z.object({}),
      handler: call => handler(call).then(() => ({})),
    });
  }
}

export const operatorEndpoints = new OperatorEndpoints();

/** Replies with the bytes of a `downloadSchema`. */
export const operatorDownloads = new OperatorEndpoints(
  downloadResults(ez.buffer(), 'application/octet-stream'),
);
