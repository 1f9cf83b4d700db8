import type { StorePlatform } from '@gout/protocol';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../appContext';
import type { Database, PurchaseRow } from '../database/schema';
import { DAY_MS, MINUTE_MS } from '../time';
import type { ActiveStorePurchase } from './receiptValidator';

/** The longest time for which a refund goes undetected. */
const ACTIVE_CHECK_INTERVAL_MS = DAY_MS;
const INACTIVE_CHECK_INTERVAL_MS = MINUTE_MS;

/** Moves the purchase to `userId` if that is given, and keeps its current account otherwise. */
export function saveActivePurchase(
  { database, clock }: AppContext,
  platform: StorePlatform,
  purchase: ActiveStorePurchase,
  userId?: string,
): Promise<PurchaseRow> {
  const { originalTransactionId, environment, productId, expiresAt } = purchase;
  const nextCheckAt = Math.min(expiresAt, clock.getNowMs() + ACTIVE_CHECK_INTERVAL_MS);
  const state = { environment, productId, expiresAt, nextCheckAt };

  return database.transaction().execute(async (transaction) => {
    const replacedPurchase = await deleteReplacedPurchase(transaction, platform, purchase);
    return transaction
      .insertInto('purchases')
      .values({
        id: randomUUID(),
        platform,
        originalTransactionId,
        ...state,
        userId: userId ?? replacedPurchase?.userId,
      })
      .onConflict((conflict) =>
        conflict.columns(['platform', 'originalTransactionId']).doUpdateSet({ ...state, userId }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Keeps the account link, because a subscription can become active again. */
export async function deactivatePurchase(
  { database, clock }: AppContext,
  platform: StorePlatform,
  originalTransactionId: string,
): Promise<void> {
  await database
    .updateTable('purchases')
    .set({ expiresAt: 0, nextCheckAt: clock.getNowMs() + INACTIVE_CHECK_INTERVAL_MS })
    .where('platform', '=', platform)
    .where('originalTransactionId', '=', originalTransactionId)
    .execute();
}

async function deleteReplacedPurchase(
  database: Database,
  platform: StorePlatform,
  { replacedTransactionId }: ActiveStorePurchase,
): Promise<PurchaseRow | undefined> {
  if (replacedTransactionId === undefined) return undefined;
  return database
    .deleteFrom('purchases')
    .where('platform', '=', platform)
    .where('originalTransactionId', '=', replacedTransactionId)
    .returningAll()
    .executeTakeFirst();
}
