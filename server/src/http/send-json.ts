import { promisify } from 'node:util';
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const LEAST_BYTES = 1024;
/** Up to this size, a trip to the thread pool costs more than compressing does. */
const MOST_BYTES_IN_PLACE = 48 * 1024;

const QUICK = { level: 3, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
const COMPRESSORS = {
  br: { inPlace: brotliCompressSync, inPool: promisify(brotliCompress) },
  gzip: { inPlace: gzipSync, inPool: promisify(gzip) },
};

type Encoding = keyof typeof COMPRESSORS;

export interface EncodedJson {
  body: Buffer;
  encoding?: Encoding;
}

export function acceptedEncoding(request: Request): Encoding | undefined {
  return (['br', 'gzip'] as const).find(name => request.acceptsEncodings(name));
}

/** Compresses in one call. Through `compression`'s stream, a process answers half as many. */
export async function encodeJson(request: Request, reply: unknown): Promise<EncodedJson> {
  const body = Buffer.from(JSON.stringify(reply));
  const encoding = body.length >= LEAST_BYTES && acceptedEncoding(request);
  if (!encoding) return { body };
  const compress = COMPRESSORS[encoding][body.length > MOST_BYTES_IN_PLACE ? 'inPool' : 'inPlace'];
  return { body: await compress(body, QUICK), encoding };
}

export function sendJson(response: Response, { body, encoding }: EncodedJson): void {
  if (encoding) response.vary('Accept-Encoding').set('Content-Encoding', encoding);
  response.set('Content-Type', 'application/json; charset=utf-8').send(body);
}
