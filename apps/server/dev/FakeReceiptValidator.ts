import type { ProductId } from '@gout/protocol';
import {
  parseProductId,
  type PurchaseReference,
  type PurchaseStatus,
  type ReceiptValidator,
  type StorePurchase,
} from '../src/entitlements/receiptValidator';
import { HttpError } from '../src/httpError';
import { DAY_MS, type Clock } from '../src/time';

const RECEIPT_PATTERN = /^fake:(\w{1,50}):([\x21-\x7e]{1,200})$/;
const PERIOD_DAYS: Record<ProductId, number> = { premium_monthly: 30, premium_yearly: 365 };

type FakeStatus = PurchaseStatus | 'storeUnreachable';

/** Accepts `fake:<productId>:<transactionId>`. A purchase renews until `setStatus` changes it. */
export class FakeReceiptValidator implements ReceiptValidator {
  private readonly statusByTransactionId = new Map<string, FakeStatus>();

  constructor(private readonly clock: Clock) {}

  setStatus(transactionId: string, status: FakeStatus): void {
    this.statusByTransactionId.set(transactionId, status);
  }

  async validateReceipt(receipt: string): Promise<StorePurchase> {
    const [, productId, originalTransactionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
    if (originalTransactionId === undefined) {
      throw new HttpError('invalidReceipt', 'receipt: expected fake:<productId>:<transactionId>');
    }
    return this.fetchPurchase({
      originalTransactionId,
      environment: 'production',
      productId: parseProductId(productId),
    });
  }

  async fetchPurchase(reference: PurchaseReference): Promise<StorePurchase> {
    const { originalTransactionId, environment, productId } = reference;
    const status = this.statusByTransactionId.get(originalTransactionId) ?? 'active';
    if (status === 'storeUnreachable') {
      throw new HttpError('upstreamError', 'The store is unreachable');
    }
    if (status !== 'active') return { status, originalTransactionId };
    const expiresAt = this.clock.getNowMs() + PERIOD_DAYS[productId] * DAY_MS;
    return { status, originalTransactionId, environment, productId, expiresAt };
  }
}
