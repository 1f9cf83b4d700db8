import type { Request, RequestHandler, Response } from 'express';
import pino, { type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';
import { HttpError } from './httpError';

const diagnosticSchema = z.union([z.string(), z.number()]).optional().catch(undefined);
const errorSchema = z.object({
  name: z.string(),
  message: z.string(),
  stack: z.string().default(''),
  cause: z.unknown().optional(),
  code: diagnosticSchema,
  status: diagnosticSchema,
  responseCode: diagnosticSchema,
  httpStatusCode: diagnosticSchema,
  apiError: diagnosticSchema,
});

/** Omits the messages of library errors, which quote addresses, URLs and column values. */
function serializeError(error: unknown): object | undefined {
  if (error instanceof HttpError) {
    return { code: error.code, message: error.message, cause: serializeError(error.cause) };
  }
  const parsedError = errorSchema.safeParse(error).data;
  if (parsedError === undefined) return undefined;
  const { message, stack, cause, ...diagnostics } = parsedError;
  const frames = stack.replace(message, '').match(/(?<=^ {4}at ).+$/gm);
  return { ...diagnostics, frames, cause: serializeError(cause) };
}

/** Writes synchronously, so an account event is in the log before its response is sent. */
export function createLogger(
  destination: DestinationStream = pino.destination({ sync: true }),
): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      // The route pattern replaces the URL, which is client-supplied text.
      res: (response: Response) => ({
        route: response.req.route?.path,
        statusCode: response.statusCode,
      }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
