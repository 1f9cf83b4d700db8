import type { Response } from 'express';
import { HttpError } from '../httpError';

/**
 * Rejects after `timeoutMs` even if `task` ignores its signal. The signal aborts when `response`
 * closes, which covers both the timeout response and a client that disconnects.
 */
export async function runWithTimeout<Result>(
  response: Response,
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  response.once('close', () => controller.abort());

  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new HttpError('timeout', `recognition exceeded ${timeoutMs} ms`);
    timer = setTimeout(reject, timeoutMs, error);
  });
  try {
    return await Promise.race([task(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
