import { PRODUCT_IDS, type ProductId, type StorePlatform } from '@gout/protocol';
import { HttpError } from '../httpError';

export type StoreEnvironment = 'production' | 'sandbox';

export interface PurchaseReference {
  /** Constant across renewals. On Google Play it is the purchase token. */
  originalTransactionId: string;
  environment: StoreEnvironment;
  productId: ProductId;
}

export interface ActiveStorePurchase extends PurchaseReference {
  status: 'active';
  /** Includes a billing grace period. */
  expiresAt: number;
  /** The `originalTransactionId` of the purchase that this one supersedes after a plan change. */
  replacedTransactionId?: string;
}

interface InactiveStorePurchase {
  status: 'pending' | 'paymentFailed' | 'paused' | 'expired' | 'refunded';
  originalTransactionId: string;
}

export type StorePurchase = ActiveStorePurchase | InactiveStorePurchase;
export type PurchaseStatus = StorePurchase['status'];

/**
 * Both methods return the store's current state. They throw an `HttpError`: `invalidReceipt` if the
 * store rejects the purchase, `upstreamError` if the store cannot be queried.
 */
export interface ReceiptValidator {
  validateReceipt(receipt: string): Promise<StorePurchase>;
  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase>;
}

/** A platform whose store credentials are not set has no validator. */
export type ReceiptValidators = Partial<Record<StorePlatform, ReceiptValidator>>;

export function parseProductId(storeProductId: string | undefined): ProductId {
  const productId = PRODUCT_IDS.find((id) => id === storeProductId);
  if (productId === undefined) {
    throw new HttpError('invalidReceipt', `receipt: unknown productId ${storeProductId}`);
  }
  return productId;
}
