import type { RequestHandler } from 'express';
import type { AppContext } from '../appContext';
import { createTokenError, verifyBearerToken } from '../auth/tokens';
import { consumeQuota, releaseQuotas } from '../database/quotas';
import { HttpError } from '../httpError';
import { DAY_MS } from '../time';
import { findActivePurchase } from './purchases';

/** The statuses of requests that are refused before recognition. */
const UNCOUNTED_STATUSES = [400, 413, 415, 503];

export function createScanAuthorizer(context: AppContext): RequestHandler {
  const { database, clock, settings, logger } = context;

  return async (request, response, next) => {
    const purchaseId = await verifyBearerToken(context, 'entitlement', request);
    const purchase = await findActivePurchase(context, purchaseId);
    // A 401 makes the app refresh its entitlement, and so learn of the expiry or refund.
    if (purchase === undefined) throw createTokenError('entitlement');

    const quota = { key: `scans:${purchaseId}`, limit: settings.scanDailyLimit, windowMs: DAY_MS };
    const isAllowed = await consumeQuota(database, quota, clock.getNowMs());
    if (!isAllowed) {
      throw new HttpError('scanLimitReached', `A purchase allows ${quota.limit} scans per day`);
    }
    response.once('finish', () => {
      if (!UNCOUNTED_STATUSES.includes(response.statusCode)) return;
      releaseQuotas(database, [quota]).catch((error: unknown) => {
        logger.warn({ err: error }, 'Scan quota release failed');
      });
    });
    next();
  };
}
