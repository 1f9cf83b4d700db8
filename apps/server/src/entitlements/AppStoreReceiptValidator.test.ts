import { APIError, Status } from '@apple/app-store-server-library';
import { createAppStoreSigner } from '../../test/createAppStoreSigner';
import { FakeAppStoreService } from '../../test/FakeAppStoreService';
import { AppStoreReceiptValidator } from './AppStoreReceiptValidator';

const INVALID_RECEIPT = { code: 'invalidReceipt' };
const LATER_EXPIRY_MS = Date.parse('2096-01-01');
const appStore = new FakeAppStoreService().registerHooks();
let validator;
let subscription;

beforeEach(async () => {
  validator = new AppStoreReceiptValidator(appStore.settings, appStore.createClientClass());
  subscription = await appStore.createSubscription();
});

const validateReceipt = (receipt = subscription.receipt) => validator.validateReceipt(receipt);

it('returns an active subscription', async () => {
  expect(await validateReceipt()).toEqual({
    status: 'active',
    originalTransactionId: subscription.transaction.originalTransactionId,
    environment: 'production',
    productId: 'premium_monthly',
    expiresAt: subscription.transaction.expiresDate,
  });
});

it('returns the latest renewal for an earlier receipt', async () => {
  Object.assign(subscription.transaction, {
    transactionId: '2',
    productId: 'premium_yearly',
    expiresDate: LATER_EXPIRY_MS,
  });
  expect(await validateReceipt()).toMatchObject({
    productId: 'premium_yearly',
    expiresAt: LATER_EXPIRY_MS,
  });
});

it('keeps a cancelled subscription active until its expiry', async () => {
  subscription.renewal.autoRenewStatus = 0;
  expect(await validateReceipt()).toMatchObject({ status: 'active' });
});

it('extends the expiry to the end of a billing grace period', async () => {
  subscription.status = Status.BILLING_GRACE_PERIOD;
  subscription.renewal.gracePeriodExpiresDate = LATER_EXPIRY_MS;
  expect(await validateReceipt()).toMatchObject({ status: 'active', expiresAt: LATER_EXPIRY_MS });
});

it.each([
  ['EXPIRED', 'expired'],
  ['BILLING_RETRY', 'paymentFailed'],
  ['REVOKED', 'refunded'],
])('reports %s as %s', async (storeStatus, status) => {
  subscription.status = Status[storeStatus];
  expect(await validateReceipt()).toMatchObject({ status });
});

it('reports a transaction with a revocationDate as refunded', async () => {
  subscription.transaction.revocationDate = Date.now();
  expect(await validateReceipt()).toMatchObject({ status: 'refunded' });
});

it('reports the sandbox environment', async () => {
  const { receipt } = await appStore.createSubscription({ environment: 'Sandbox' });
  expect(await validateReceipt(receipt)).toMatchObject({ environment: 'sandbox' });
});

it.each([
  { bundleId: 'com.example.other' },
  { productId: 'coins' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('rejects a receipt with %p', async (fields) => {
  const { receipt } = await appStore.createSubscription(fields);
  await expect(validateReceipt(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
});

it('rejects a receipt signed under another root certificate', async () => {
  const receipt = await createAppStoreSigner().signPayload(subscription.transaction);
  await expect(validateReceipt(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
});

it('rejects a fake receipt', async () => {
  await expect(validateReceipt('fake:premium_monthly:1')).rejects.toMatchObject(INVALID_RECEIPT);
});

it('rejects a transaction that the store does not know', async () => {
  appStore.subscriptions.clear();
  await expect(validateReceipt()).rejects.toMatchObject(INVALID_RECEIPT);
});

it.each([
  { status: 401 },
  { status: 404, body: { errorCode: APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE } },
  { status: 429, body: { errorCode: APIError.RATE_LIMIT_EXCEEDED } },
  { status: 500, body: { errorCode: APIError.GENERAL_INTERNAL } },
  { status: 200, body: { data: [] } },
])('reports the response %j as an upstream error', async (response) => {
  appStore.forcedResponse = response;
  await expect(validateReceipt()).rejects.toMatchObject({ code: 'upstreamError' });
});
