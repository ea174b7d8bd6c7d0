import type { RequestHandler, Response } from 'express';
import { LRUCache } from 'lru-cache';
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

interface Keeping {
  keep?(reply: EncodedJson): void;
}

/**
 * Answers a repeated read with the bytes sent before. Only for a guest's routes whose reply follows
 * from the address, the archive and the day, and from nothing else.
 */
export const keptReplies: RequestHandler = async (request, response, next) => {
  const { archive, clock } = servicesOf(request);
  const replies = repliesFrom(await archive.current());
  const key = `${todayOn(clock)} ${acceptedEncoding(request)} ${request.url}`;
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
