import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { buildGoogleError, FakeGooglePlayService } from '../../test/FakeGooglePlayService';
import { GooglePlayReceiptValidator } from './GooglePlayReceiptValidator';

const INVALID_RECEIPT = { code: 'invalidReceipt' };
const LATER_EXPIRY_MS = Date.parse('2096-01-01');
const googlePlay = new FakeGooglePlayService().registerHooks();
const validator = new GooglePlayReceiptValidator(googlePlay.settings, googlePlay.fetch);

function validateSubscription(fields?) {
  return validator.validateReceipt(googlePlay.createSubscription(fields));
}

/** Keeps a later `forcedResponse` from answering the token request. */
async function cacheAccessToken() {
  await validateSubscription();
}

it('returns an active subscription', async () => {
  const purchaseToken = googlePlay.createSubscription();
  expect(await validator.validateReceipt(purchaseToken)).toEqual({
    status: 'active',
    originalTransactionId: purchaseToken,
    environment: 'production',
    productId: 'premium_monthly',
    expiresAt: Date.parse('2099-02-08T10:00:00.123Z'),
  });
});

it.each([
  ['CANCELED', 'active'],
  ['IN_GRACE_PERIOD', 'active'],
  ['ON_HOLD', 'paymentFailed'],
  ['PENDING_PURCHASE_CANCELED', 'paymentFailed'],
  ['PAUSED', 'paused'],
  ['EXPIRED', 'expired'],
])('reports SUBSCRIPTION_STATE_%s as %s', async (state, status) => {
  const purchase = await validateSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
  expect(purchase.status).toBe(status);
});

it('reports a pending purchase, which has no expiryTime', async () => {
  const purchase = await validateSubscription({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    lineItems: [{ productId: 'premium_monthly' }],
  });
  expect(purchase.status).toBe('pending');
});

it('uses the current plan during a deferred plan change', async () => {
  const lineItems = [
    { productId: 'premium_yearly' },
    { productId: 'premium_monthly', expiryTime: '2099-01-01T00:00:00Z' },
  ];
  expect(await validateSubscription({ lineItems })).toMatchObject({ productId: 'premium_monthly' });
});

it('reports status 410 as expired', async () => {
  await cacheAccessToken();
  googlePlay.forcedResponse = buildGoogleError(410, 'subscriptionPurchaseNoLongerAvailable');
  expect(await validateSubscription()).toMatchObject({ status: 'expired' });
});

it.each([
  [401, 'permissionDenied'],
  [403, 'quotaExceeded'],
  [503, 'backendError'],
])('reports status %i as an upstream error', async (status, reason) => {
  await cacheAccessToken();
  googlePlay.forcedResponse = buildGoogleError(status, reason);
  await expect(validateSubscription()).rejects.toMatchObject({ code: 'upstreamError' });
});

it('reports a rejected service account as an upstream error', async () => {
  const newValidator = new GooglePlayReceiptValidator(googlePlay.settings, googlePlay.fetch);
  googlePlay.forcedResponse = { status: 400, body: { error: 'invalid_grant' } };
  await expect(newValidator.validateReceipt('token')).rejects.toMatchObject({
    code: 'upstreamError',
  });
});

it.each(['unknown-token', 'fake:premium_monthly:1', '..', 'a/b'])(
  'rejects the receipt %s',
  async (receipt) => {
    await expect(validator.validateReceipt(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
  },
);

it('rejects another product', async () => {
  const lineItems = [{ productId: 'coins', expiryTime: '2099-01-01T00:00:00Z' }];
  await expect(validateSubscription({ lineItems })).rejects.toMatchObject(INVALID_RECEIPT);
});

it('rejects the purchase of another app', async () => {
  const settings = { ...googlePlay.settings, packageName: 'com.example.other' };
  const otherValidator = new GooglePlayReceiptValidator(settings, googlePlay.fetch);
  await expect(
    otherValidator.validateReceipt(googlePlay.createSubscription()),
  ).rejects.toMatchObject(INVALID_RECEIPT);
});

const overrideContext = () => ({ receiptValidators: { android: validator } });

describeOnEachDatabase('Google Play entitlements', { overrideContext }, (server) => {
  const postReceipt = (receipt, token?) =>
    server.sendRequest('POST /entitlements', { token, body: { platform: 'android', receipt } });

  it.each([
    [false, 400],
    [true, 200],
  ])('answers a test purchase under ALLOW_TEST_PURCHASES=%s with %i', async (isAllowed, status) => {
    server.context.settings.areTestPurchasesAllowed = isAllowed;
    const response = await postReceipt(googlePlay.createSubscription({ testPurchase: {} }));
    expect(response.status).toBe(status);
  });

  it('grants nothing for a cancelled subscription after its expiry', async () => {
    const receipt = googlePlay.createSubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    });
    server.nowMs = Date.parse('2100-01-01');
    expect(await postReceipt(receipt)).toMatchObject({ status: 403 });
  });

  it('finds a renewal at the expiry time', async () => {
    const { token } = await server.signIn();
    const buildLineItems = (timeMs) => [
      { productId: 'premium_monthly', expiryTime: new Date(timeMs) },
    ];
    const receipt = googlePlay.createSubscription({ lineItems: buildLineItems(server.nowMs + 1) });
    await postReceipt(receipt, token);
    googlePlay.updateSubscription(receipt, { lineItems: buildLineItems(LATER_EXPIRY_MS) });
    server.nowMs += 1;
    expect((await server.sendRequest('GET /entitlements', { token })).body.expiresAt).toBe(
      LATER_EXPIRY_MS,
    );
  });

  it('moves the account link to the purchase that replaces a plan', async () => {
    const { token } = await server.signIn();
    const linkedPurchaseToken = googlePlay.createSubscription();
    await postReceipt(linkedPurchaseToken, token);
    const lineItems = [{ productId: 'premium_yearly', expiryTime: '2098-01-01T00:00:00Z' }];
    await postReceipt(googlePlay.createSubscription({ linkedPurchaseToken, lineItems }));
    const { body } = await server.sendRequest('GET /entitlements', { token });
    expect(body.productId).toBe('premium_yearly');
  });
});
