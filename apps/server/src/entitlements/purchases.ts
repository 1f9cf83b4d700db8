import type { EntitlementRequest, StorePlatform } from '@gout/protocol';
import type { AppContext } from '../appContext';
import type { PurchaseRow } from '../database/schema';
import { HttpError } from '../httpError';
import { MINUTE_MS } from '../time';
import type { ReceiptValidator, StorePurchase } from './receiptValidator';
import { deactivatePurchase, saveActivePurchase } from './savePurchase';

const STORE_RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/** Validates the receipt with its store and returns the active purchase, linked to `userId`. */
export async function registerPurchase(
  context: AppContext,
  { platform, receipt }: EntitlementRequest,
  userId: string | undefined,
): Promise<PurchaseRow> {
  const storePurchase = await getValidator(context, platform).validateReceipt(receipt);
  const purchase = await applyStoreState(context, platform, storePurchase, userId);
  if (purchase) return purchase;
  const status = storePurchase.status === 'active' ? 'expired' : storePurchase.status;
  throw new HttpError('entitlementRequired', `receipt: the purchase status is ${status}`);
}

export async function requireAccountPurchase(
  context: AppContext,
  userId: string,
): Promise<PurchaseRow> {
  const purchases = await context.database
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const purchase of purchases) {
    const activePurchase = await refreshPurchase(context, purchase);
    if (activePurchase) return activePurchase;
  }
  throw new HttpError('entitlementRequired', 'The account has no active purchase');
}

export async function findActivePurchase(
  context: AppContext,
  purchaseId: string,
): Promise<PurchaseRow | undefined> {
  const purchase = await context.database
    .selectFrom('purchases')
    .selectAll()
    .where('id', '=', purchaseId)
    .executeTakeFirst();
  return purchase && refreshPurchase(context, purchase);
}

/** Queries the store if a check is due. Returns the purchase only if it is active. */
async function refreshPurchase(
  context: AppContext,
  purchase: PurchaseRow,
): Promise<PurchaseRow | undefined> {
  const { database, clock, logger } = context;
  const { id, platform, originalTransactionId, expiresAt } = purchase;
  const nowMs = clock.getNowMs();
  const isExpired = expiresAt <= nowMs;
  if (nowMs < purchase.nextCheckAt) return isExpired ? undefined : purchase;

  try {
    const storePurchase = await getValidator(context, platform).fetchPurchase(purchase);
    return await applyStoreState(context, platform, storePurchase);
  } catch (error) {
    if (error instanceof HttpError && error.code === 'invalidReceipt') {
      await deactivatePurchase(context, platform, originalTransactionId);
      return undefined;
    }
    // A store outage neither ends a paid period nor proves that the subscription was not renewed.
    if (isExpired) throw error;
    logger.warn({ err: error }, 'Purchase check failed and will be retried');
    const nextCheckAt = Math.min(expiresAt, nowMs + STORE_RETRY_INTERVAL_MS);
    await database.updateTable('purchases').set({ nextCheckAt }).where('id', '=', id).execute();
    return purchase;
  }
}

/** Saves the store's answer. Returns the purchase only if it is active. */
async function applyStoreState(
  context: AppContext,
  platform: StorePlatform,
  storePurchase: StorePurchase,
  userId?: string,
): Promise<PurchaseRow | undefined> {
  if (storePurchase.status !== 'active' || storePurchase.expiresAt <= context.clock.getNowMs()) {
    await deactivatePurchase(context, platform, storePurchase.originalTransactionId);
    return undefined;
  }
  if (storePurchase.environment === 'sandbox' && !context.settings.areTestPurchasesAllowed) {
    throw new HttpError('invalidReceipt', 'receipt: a test purchase requires ALLOW_TEST_PURCHASES');
  }
  return saveActivePurchase(context, platform, storePurchase, userId);
}

function getValidator(context: AppContext, platform: StorePlatform): ReceiptValidator {
  const validator = context.receiptValidators[platform];
  if (validator) return validator;
  throw new HttpError(
    'upstreamError',
    `Purchases for platform ${platform} are not configured on this server`,
  );
}
