import type { Request, RequestHandler, Response } from 'express';
import { LRUCache } from 'lru-cache';
import type { Archive } from '../archive/archive';
import { perArchive } from '../archive/per-archive';
import { todayOn } from '../clock';
import { servicesOf } from './access';
import { acceptedEncoding, type EncodedJson, sendJson } from './send-json';

/** Caches may keep the reply, and must check its ETag. */
export const PUBLIC = 'public, no-cache';

const MOST_BYTES = 32 * 1024 * 1024;
const BYTES_AROUND_A_REPLY = 500;

const repliesFrom = perArchive(
  () =>
    new LRUCache<string, EncodedJson>({
      maxSize: MOST_BYTES,
      sizeCalculation: ({ body }, key) => body.length + key.length + BYTES_AROUND_A_REPLY,
    }),
);

/** All that a kept reply may follow from, besides its address. */
export type Reading = { archive: Archive; today: string };

interface Keeping {
  reading?: Reading;
  keep?(reply: EncodedJson): void;
}

/** Asks the database for the latest revision only once in a request. */
export async function readingOf(request: Request): Promise<Reading> {
  const { publisher, clock } = servicesOf(request);
  const keeping: Keeping = request.res!.locals;
  return (keeping.reading ??= { archive: await publisher.archive(), today: todayOn(clock) });
}

/** Answers a repeated read with the bytes sent before. Only for routes of `archiveEndpoints`. */
export const keptReplies: RequestHandler = async (request, response, next) => {
  const { archive, today } = await readingOf(request);
  const replies = repliesFrom(archive);
  const key = `${today} ${acceptedEncoding(request)} ${request.url}`;
  const kept = replies.get(key);
  if (kept) return sendJson(response.set('Cache-Control', PUBLIC), kept);
  // A copy, because the body is a slice that would hold on to a larger buffer.
  (response.locals as Keeping).keep = ({ body, encoding }) =>
    replies.set(key, { body: Buffer.from(new Uint8Array(body).buffer), encoding });
  next();
};

/** Does nothing on a route without `keptReplies`. */
export function keepReply(response: Response, reply: EncodedJson): void {
  (response.locals as Keeping).keep?.(reply);
}
