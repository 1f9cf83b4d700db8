import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { DAY_MS } from '../src/time';
import { createAppStoreSigner } from './createAppStoreSigner';
import { LoopbackService } from './LoopbackService';

/** Implements Get All Subscription Statuses of the App Store Server API. */
export class FakeAppStoreService extends LoopbackService {
  private readonly signer = createAppStoreSigner();
  private readonly developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  readonly subscriptions = new Map();
  readonly settings = {
    bundleId: 'com.example.gout',
    appId: 1234,
    issuerId: 'issuer-id',
    keyId: 'KEY1234567',
    privateKey: this.developerKeys.privateKey,
    rootCertificate: this.signer.rootCertificate,
  };

  constructor() {
    super();
    this.app.get('/inApps/v1/subscriptions/:transactionId', async (request, response) => {
      const token = request.get('Authorization').replace('Bearer ', '');
      await jwtVerify(token, this.developerKeys.publicKey, {
        issuer: this.settings.issuerId,
        audience: 'appstoreconnect-v1',
      });
      const subscription = this.subscriptions.get(request.params.transactionId);
      if (subscription) return response.json(await this.buildStatusResponse(subscription));
      response.status(404).json({
        errorCode: APIError.TRANSACTION_ID_NOT_FOUND,
        errorMessage: 'Transaction id not found.',
      });
    });
  }

  /** Returns Apple's own client class, directed at this service. */
  createClientClass() {
    const { url } = this;
    return class extends AppStoreServerAPIClient {
      makeFetchRequest(path, query, method, body, headers) {
        return fetch(`${url}${path}?${query}`, { method, body, headers });
      }
    };
  }

  /** A test mutates the returned subscription to change the store's state. */
  async createSubscription(transactionFields = {}) {
    const transactionId = String(randomInt(2 ** 47));
    const transaction = {
      transactionId,
      originalTransactionId: transactionId,
      bundleId: this.settings.bundleId,
      productId: 'premium_monthly',
      type: 'Auto-Renewable Subscription',
      environment: 'Production',
      expiresDate: Date.now() + 30 * DAY_MS,
      ...transactionFields,
    };
    const receipt = await this.signer.signPayload(transaction);
    const subscription = { receipt, status: Status.ACTIVE, transaction, renewal: {} };
    this.subscriptions.set(transactionId, subscription);
    return subscription;
  }

  private async buildStatusResponse({ status, transaction, renewal }) {
    const { originalTransactionId, environment, bundleId } = transaction;
    const lastTransaction = {
      status,
      originalTransactionId,
      signedTransactionInfo: await this.signer.signPayload(transaction),
      signedRenewalInfo: await this.signer.signPayload({
        originalTransactionId,
        environment,
        ...renewal,
      }),
    };
    return {
      environment,
      bundleId,
      appAppleId: this.settings.appId,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
    };
  }
}
