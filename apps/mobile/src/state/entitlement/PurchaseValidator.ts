import type { EntitlementResponse } from '@gout/protocol';
import type { ApiClient, ApiResult } from '../../services/apiClient';
import type { Billing, StorePurchase } from '../../services/billing';
import type { Session } from '../account/Session';

export type EntitlementResult = ApiResult<EntitlementResponse>;

/** Returns whether the server neither granted nor denied the entitlement. */
export function isInconclusive(result: EntitlementResult): boolean {
  return (
    !result.isOk && result.error !== 'entitlementRequired' && result.error !== 'invalidReceipt'
  );
}

/** Submits receipts to the server, and finishes each transaction once the server has verified it. */
export class PurchaseValidator {
  private readonly finishedReceipts = new Set<string>();

  constructor(
    private readonly billing: Billing,
    private readonly session: Session,
    private readonly apiClient: ApiClient,
  ) {}

  async validatePurchase(purchase: StorePurchase): Promise<EntitlementResult> {
    const result = await this.submitReceipt(purchase.receipt);
    // StoreKit redelivers an expired or refunded transaction until it is finished.
    const isFinishable =
      result.isOk || (result.error === 'entitlementRequired' && this.billing.platform === 'ios');
    if (isFinishable && !this.finishedReceipts.has(purchase.receipt)) {
      try {
        await this.billing.finishPurchase(purchase);
        this.finishedReceipts.add(purchase.receipt);
      } catch {
        // The store still lists the purchase, so the next refresh finishes it.
      }
    }
    return result;
  }

  private async submitReceipt(receipt: string): Promise<EntitlementResult> {
    const sendRequest = (token: string | null): Promise<EntitlementResult> =>
      this.apiClient.registerPurchase({ platform: this.billing.platform, receipt }, token);
    const result = await this.session.authorizeRequest(sendRequest);
    // A purchase needs no account, so an unusable session token must not block it.
    const isTokenUnusable =
      !result.isOk && (result.error === 'invalidToken' || result.error === 'storageFailed');
    return isTokenUnusable ? sendRequest(null) : result;
  }
}
