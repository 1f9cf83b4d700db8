import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { setTimeout } from 'node:timers/promises';
import { HttpError } from '../httpError';
import type { AppStoreSettings } from '../settings';
import { UPSTREAM_TIMEOUT_MS } from '../time';
import {
  parseProductId,
  type PurchaseReference,
  type PurchaseStatus,
  type ReceiptValidator,
  type StoreEnvironment,
  type StorePurchase,
} from './receiptValidator';

const PURCHASE_STATUSES = new Map<number | undefined, PurchaseStatus>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'active'],
  [Status.BILLING_RETRY, 'paymentFailed'],
  [Status.EXPIRED, 'expired'],
  [Status.REVOKED, 'refunded'],
]);

const UNKNOWN_PURCHASE_ERRORS = new Set<number | null>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.INVALID_TRANSACTION_ID,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

interface Endpoint {
  client: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

/** The receipt is a StoreKit 2 signed transaction (JWS). */
export class AppStoreReceiptValidator implements ReceiptValidator {
  private readonly endpoints: Record<StoreEnvironment, Endpoint>;

  constructor(settings: AppStoreSettings, ApiClient = AppStoreServerAPIClient) {
    const { bundleId, appId, issuerId, keyId, privateKey, rootCertificate } = settings;
    const signingKey = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    // Online checks would reject a receipt whose signing certificate has since expired. The state
    // of a purchase comes from Apple's API in any case.
    const hasOnlineChecks = false;
    const createEndpoint = (environment: Environment): Endpoint => ({
      client: new ApiClient(signingKey, keyId, issuerId, bundleId, environment),
      verifier: new SignedDataVerifier(
        [rootCertificate.raw],
        hasOnlineChecks,
        environment,
        bundleId,
        appId,
      ),
    });
    this.endpoints = {
      production: createEndpoint(Environment.PRODUCTION),
      sandbox: createEndpoint(Environment.SANDBOX),
    };
  }

  async validateReceipt(receipt: string): Promise<StorePurchase> {
    return this.fetchPurchase(await this.verifyReceipt(receipt));
  }

  async fetchPurchase(reference: PurchaseReference): Promise<StorePurchase> {
    try {
      // Apple's client has no timeout option.
      return await Promise.race([this.querySubscription(reference), rejectAfterTimeout()]);
    } catch (cause) {
      if (cause instanceof HttpError) throw cause;
      if (cause instanceof APIException && UNKNOWN_PURCHASE_ERRORS.has(cause.apiError)) {
        throw new HttpError('invalidReceipt', 'receipt: unknown to the App Store', { cause });
      }
      throw new HttpError('upstreamError', 'The request to the App Store failed', { cause });
    }
  }

  private async verifyReceipt(receipt: string): Promise<PurchaseReference> {
    try {
      // The unverified claim only selects the verifier, which checks it again.
      const environment =
        decodeJwt(receipt).environment === Environment.SANDBOX ? 'sandbox' : 'production';
      const { verifier } = this.endpoints[environment];
      const { originalTransactionId, productId } =
        await verifier.verifyAndDecodeTransaction(receipt);
      if (originalTransactionId === undefined) throw new Error('originalTransactionId is missing');
      return { originalTransactionId, environment, productId: parseProductId(productId) };
    } catch (cause) {
      throw new HttpError('invalidReceipt', 'receipt: failed verification', { cause });
    }
  }

  private async querySubscription({
    originalTransactionId,
    environment,
  }: PurchaseReference): Promise<StorePurchase> {
    const { client, verifier } = this.endpoints[environment];
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
    const subscription = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
    const status = PURCHASE_STATUSES.get(subscription?.status);
    if (!status || !subscription?.signedTransactionInfo || !subscription.signedRenewalInfo) {
      throw new HttpError('upstreamError', 'The App Store response lacks the subscription');
    }
    if (status !== 'active') return { status, originalTransactionId };

    const transaction = await verifier.verifyAndDecodeTransaction(
      subscription.signedTransactionInfo,
    );
    if (transaction.revocationDate !== undefined) {
      return { status: 'refunded', originalTransactionId };
    }
    let expiresAt = transaction.expiresDate ?? 0;
    if (subscription.status === Status.BILLING_GRACE_PERIOD) {
      const renewal = await verifier.verifyAndDecodeRenewalInfo(subscription.signedRenewalInfo);
      expiresAt = renewal.gracePeriodExpiresDate ?? expiresAt;
    }
    const productId = parseProductId(transaction.productId);
    return { status, originalTransactionId, environment, productId, expiresAt };
  }
}

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(UPSTREAM_TIMEOUT_MS, undefined, { ref: false });
  throw new HttpError('upstreamError', `The App Store did not answer in ${UPSTREAM_TIMEOUT_MS} ms`);
}
