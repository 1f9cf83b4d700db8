import { entitlementRequestSchema, type EntitlementResponse } from '@gout/protocol';
import { Router } from 'express';
import type { AppContext } from '../appContext';
import { authenticateRequest, getSession, requireSession } from '../auth/sessions';
import { signToken } from '../auth/tokens';
import type { PurchaseRow } from '../database/schema';
import { createRateLimiter, parseJsonBody } from '../requestLimits';
import { DAY_MS, MINUTE_MS } from '../time';
import { registerPurchase, requireAccountPurchase } from './purchases';

const ENTITLEMENT_TOKEN_LIFETIME_MS = DAY_MS;

export function createEntitlementRouter(context: AppContext): Router {
  const limitReceipts = createRateLimiter({ limit: 600, windowMs: MINUTE_MS });
  const router = Router();

  router.post('/entitlements', limitReceipts, parseJsonBody, async (request, response) => {
    const hasToken = request.get('Authorization') !== undefined;
    const session = hasToken ? await authenticateRequest(context, request) : undefined;
    const entitlementRequest = entitlementRequestSchema.parse(request.body);
    const purchase = await registerPurchase(context, entitlementRequest, session?.userId);
    response.json(await createEntitlement(context, purchase));
  });

  router.get('/entitlements', requireSession(context), async (_request, response) => {
    const purchase = await requireAccountPurchase(context, getSession(response).userId);
    response.json(await createEntitlement(context, purchase));
  });

  return router;
}

async function createEntitlement(
  context: AppContext,
  { id, productId, expiresAt }: PurchaseRow,
): Promise<EntitlementResponse> {
  const tokenExpiresAt = context.clock.getNowMs() + ENTITLEMENT_TOKEN_LIFETIME_MS;
  const entitlementToken = await signToken(context, 'entitlement', id, tokenExpiresAt);
  return { entitlementToken, productId, expiresAt };
}
