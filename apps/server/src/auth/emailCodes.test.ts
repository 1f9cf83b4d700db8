import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { REJECTED_DOMAIN } from '../../test/Mailbox';
import { buildEmail } from '../../test/ServerFixture';
import { DAY_MS, MINUTE_MS } from '../time';

describeOnEachDatabase('e-mail sign-in', { variables: { TRUST_PROXY: '1' } }, (server) => {
  let email;
  beforeEach(() => {
    email = buildEmail();
  });

  function postCodeRequest(address, language = 'en') {
    return server.sendRequest('POST /auth/code', { body: { email: address, language } });
  }

  function verifyCode(code, ip = '192.0.2.1') {
    return server.sendRequest('POST /auth/verify', {
      body: { email, code },
      headers: { 'X-Forwarded-For': ip },
    });
  }

  function sendWrongCodes(count, ip?) {
    return Promise.all(Array.from({ length: count }, () => verifyCode('00000000', ip)));
  }

  it('returns a session for the mailed code', async () => {
    const { body } = await verifyCode(await server.requestCode(email));
    expect(body).toEqual({
      token: expect.any(String),
      userId: expect.any(String),
      dataDeletedAt: 0,
    });
  });

  it('finds the same account for an address in another case', async () => {
    const { userId } = await server.signIn(email);
    await postCodeRequest(` ${email.toUpperCase()} `);
    const { body } = await verifyCode(server.mailbox.getLastCode(email));
    expect(body.userId).toBe(userId);
  });

  it.each([
    ['en', 'Enter this code'],
    ['fr', 'Saisissez ce code'],
    ['es', 'Escribe este código'],
    ['de', 'Geben Sie diesen Code'],
    ['zh-Hans', '验证码'],
    ['zh-Hant', '驗證碼'],
  ])('writes the mail in %s', async (language, expectedText) => {
    await postCodeRequest(email, language);
    expect(server.mailbox.getLastText(email)).toContain(expectedText);
  });

  it('returns the same response for an address with and without an account', async () => {
    await server.signIn(email);
    expect(await postCodeRequest(email)).toMatchObject({ status: 204, body: '' });
    expect(await postCodeRequest(buildEmail())).toMatchObject({ status: 204, body: '' });
  });

  it('stores neither the code nor the address before sign-in', async () => {
    const code = await server.requestCode(email);
    const rows = await server.context.database.selectFrom('emailCodes').selectAll().execute();
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it('accepts a code once, even in parallel requests', async () => {
    const code = await server.requestCode(email);
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('answers a code that is %i ms old with %i', async (ageMs, status) => {
    const code = await server.requestCode(email);
    server.nowMs += ageMs;
    expect(await verifyCode(code)).toMatchObject({ status });
  });

  it('rejects the code of another address', async () => {
    await server.requestCode(email);
    const { body } = await verifyCode(await server.requestCode(buildEmail()));
    expect(body.code).toBe('invalidCredentials');
  });

  it('rejects a code after a newer one was sent', async () => {
    const firstCode = await server.requestCode(email);
    await server.requestCode(email);
    expect(await verifyCode(firstCode)).toMatchObject({ status: 401 });
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the correct code after %i wrong ones with %i', async (failureCount, status) => {
    const code = await server.requestCode(email);
    await sendWrongCodes(failureCount);
    expect(await verifyCode(code)).toMatchObject({ status });
  });

  it('blocks an address and IP after 10 failures', async () => {
    await sendWrongCodes(10);
    expect(await verifyCode(await server.requestCode(email))).toMatchObject({ status: 429 });
  });

  it('unblocks an address and IP after a day', async () => {
    await sendWrongCodes(10);
    server.nowMs += DAY_MS;
    expect(await verifyCode(await server.requestCode(email))).toMatchObject({ status: 200 });
  });

  it('lets the owner sign in after 100 failures from one other IP', async () => {
    await sendWrongCodes(100, '192.0.2.66');
    expect(await verifyCode(await server.requestCode(email))).toMatchObject({ status: 200 });
  });

  it('blocks an address after 100 failures from 10 IPs', async () => {
    for (let index = 0; index < 10; index++) await sendWrongCodes(10, `198.51.100.${index}`);
    expect(await verifyCode(await server.requestCode(email))).toMatchObject({ status: 429 });
  });

  it('does not count a successful sign-in as a failure', async () => {
    await sendWrongCodes(9);
    await verifyCode(await server.requestCode(email));
    expect(await verifyCode(await server.requestCode(email))).toMatchObject({ status: 200 });
  });

  it('refuses the 11th code for an address within an hour', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postCodeRequest(email)));
    expect(await postCodeRequest(email)).toMatchObject({
      status: 429,
      body: { code: 'rateLimited' },
    });
  });

  it('reports a refusal by the mail server', async () => {
    const response = await postCodeRequest(`user@${REJECTED_DOMAIN}`);
    expect(response).toMatchObject({ status: 502, body: { code: 'upstreamError' } });
  });
});
