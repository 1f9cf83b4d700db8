import { buildRecord, buildRecords } from '../test/buildRecord';
import { describeOnEachDatabase } from '../test/describeOnEachDatabase';
import { REJECTED_DOMAIN } from '../test/Mailbox';
import { runMaintenance } from './runMaintenance';
import { DAY_MS } from './time';

const SYNC_BODY = { lastSyncedAt: 0, dataDeletedAt: 0, changes: [] };

describeOnEachDatabase('app', {}, (server) => {
  let account;
  beforeEach(async () => {
    account = await server.createPremiumAccount();
  });

  it('answers the health check', async () => {
    expect(await server.sendRequest('GET /health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  it('sets security headers', async () => {
    expect((await server.sendRequest('GET /privacy')).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('answers an unknown route with JSON', async () => {
    expect(await server.sendRequest('GET /unknown')).toMatchObject({
      status: 404,
      body: { code: 'notFound' },
    });
  });

  it.each([
    ['POST /auth/code', 'email', { email: 'a@example.com\r\nBcc: b@example.com', language: 'en' }],
    ['POST /auth/code', 'language', { email: 'a@example.com', language: 'ja' }],
    ['POST /auth/verify', 'code', { email: 'a@example.com', code: '123' }],
    ['POST /auth/apple', 'nonce', { identityToken: 'a', authorizationCode: 'b' }],
    ['POST /entitlements', 'platform', { platform: 'web', receipt: 'a' }],
    ['POST /entitlements', 'receipt', { platform: 'ios', receipt: 'a'.repeat(32_769) }],
    ['POST /sync', 'lastSyncedAt', { ...SYNC_BODY, lastSyncedAt: -1 }],
    ['POST /sync', 'changes', { ...SYNC_BODY, changes: buildRecords(501) }],
    ['POST /sync', 'changes.0.key', { ...SYNC_BODY, changes: [{}] }],
    ['POST /sync', 'body', '{"changes":'],
    ['POST /sync', 'body', []],
  ])('answers %s with a 400 that names %s', async (route, field, body) => {
    expect(await server.sendRequest(route, { token: account.token, body })).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest', message: expect.stringContaining(`${field}: `) },
    });
  });

  it.each([
    ['POST /auth/code', 64_000],
    ['POST /sync', 1_000_000],
  ])('limits the body of %s to %i bytes', async (route, limitBytes) => {
    const body = ' '.repeat(limitBytes + 1);
    expect(await server.sendRequest(route, { token: account.token, body })).toMatchObject({
      status: 413,
      body: { message: `body: must be at most ${limitBytes} bytes` },
    });
  });

  it('rejects an unsupported charset', async () => {
    const headers = { 'Content-Type': 'application/json; charset=latin1' };
    expect((await server.sendRequest('POST /auth/code', { body: {}, headers })).status).toBe(415);
  });

  it('logs the route and status of a request', async () => {
    await server.postSync(account.token);
    expect(server.log).toContain('"res":{"route":"/sync","statusCode":200}');
  });

  it('logs no address, code, token, receipt, photo or diary value', async () => {
    const { email, token, entitlementToken, transactionId } = account;
    await server.postSync(token, { changes: [buildRecord({ value: 'colchicine' })] });
    await server.sendRequest('POST /sync', { token, body: '{"value": colchicine' });
    await server.sendRequest('POST /scan', {
      token: entitlementToken,
      body: 'photo-bytes',
      headers: { 'Content-Type': 'image/jpeg' },
    });
    await server.sendRequest(`GET /${email}?email=${email}`);
    const code = server.mailbox.getLastCode(email);
    for (const value of [
      email,
      code,
      token,
      entitlementToken,
      transactionId,
      'photo-bytes',
      'colchicine',
    ]) {
      expect(server.log).not.toContain(value);
    }
  });

  describe('after an SMTP error', () => {
    beforeEach(() =>
      server.sendRequest('POST /auth/code', {
        body: { email: `user@${REJECTED_DOMAIN}`, language: 'en' },
      }),
    );

    it('logs the error code', () => {
      expect(server.log).toContain('EENVELOPE');
    });

    it('does not log the address in the error message', () => {
      expect(server.log).not.toContain(REJECTED_DOMAIN);
    });
  });

  it('removes only expired sessions during maintenance', async () => {
    server.nowMs += 180 * DAY_MS;
    const { userId } = await server.signIn();
    await runMaintenance(server.context);
    expect(await server.context.database.selectFrom('sessions').select('userId').execute()).toEqual(
      [{ userId }],
    );
  });
});

describeOnEachDatabase('app with a closed database', {}, (server) => {
  beforeAll(async () => {
    await server.signIn();
    await server.context.database.destroy();
  });

  it('fails the health check', async () => {
    expect(await server.sendRequest('GET /health')).toMatchObject({ status: 503 });
  });

  it('reveals no detail of an internal error', async () => {
    const { body } = await server.sendRequest('POST /auth/code', {
      body: { email: 'a@example.com', language: 'en' },
    });
    expect(body).toEqual({ code: 'internalError', message: 'Internal server error' });
  });
});
