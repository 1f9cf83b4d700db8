import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { HttpError } from '../httpError';
import type { GooglePlaySettings } from '../settings';
import { UPSTREAM_TIMEOUT_MS } from '../time';
import {
  parseProductId,
  type PurchaseReference,
  type PurchaseStatus,
  type ReceiptValidator,
  type StorePurchase,
} from './receiptValidator';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** The token becomes a URL path segment, so it must not be a dot segment or contain a separator. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;

/** Google Play reports a revoked subscription as expired; a cancelled one runs until its expiry. */
const PURCHASE_STATUSES = new Map<string, PurchaseStatus>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'active'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'paymentFailed'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'paymentFailed'],
  ['SUBSCRIPTION_STATE_PAUSED', 'paused'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
]);

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
});

/** The used fields of the SubscriptionPurchaseV2 resource. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
});

/** The receipt is a Google Play purchase token. */
export class GooglePlayReceiptValidator implements ReceiptValidator {
  private readonly authClient: JWT;

  constructor(
    private readonly settings: GooglePlaySettings,
    private readonly fetchImplementation = fetch,
  ) {
    this.authClient = new JWT({
      email: settings.clientEmail,
      key: settings.privateKey,
      scopes: [API_SCOPE],
      transporterOptions: { fetchImplementation, timeout: UPSTREAM_TIMEOUT_MS },
    });
  }

  async validateReceipt(receipt: string): Promise<StorePurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(receipt)) {
      throw new HttpError('invalidReceipt', 'receipt: is not a purchase token');
    }
    try {
      return await this.querySubscription(receipt);
    } catch (cause) {
      if (cause instanceof HttpError) throw cause;
      throw new HttpError('upstreamError', 'The request to Google Play failed', { cause });
    }
  }

  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase> {
    return this.validateReceipt(reference.originalTransactionId);
  }

  private async querySubscription(purchaseToken: string): Promise<StorePurchase> {
    const { token: accessToken } = await this.authClient.getAccessToken();
    const response = await this.fetchImplementation(
      `${APPLICATIONS_URL}/${this.settings.packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
      {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
      },
    );
    switch (response.status) {
      case 200:
        return convertToPurchase(purchaseToken, subscriptionSchema.parse(await response.json()));
      case 400:
      case 404:
        throw new HttpError('invalidReceipt', 'receipt: unknown to Google Play for this app');
      case 410:
        // The subscription expired too long ago to be queried.
        return { status: 'expired', originalTransactionId: purchaseToken };
      default:
        throw new HttpError('upstreamError', `Google Play answered with status ${response.status}`);
    }
  }
}

function convertToPurchase(
  originalTransactionId: string,
  subscription: z.infer<typeof subscriptionSchema>,
): StorePurchase {
  const { subscriptionState, lineItems, testPurchase, linkedPurchaseToken } = subscription;
  const status = PURCHASE_STATUSES.get(subscriptionState);
  if (status === undefined) {
    throw new HttpError('upstreamError', `Unknown subscriptionState ${subscriptionState}`);
  }
  if (status !== 'active') return { status, originalTransactionId };

  // A deferred plan change lists both plans.
  const lineItem = lineItems.reduce((latest, item) =>
    item.expiryTime > latest.expiryTime ? item : latest,
  );
  return {
    status,
    originalTransactionId,
    environment: testPurchase ? 'sandbox' : 'production',
    productId: parseProductId(lineItem.productId),
    expiresAt: lineItem.expiryTime,
    replacedTransactionId: linkedPurchaseToken,
  };
}
