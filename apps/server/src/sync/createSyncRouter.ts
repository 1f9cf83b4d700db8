import { MAX_SYNC_BODY_BYTES, syncRequestSchema } from '@gout/protocol';
import express, { Router } from 'express';
import type { AppContext } from '../appContext';
import { getSession, requireSession } from '../auth/sessions';
import { requireAccountPurchase } from '../entitlements/purchases';
import { createRateLimiter } from '../requestLimits';
import { MINUTE_MS } from '../time';
import { syncRecords } from './syncRecords';

export function createSyncRouter(context: AppContext): Router {
  const { database, clock } = context;
  // Uploading or downloading ten years of records takes about 90 requests.
  const limitPerAccount = createRateLimiter({
    limit: 1_200,
    windowMs: MINUTE_MS,
    keyGenerator: (_request, response) => getSession(response).userId,
  });

  return Router().post(
    '/sync',
    requireSession(context),
    limitPerAccount,
    express.json({ limit: MAX_SYNC_BODY_BYTES }),
    async (request, response) => {
      const { userId } = getSession(response);
      const syncRequest = syncRequestSchema.parse(request.body);
      await requireAccountPurchase(context, userId);
      const { status, body } = await syncRecords(database, userId, syncRequest, clock.getNowMs());
      response.status(status).json(body);
    },
  );
}
