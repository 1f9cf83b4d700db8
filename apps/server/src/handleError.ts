import type { ErrorResponse } from '@gout/protocol';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { HttpError } from './httpError';

const MAX_REPORTED_ISSUES = 5;

/** The shape of the `http-errors` objects that body-parser and the Express router throw. */
const clientErrorSchema = z.object({
  statusCode: z.int().min(400).max(499),
  limit: z.number().optional(),
});

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const httpError = convertToHttpError(error);
  // pino-http logs this property when the response finishes.
  response.err = httpError;
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const body: ErrorResponse = { code: httpError.code, message: httpError.message };
  response.status(httpError.status).json(body);
};

export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof z.ZodError) return new HttpError('invalidRequest', formatIssues(error));

  const clientError = clientErrorSchema.safeParse(error).data;
  switch (clientError?.statusCode) {
    case undefined:
      return new HttpError('internalError', 'Internal server error', { cause: error });
    case 413:
      return new HttpError('payloadTooLarge', formatSizeLimit(clientError.limit));
    case 415:
      return new HttpError('unsupportedMediaType', 'body: unsupported charset or content encoding');
    default:
      // The parser's own message quotes the body, which can contain personal data.
      return new HttpError('invalidRequest', 'body: cannot be parsed');
  }
}

function formatSizeLimit(limitBytes: number | undefined): string {
  return limitBytes === undefined ? 'body: too large' : `body: must be at most ${limitBytes} bytes`;
}

function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}
