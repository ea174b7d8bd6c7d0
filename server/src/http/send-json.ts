import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** Replies between these sizes are compressed here, and `compression` decides on the rest. */
const LEAST_BYTES = 1024;
const MOST_BYTES = 512 * 1024;

const COMPRESSORS = {
  br: (body: Buffer): Buffer =>
    brotliCompressSync(body, { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } }),
  gzip: (body: Buffer): Buffer => gzipSync(body, { level: 3 }),
};

/**
 * Compresses in one quick call. For a reply of ordinary size, the stream that `compression` sets up
 * and its trips to the thread pool cost more than working the reply out.
 */
export function sendJson(request: Request, response: Response, reply: unknown): void {
  const body = Buffer.from(JSON.stringify(reply));
  response.set('Content-Type', 'application/json; charset=utf-8');
  const encoding =
    body.length >= LEAST_BYTES &&
    body.length <= MOST_BYTES &&
    (['br', 'gzip'] as const).find(name => request.acceptsEncodings(name));
  if (!encoding) return void response.send(body);
  response.vary('Accept-Encoding').set('Content-Encoding', encoding);
  response.send(COMPRESSORS[encoding](body));
}
