import express, { type RequestHandler } from 'express';
import { isOperator } from './access';

export const MOST_JSON_BYTES = 2 * 1024 * 1024;
export const MOST_UPLOAD_BYTES = 32 * 1024 * 1024;

/** A backup can be of any size, so its endpoint reads it from the request. */
const STREAMED = '/operator/restore';

const readJson = express.json({ limit: MOST_JSON_BYTES });
const readBytes = express.raw({ limit: MOST_UPLOAD_BYTES });

/**
 * JSON, or a file from the operator. A file's bytes become `raw` beside the query's fields, which
 * is the input that `ez.raw({ … })` describes.
 */
export const readBody: RequestHandler = (request, response, next) => {
  if (!request.is('application/octet-stream') || !isOperator(request)) {
    return readJson(request, response, next);
  }
  if (request.path === STREAMED) {
    request.body = { ...request.query, raw: Buffer.alloc(0) };
    return next();
  }
  readBytes(request, response, error => {
    request.body = { ...request.query, raw: request.body };
    next(error);
  });
};
