import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** Replies between these sizes are compressed here, and `compression` decides on the rest. */
const LEAST_BYTES = 1024;
const MOST_BYTES = 512 * 1024;

const COMPRESSORS = {
  br: (body: Buffer): Buffer =>
    brotliCompressSync(body, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  gzip: (body: Buffer): Buffer => gzipSync(body, { level: 3 }),
};

type Encoding = keyof typeof COMPRESSORS;

export interface EncodedJson {
  body: Buffer;
  encoding?: Encoding;
}

export function acceptedEncoding(request: Request): Encoding | undefined {
  return (['br', 'gzip'] as const).find(name => request.acceptsEncodings(name));
}

/**
 * Compresses in one quick call. For a reply of ordinary size, the stream that `compression` sets up
 * and its trips to the thread pool cost more than working the reply out.
 */
export function encodeJson(request: Request, reply: unknown): EncodedJson {
  const body = Buffer.from(JSON.stringify(reply));
  const encoding =
    body.length >= LEAST_BYTES && body.length <= MOST_BYTES && acceptedEncoding(request);
  return encoding ? { body: COMPRESSORS[encoding](body), encoding } : { body };
}

export function sendJson(response: Response, { body, encoding }: EncodedJson): void {
  if (encoding) response.vary('Accept-Encoding').set('Content-Encoding', encoding);
  response.set('Content-Type', 'application/json; charset=utf-8').send(body);
}
