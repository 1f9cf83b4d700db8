import express, { type RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { HttpError } from './httpError';

const MAX_DEFAULT_BODY_BYTES = 64_000;

export const parseJsonBody: RequestHandler = express.json({ limit: MAX_DEFAULT_BODY_BYTES });
export const parseFormBody: RequestHandler = express.urlencoded({ limit: MAX_DEFAULT_BODY_BYTES });

/** Counts in the memory of this instance, per IP address unless `keyGenerator` is given. */
export function createRateLimiter(options: {
  limit: number;
  windowMs: number;
  keyGenerator?: Options['keyGenerator'];
}): RequestHandler {
  const message = `The limit of ${options.limit} requests per ${options.windowMs} ms is reached`;
  return rateLimit({
    ...options,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new HttpError('rateLimited', message)),
  });
}
