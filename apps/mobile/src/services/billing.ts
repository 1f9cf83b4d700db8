import type { ProductId, StorePlatform } from '@gout/protocol';
import type { Unsubscribe } from './device';

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  productId: ProductId;
  /** The signed transaction on iOS, the purchase token on Android. */
  receipt: string;
}

export type PurchaseEvent =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'failed' };

export interface Billing {
  platform: StorePlatform;
  getProducts(): Promise<StoreProduct[]>;
  /** Opens the store's purchase sheet. The outcome arrives as a `PurchaseEvent`. */
  requestPurchase(productId: ProductId): Promise<void>;
  /** Also receives renewals and purchases that completed while the app was closed. */
  addPurchaseListener(listener: (event: PurchaseEvent) => void): Unsubscribe;
  /** Returns the paid, unexpired subscriptions without prompting the user. */
  getActivePurchases(): Promise<StorePurchase[]>;
  /** Refreshes the result of `getActivePurchases`. May prompt for the store password. */
  restorePurchases(): Promise<void>;
  /** Call only after the server has validated `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}
