import { getFood } from '@gout/catalog';
import {
  SCAN_TIMEOUT_MS,
  scanQuerySchema,
  type ScanQuery,
  type ScanResponse,
} from '@gout/protocol';
import express, { Router, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from '../httpError';
import { MAX_JPEG_BYTES, validateJpeg } from './jpeg';
import { matchFoods } from './matchFoods';
import { plateRecognitionSchema, textRecognitionSchema, type Recognizer } from './recognizer';
import { runWithTimeout } from './runWithTimeout';

interface ScanRouterOptions {
  recognizer: Recognizer;
  /** Checks the entitlement token and the daily limit. */
  authorizeScan: RequestHandler;
  logger: Logger;
  timeoutMs?: number;
}

export function createScanRouter({
  recognizer,
  authorizeScan,
  logger,
  timeoutMs = SCAN_TIMEOUT_MS,
}: ScanRouterOptions): Router {
  // validateJpeg checks the bytes, so Content-Type is not consulted.
  const readBody = express.raw({ type: () => true, limit: MAX_JPEG_BYTES, inflate: false });

  // authorizeScan precedes readBody so that an unauthorized upload is never buffered.
  return Router().post('/scan', authorizeScan, readBody, async (request, response) => {
    const query = scanQuerySchema.parse(request.query);
    const jpeg = await validateJpeg(request.body);
    const result = await runWithTimeout(response, timeoutMs, (signal) =>
      scanPhoto(recognizer, jpeg, query, signal).catch(throwAsHttpError),
    );
    logger.debug({ mode: query.mode, candidateCount: result.candidates.length }, 'scan completed');
    response.json(result);
  });
}

async function scanPhoto(
  recognizer: Recognizer,
  jpeg: Buffer,
  { mode, language }: ScanQuery,
  signal: AbortSignal,
): Promise<ScanResponse> {
  if (mode === 'ingredients') {
    const output = await recognizer.recognizeText(jpeg, language, signal);
    return { candidates: [], ingredientsText: textRecognitionSchema.parse(output).text };
  }
  const output = await recognizer.recognizePlate(jpeg, signal);
  const matches = matchFoods(plateRecognitionSchema.parse(output).candidates);
  return {
    candidates: matches.map((match) => ({ ...match, name: getFood(match.foodId).names[language] })),
  };
}

function throwAsHttpError(error: unknown): never {
  if (error instanceof HttpError) throw error;
  throw new HttpError('upstreamError', 'recognizer failed or returned an invalid result', {
    cause: error,
  });
}
