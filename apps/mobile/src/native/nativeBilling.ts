import { PRODUCT_IDS, type ProductId } from '@gout/protocol';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, PurchaseEvent, StoreProduct, StorePurchase } from '../services/billing';

type Plan = StoreProduct & { offerToken: string | null | undefined };

function findProductId(sku: string): ProductId | undefined {
  return PRODUCT_IDS.find((productId) => productId === sku);
}

function convertError({ code }: { code?: unknown }): PurchaseEvent {
  if (code === Iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
  const isPending = code === Iap.ErrorCode.Pending || code === Iap.ErrorCode.DeferredPayment;
  return { status: isPending ? 'pending' : 'failed' };
}

async function fetchPlans(): Promise<Plan[]> {
  const products = (await Iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' })) ?? [];
  return products.flatMap((product) => {
    const productId = findProductId(product.id);
    // Google Play lists promotions beside the base plan, which is the offer with a single phase.
    const basePlan = product.subscriptionOffers?.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    const { displayPrice } = basePlan ?? product;
    return productId ? [{ productId, displayPrice, offerToken: basePlan?.offerTokenAndroid }] : [];
  });
}

export function createNativeBilling(): Billing {
  const listeners = new Set<(event: PurchaseEvent) => void>();
  /** `finishTransaction` requires the store's own purchase object. */
  const nativePurchaseByReceipt = new Map<string, Iap.Purchase>();
  let connection: Promise<boolean> | undefined;

  /** Connects on first use, and again after a failed operation. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= Iap.initConnection();
      await connection;
      return await operation();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  function convertPurchase(nativePurchase: Iap.Purchase): StorePurchase | undefined {
    const productId = findProductId(nativePurchase.productId);
    const receipt = nativePurchase.purchaseToken;
    if (!productId || !receipt || nativePurchase.purchaseState !== 'purchased') return undefined;
    nativePurchaseByReceipt.set(receipt, nativePurchase);
    return { productId, receipt };
  }

  function convertUpdate(nativePurchase: Iap.Purchase): PurchaseEvent {
    const purchase = convertPurchase(nativePurchase);
    if (purchase) return { status: 'purchased', purchase };
    return { status: nativePurchase.purchaseState === 'pending' ? 'pending' : 'failed' };
  }

  async function getActivePurchases(): Promise<StorePurchase[]> {
    const nativePurchases = await callStore(Iap.getAvailablePurchases);
    return nativePurchases.flatMap((nativePurchase) => convertPurchase(nativePurchase) ?? []);
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getProducts: () => callStore(fetchPlans),
    getActivePurchases,

    async requestPurchase(sku) {
      const plans = await callStore(fetchPlans);
      const offerToken = plans.find((plan) => plan.productId === sku)?.offerToken;
      const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
      const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
      // expo-iap reports a cancellation or failure as an event, a rejection, or both.
      await Iap.requestPurchase({ type: 'subs', request }).catch((error) => {
        for (const listener of listeners) listener(convertError(error));
      });
    },

    addPurchaseListener(listener) {
      listeners.add(listener);
      const errorSubscription = Iap.purchaseErrorListener((error) => {
        // iOS also emits a failed fetchProducts call here, although no purchase was requested.
        if (error.code !== Iap.ErrorCode.QueryProduct) listener(convertError(error));
      });
      const updateSubscription = Iap.purchaseUpdatedListener(
        (nativePurchase) => listener(convertUpdate(nativePurchase)),
        // A repeated request returns the same transaction, which by default emits no event.
        { dedupeTransactionIOS: false },
      );
      return () => {
        listeners.delete(listener);
        errorSubscription.remove();
        updateSubscription.remove();
      };
    },

    async restorePurchases() {
      await callStore(Iap.restorePurchases);
    },

    async finishPurchase({ productId, receipt }) {
      const purchase = nativePurchaseByReceipt.get(receipt);
      if (purchase === undefined) {
        throw new Error(`the receipt of productId "${productId}" was not issued by this Billing`);
      }
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
      await Iap.finishTransaction({ purchase, isConsumable: false });
    },

    async openSubscriptionSettings() {
      const [purchase] = await getActivePurchases();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: purchase?.productId ?? PRODUCT_IDS[0],
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
