import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { LoopbackService } from './LoopbackService';

const SUBSCRIPTION_PATH =
  '/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token';

export function buildGoogleError(status, reason) {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

/** Implements the service account token exchange and purchases.subscriptionsv2.get. */
export class FakeGooglePlayService extends LoopbackService {
  private readonly accountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly accessToken = randomUUID();
  private readonly subscriptions = new Map();
  readonly settings = {
    packageName: 'com.example.gout',
    clientEmail: 'server@example.iam.gserviceaccount.com',
    privateKey: this.accountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };

  /** Sends a request for any Google host to this service. */
  readonly fetch = (url, { method, headers, body }) =>
    fetch(`${this.url}${new URL(url).pathname}`, { method, headers, body });

  constructor() {
    super();
    this.app.post('/token', async ({ body }, response) => {
      const { payload } = await jwtVerify(body.assertion, this.accountKeys.publicKey, {
        issuer: this.settings.clientEmail,
        audience: 'https://oauth2.googleapis.com/token',
      });
      if (payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') {
        return response.status(400).json({ error: 'invalid_scope' });
      }
      response.json({ access_token: this.accessToken, token_type: 'Bearer', expires_in: 3599 });
    });
    this.app.get(SUBSCRIPTION_PATH, (request, response) => {
      const { status, body } = this.findSubscription(request);
      response.status(status).json(body);
    });
  }

  /** Returns the purchase token. */
  createSubscription(fields = {}) {
    const purchaseToken = `abcdefghijklmnop.AO-J1O_${randomUUID()}`;
    this.subscriptions.set(purchaseToken, {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId: 'premium_monthly', expiryTime: '2099-02-08T10:00:00.123456789Z' }],
      ...fields,
    });
    return purchaseToken;
  }

  updateSubscription(purchaseToken, fields) {
    Object.assign(this.subscriptions.get(purchaseToken), fields);
  }

  private findSubscription({ headers, params }) {
    if (headers.authorization !== `Bearer ${this.accessToken}`) {
      return buildGoogleError(401, 'authError');
    }
    if (params.packageName !== this.settings.packageName) {
      return buildGoogleError(400, 'purchaseTokenDoesNotMatchPackageName');
    }
    const body = this.subscriptions.get(params.token);
    return body ? { status: 200, body } : buildGoogleError(400, 'invalid');
  }
}
