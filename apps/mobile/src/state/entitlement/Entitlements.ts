import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { ApiClient } from '../../services/apiClient';
import type { StorePurchase } from '../../services/billing';
import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import type { Session } from '../account/Session';
import { coalesceRuns } from '../coalesceRuns';
import {
  createEntitlementStore,
  FREE_ENTITLEMENT,
  isUnexpired,
  type Entitlement,
} from './entitlementStore';
import { isInconclusive, PurchaseValidator, type EntitlementResult } from './PurchaseValidator';

/** Derives `state` from this phone's store purchases and from the signed-in account. */
export class Entitlements {
  readonly state: StoreApi<Entitlement>;
  /** Never rejects. */
  readonly refreshEntitlement = coalesceRuns(() => this.runRefresh());
  /** Whether the last refresh found a store purchase that the server could not check. */
  hasUnverifiedPurchase = false;
  private token: string | null = null;
  /** Purchases that the store has announced since the last refresh began. */
  private readonly announcedPurchases: StorePurchase[] = [];
  private readonly validator: PurchaseValidator;

  constructor(
    private readonly services: Pick<Services, 'billing' | 'clock' | 'keyValueStorage'>,
    private readonly session: Session,
    private readonly apiClient: ApiClient,
  ) {
    this.state = createEntitlementStore(services);
    this.validator = new PurchaseValidator(services.billing, session, apiClient);
  }

  /** Returns the token for `/scan`, or null without premium or if the server is unreachable. */
  async getToken(): Promise<string | null> {
    if (this.token === null) await this.refreshEntitlement();
    return this.token;
  }

  trackPurchases(): Unsubscribe {
    return this.services.billing.addPurchaseListener((event) => {
      if (event.status !== 'purchased') return;
      this.announcedPurchases.push(event.purchase);
      void this.refreshEntitlement();
    });
  }

  private async runRefresh(): Promise<void> {
    const activePurchases = await this.services.billing.getActivePurchases().catch(() => null);
    const results = await this.validatePurchases([
      ...(activePurchases ?? []),
      ...this.announcedPurchases.splice(0),
    ]);
    this.hasUnverifiedPurchase = results.some(isInconclusive);
    const hasAccount = this.session.state.getState().status !== 'signedOut';
    if (hasAccount && !results.some((result) => result.isOk)) {
      results.push(
        await this.session.authorizeRequest((token) => this.apiClient.getAccountEntitlement(token)),
      );
    }

    const [grant] = results
      .flatMap((result) => (result.isOk ? [result.value] : []))
      .sort((left, right) => right.expiresAt - left.expiresAt);
    if (grant !== undefined) {
      this.token = grant.entitlementToken;
      this.updateState({ premium: true, productId: grant.productId, expiresAt: grant.expiresAt });
    } else if (activePurchases === null || results.some(isInconclusive)) {
      this.updateState({ premium: this.isPremiumWithoutServer() });
    } else {
      this.token = null;
      this.updateState(FREE_ENTITLEMENT);
    }
  }

  /** Skips an unchanged state, so that a refresh on a full disk reports no failed write. */
  private updateState(fields: Partial<Entitlement>): void {
    const current = this.state.getState();
    if (!shallow(current, { ...current, ...fields })) this.state.setState(fields);
  }

  private validatePurchases(purchases: StorePurchase[]): Promise<EntitlementResult[]> {
    const purchaseByReceipt = new Map(purchases.map((purchase) => [purchase.receipt, purchase]));
    return Promise.all(
      Array.from(purchaseByReceipt.values(), (purchase) =>
        this.validator.validatePurchase(purchase),
      ),
    );
  }

  /** The store's report extends an entitlement that the server once granted, but starts none. */
  private isPremiumWithoutServer(): boolean {
    const entitlement = this.state.getState();
    const isRenewed = entitlement.productId !== null && this.hasUnverifiedPurchase;
    return isRenewed || (entitlement.premium && isUnexpired(entitlement, this.services.clock));
  }
}
