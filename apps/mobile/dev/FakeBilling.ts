import type { ProductId, StorePlatform } from '@gout/protocol';
import type { Billing, PurchaseEvent, StoreProduct, StorePurchase } from '../src/services/billing';
import { Emitter } from './Emitter';

/** A store whose receipts the dev server's FakeReceiptValidator accepts. */
export class FakeBilling implements Billing {
  platform: StorePlatform = 'ios';
  nextPurchaseStatus: PurchaseEvent['status'] = 'purchased';
  activePurchases: StorePurchase[] = [];
  subscriptionSettingsOpenCount = 0;
  readonly finishedPurchases: StorePurchase[] = [];
  readonly purchases = new Emitter<PurchaseEvent>();
  readonly addPurchaseListener = this.purchases.addListener;

  addActivePurchase(productId: ProductId): StorePurchase {
    const transactionId = Math.random().toString(36).slice(2);
    const purchase = { productId, receipt: `fake:${productId}:${transactionId}` };
    this.activePurchases.push(purchase);
    return purchase;
  }

  async getProducts(): Promise<StoreProduct[]> {
    return [
      { productId: 'premium_monthly', displayPrice: '$4.99' },
      { productId: 'premium_yearly', displayPrice: '$29.99' },
    ];
  }

  async requestPurchase(productId: ProductId): Promise<void> {
    const status = this.nextPurchaseStatus;
    this.purchases.emitEvent(
      status === 'purchased' ? { status, purchase: this.addActivePurchase(productId) } : { status },
    );
  }

  async getActivePurchases(): Promise<StorePurchase[]> {
    return this.activePurchases;
  }

  async restorePurchases(): Promise<void> {}

  async finishPurchase(purchase: StorePurchase): Promise<void> {
    this.finishedPurchases.push(purchase);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.subscriptionSettingsOpenCount += 1;
  }
}
