import express, { type RequestHandler } from 'express';
import createHttpError from 'http-errors';

/** Room for an address and two passwords, with every character escaped. */
export const FORM_BYTES = 8 * 1024;
export const MOST_JSON_BYTES = 2 * 1024 * 1024;
export const MOST_UPLOAD_BYTES = 32 * 1024 * 1024;

/** Parsing costs by the value, not by the byte. The largest sync has about 5,000. */
const MOST_JSON_VALUES = 20_000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

function refuseCrowdedJson(bytes: Buffer, charset: string): void {
  if (charset !== 'utf-8') throw createHttpError(415, 'Send JSON as UTF-8.');
  let values = 0;
  let inText = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at++;
    else if (byte === QUOTE) inText = !inText;
    else if (!inText && (byte === COMMA || byte === BRACKET || byte === BRACE)) values++;
    if (values > MOST_JSON_VALUES) throw createHttpError(413, 'The body holds too many values.');
  }
}

/** The limit is on the bytes after any decompression. */
export function jsonBody(limit: number): RequestHandler {
  const read = express.json({
    limit,
    verify: (_request, _response, bytes, charset) => refuseCrowdedJson(bytes, charset),
  });
  // The parser would take in all of a long body, at full speed, before it refused.
  return (request, response, next) => {
    const tooLarge = (): Error => createHttpError(413, { type: 'entity.too.large', limit });
    if (Number(request.headers['content-length']) > limit) return next(tooLarge());
    let room = limit;
    let settled = false;
    const count = ({ length }: Buffer): void => {
      if ((room -= length) < 0) settle(tooLarge());
    };
    // Either the count or the parser can finish first, with more of the body still to come.
    const settle = (error?: unknown): void => {
      if (settled) return;
      settled = true;
      request.off('data', count);
      next(error);
    };
    if (request.is('json')) request.on('data', count);
    read(request, response, settle);
  };
}

/** The bytes become `raw` beside the query's fields: the input that `ez.raw({ … })` describes. */
export function fileBody(limit: number): RequestHandler {
  const read = express.raw({ limit });
  return (request, response, next) =>
    read(request, response, error => {
      request.body = { ...request.query, raw: request.body };
      next(error);
    });
}

/** For a file of any size, which its endpoint reads from the request. */
export const streamedBody: RequestHandler = (request, _response, next) => {
  const raw = request.is('application/octet-stream') ? Buffer.alloc(0) : undefined;
  request.body = { ...request.query, raw };
  next();
};
