import express, { type RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { HttpError } from './httpError';

const MAX_DEFAULT_BODY_BYTES = 64_000;

export const parseJsonBody: RequestHandler = express.json({ limit: MAX_DEFAULT_BODY_BYTES });
export const parseFormBody: RequestHandler = express.urlencoded({ limit: MAX_DEFAULT_BODY_BYTES });

/** Counts in the memory of this instance, per IP address unless `keyGenerator` is given. */
export function createRateLimiter(
  options: Pick<Options, 'limit' | 'windowMs'> & Partial<Pick<Options, 'keyGenerator'>>,
): RequestHandler {
  return rateLimit({
    ...options,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new HttpError('rateLimited', 'Too many requests')),
  });
}
