import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { DAY_MS, MINUTE_MS } from '../time';

const ENTITLEMENT_REQUIRED = { status: 403, body: { code: 'entitlementRequired' } };

describeOnEachDatabase('entitlements', {}, (server) => {
  let account;
  beforeEach(async () => {
    account = await server.createPremiumAccount();
  });

  const getEntitlement = (token = account.token) =>
    server.sendRequest('GET /entitlements', { token });
  const postReceipt = (receipt) =>
    server.sendRequest('POST /entitlements', { body: { platform: 'ios', receipt } });

  it('grants an entitlement without an account', async () => {
    const { body } = await postReceipt('fake:premium_yearly:1');
    expect(body).toEqual({
      entitlementToken: expect.any(String),
      productId: 'premium_yearly',
      expiresAt: server.nowMs + 365 * DAY_MS,
    });
  });

  it('grants premium to a second device that signs in', async () => {
    const { token } = await server.signIn(account.email);
    expect((await getEntitlement(token)).body).toMatchObject({
      productId: 'premium_monthly',
      expiresAt: account.expiresAt,
    });
  });

  it("does not return another user's purchase", async () => {
    const { token } = await server.signIn();
    expect(await getEntitlement(token)).toMatchObject(ENTITLEMENT_REQUIRED);
  });

  it('moves a purchase to the account that last submitted its receipt', async () => {
    const { token } = await server.signIn();
    await server.buyPremium(token, account.transactionId);
    expect(await getEntitlement(token)).toMatchObject({ status: 200 });
    expect(await getEntitlement()).toMatchObject(ENTITLEMENT_REQUIRED);
  });

  it('keeps the account link when the receipt is submitted without a session', async () => {
    await server.buyPremium(undefined, account.transactionId);
    expect(await getEntitlement()).toMatchObject({ status: 200 });
  });

  it.each(['text', 'fake:other_product:1'])('rejects the receipt %s', async (receipt) => {
    expect(await postReceipt(receipt)).toMatchObject({
      status: 400,
      body: { code: 'invalidReceipt' },
    });
  });

  it.each(['pending', 'paymentFailed', 'expired', 'refunded'])(
    'grants nothing for a purchase with status %s',
    async (status) => {
      server.store.setStatus('2', status);
      const { body } = await postReceipt('fake:premium_monthly:2');
      expect(body).toEqual({
        code: 'entitlementRequired',
        message: expect.stringContaining(status),
      });
    },
  );

  it('finds a renewal at the expiry time', async () => {
    server.nowMs = account.expiresAt;
    expect((await getEntitlement()).body.expiresAt).toBe(account.expiresAt + 30 * DAY_MS);
  });

  it('stops sync when the store confirms the expiry', async () => {
    server.store.setStatus(account.transactionId, 'expired');
    server.nowMs = account.expiresAt;
    expect(await server.postSync(account.token)).toMatchObject(ENTITLEMENT_REQUIRED);
  });

  it('detects a refund within a day', async () => {
    server.store.setStatus(account.transactionId, 'refunded');
    server.nowMs += DAY_MS;
    expect(await getEntitlement()).toMatchObject(ENTITLEMENT_REQUIRED);
  });

  it('grants premium again when a failed payment is recovered', async () => {
    server.store.setStatus(account.transactionId, 'paymentFailed');
    server.nowMs = account.expiresAt;
    await getEntitlement();
    server.store.setStatus(account.transactionId, 'active');
    server.nowMs += MINUTE_MS;
    expect(await getEntitlement()).toMatchObject({ status: 200 });
  });

  it('keeps a paid period active during a store outage', async () => {
    server.store.setStatus(account.transactionId, 'storeUnreachable');
    server.nowMs = account.expiresAt - 1;
    expect(await getEntitlement()).toMatchObject({ status: 200 });
  });

  it('reports an outage, not an expiry, when the store cannot confirm a renewal', async () => {
    server.store.setStatus(account.transactionId, 'storeUnreachable');
    server.nowMs = account.expiresAt;
    expect(await getEntitlement()).toMatchObject({ status: 502, body: { code: 'upstreamError' } });
  });
});
