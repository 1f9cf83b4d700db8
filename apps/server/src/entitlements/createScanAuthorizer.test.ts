import sharp from 'sharp';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { DAY_MS } from '../time';

const INVALID_TOKEN = { status: 401, body: { code: 'invalidToken' } };

describeOnEachDatabase('scan authorization', { variables: { SCAN_DAILY_LIMIT: '2' } }, (server) => {
  let purchase;
  beforeEach(async () => {
    purchase = await server.buyPremium();
  });

  async function postScan(token) {
    const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
    const body = await image.jpeg().toBuffer();
    return server.sendRequest('POST /scan', {
      token,
      body,
      headers: { 'Content-Type': 'image/jpeg' },
    });
  }

  function postScans(count) {
    return Promise.all(Array.from({ length: count }, () => postScan(purchase.entitlementToken)));
  }

  it('rejects a missing token', async () => {
    expect(await postScan(undefined)).toMatchObject(INVALID_TOKEN);
  });

  it('rejects a token after 24 hours', async () => {
    server.nowMs += DAY_MS;
    expect(await postScan(purchase.entitlementToken)).toMatchObject(INVALID_TOKEN);
  });

  it('rejects a session token', async () => {
    const { token } = await server.createPremiumAccount();
    expect(await postScan(token)).toMatchObject(INVALID_TOKEN);
  });

  it('rejects the token of a purchase that is known to be refunded', async () => {
    server.store.setStatus(purchase.transactionId, 'refunded');
    const receipt = `fake:premium_monthly:${purchase.transactionId}`;
    await server.sendRequest('POST /entitlements', { body: { platform: 'ios', receipt } });
    expect(await postScan(purchase.entitlementToken)).toMatchObject(INVALID_TOKEN);
  });

  it('allows 2 of 3 parallel scans', async () => {
    const outcomes = (await postScans(3)).map(({ status, body }) => body.code ?? status);
    expect(outcomes.sort()).toEqual([200, 200, 'scanLimitReached']);
  });

  it.each([
    [DAY_MS - 1, 429],
    [DAY_MS, 200],
  ])('answers a new token %i ms after the limit was reached with %i', async (delayMs, status) => {
    await postScans(2);
    server.nowMs += delayMs;
    const { entitlementToken } = await server.buyPremium(undefined, purchase.transactionId);
    expect(await postScan(entitlementToken)).toMatchObject({ status });
  });

  it('does not count an invalid image', async () => {
    await server.sendRequest('POST /scan', { token: purchase.entitlementToken, body: 'text' });
    await postScan(purchase.entitlementToken);
    expect(await postScan(purchase.entitlementToken)).toMatchObject({ status: 200 });
  });

  it("does not count another user's scans", async () => {
    await postScans(2);
    const { entitlementToken } = await server.buyPremium();
    expect(await postScan(entitlementToken)).toMatchObject({ status: 200 });
  });
});
