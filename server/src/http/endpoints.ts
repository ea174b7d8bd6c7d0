import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Request, RequestHandler } from 'express';
import { EndpointsFactory, type FlatObject, Middleware, ResultHandler } from 'express-zod-api';
import { z } from 'zod';
import type { SignedIn, User } from '../accounts/sessions';
import type { Services } from '../services';
import { bearerToken, requireUser, servicesOf } from './access';
import { fileBody, FORM_BYTES, jsonBody, MOST_JSON_BYTES, MOST_UPLOAD_BYTES } from './bodies';
import { setGate } from './gates';
import { keepReply, PUBLIC, readingOf } from './kept-replies';
import { refuse } from './refusals';
import { encodeJson, sendJson } from './send-json';

export type Access = 'guest' | 'user' | 'operator';

const refusal = z.object({ message: z.string() }).meta({ id: 'Refusal' });

const plainResults = new ResultHandler({
  positive: output => output,
  negative: refusal,
  handler: async ({ error, output, request, response }) => {
    if (error) return refuse(error, request, response);
    const reply = await encodeJson(request, output);
    keepReply(response, reply);
    sendJson(response, reply);
  },
});

export const downloadSchema = z.object({ file: z.custom<Readable>() });

export function downloadResults(schema: z.ZodType, mimeType: string): Results {
  return new ResultHandler({
    positive: { schema, mimeType },
    negative: refusal,
    handler: async ({ error, output, request, response }) => {
      if (error) return refuse(error, request, response);
      const { file } = downloadSchema.parse(output);
      try {
        // Until the first byte, a failure can still be answered with its message.
        await once(file, 'readable');
        await pipeline(file, response.type(mimeType));
      } catch (failure) {
        const hungUp = (failure as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
        if (!hungUp) refuse(failure, request, response);
      }
    },
  });
}

export type Results = ConstructorParameters<typeof EndpointsFactory>[0];

function bodyFor(access: Access, input: z.ZodType | undefined): RequestHandler {
  if (access !== 'operator') return jsonBody(FORM_BYTES);
  const takesFile = input instanceof z.ZodObject && 'raw' in input.shape;
  return takesFile ? fileBody(MOST_UPLOAD_BYTES) : jsonBody(MOST_JSON_BYTES);
}

/** Builds the endpoints of one access rule, which becomes their tag in the OpenAPI document. */
export class Endpoints<Context extends FlatObject> extends EndpointsFactory<
  undefined,
  Context & { services: Services }
> {
  constructor(
    access: Access,
    caching: string,
    admit: (request: Request) => Promise<Context>,
    results: Results = plainResults,
  ) {
    super(results);
    this.middlewares.push(
      new Middleware({
        security: access === 'guest' ? undefined : { type: 'bearer', format: `${access} token` },
        handler: async ({ request, response }) => {
          response.set('Cache-Control', request.method === 'POST' ? 'no-store' : caching);
          return { ...(await admit(request)), services: servicesOf(request) };
        },
      }),
    );
    const build = this.build.bind(this);
    this.build = props =>
      setGate(build({ ...props, tag: access }), {
        admit,
        readBody: bodyFor(access, props.input),
      });
  }
}

export const PERSONAL = 'private, no-store';

/** For anyone, with the same reply for everyone. */
export const guestEndpoints = new Endpoints('guest', PUBLIC, async () => ({}));

/** For anyone, from the archive alone, so that a reply can be kept. */
export const archiveEndpoints = new Endpoints('guest', PUBLIC, readingOf);

/** For anyone, with more for a signed-in user. A token that is sent must be a live one. */
export const viewerEndpoints = new Endpoints<{ user: User | null }>(
  'guest',
  PERSONAL,
  async request => ({ user: bearerToken(request) ? (await requireUser(request)).user : null }),
);

const admitUser = async (request: Request): Promise<Pick<SignedIn, 'user' | 'session'>> =>
  requireUser(request);

export const userEndpoints = new Endpoints('user', PERSONAL, admitUser);

/** Replies with a `downloadSchema` of JSON that is too long to hold whole. */
export const userDownloads = (json: z.ZodType): typeof userEndpoints =>
  new Endpoints('user', PERSONAL, admitUser, downloadResults(json, 'application/json'));
