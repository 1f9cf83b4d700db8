import { generateKeyPairSync } from 'node:crypto';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { FakeAppleIdService } from '../../test/FakeAppleIdService';
import { runMaintenance } from '../runMaintenance';
import { systemClock } from '../time';
import { AppleSignInClient } from './AppleSignInClient';

const INVALID_CREDENTIALS = { status: 401, body: { code: 'invalidCredentials' } };
const apple = new FakeAppleIdService().registerHooks();

function overrideContext({ clock }) {
  return { appleSignInClient: new AppleSignInClient(apple.settings, clock, apple.url) };
}

describeOnEachDatabase('Apple sign-in', { overrideContext }, (server) => {
  const postCredentials = (body) => server.sendRequest('POST /auth/apple', { body });

  it('identifies the account by sub', async () => {
    const first = await postCredentials(await apple.authorizeUser({ sub: '001.abc' }));
    const second = await postCredentials(await apple.authorizeUser({ sub: '001.abc' }));
    expect(second).toMatchObject({ status: 200, body: { userId: first.body.userId } });
  });

  it('does not link accounts by e-mail address', async () => {
    const { email, userId } = await server.signIn();
    const response = await postCredentials(await apple.authorizeUser({ email }));
    expect(response.status).toBe(200);
    expect(response.body.userId).not.toBe(userId);
  });

  it('caches the public keys', async () => {
    await postCredentials(await apple.authorizeUser());
    const { keyRequestCount } = apple;
    await postCredentials(await apple.authorizeUser());
    expect(apple.keyRequestCount).toBe(keyRequestCount);
  });

  it.each([
    { iss: 'https://example.com' },
    { aud: 'com.example.other' },
    { exp: 1 },
    { nonce: 'other' },
    { nonce: undefined },
  ])('rejects an identity token with %p', async (claims) => {
    const response = await postCredentials(await apple.authorizeUser(claims));
    expect(response).toMatchObject(INVALID_CREDENTIALS);
  });

  it('rejects an identity token signed with another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const response = await postCredentials(await apple.authorizeUser({}, privateKey));
    expect(response).toMatchObject(INVALID_CREDENTIALS);
  });

  it('rejects an identity token that is not a JWT', async () => {
    const credentials = { ...(await apple.authorizeUser()), identityToken: 'text' };
    expect(await postCredentials(credentials)).toMatchObject(INVALID_CREDENTIALS);
  });

  it('rejects a replayed request', async () => {
    const credentials = await apple.authorizeUser();
    await postCredentials(credentials);
    expect(await postCredentials(credentials)).toMatchObject(INVALID_CREDENTIALS);
  });

  it('rejects the authorization code of another user', async () => {
    const { authorizationCode } = await apple.authorizeUser();
    const credentials = { ...(await apple.authorizeUser()), authorizationCode };
    expect(await postCredentials(credentials)).toMatchObject(INVALID_CREDENTIALS);
  });

  describe('account deletion', () => {
    let token;
    let refreshToken;
    beforeEach(async () => {
      const credentials = await apple.authorizeUser();
      token = (await postCredentials(credentials)).body.token;
      refreshToken = `refresh-${credentials.authorizationCode}`;
    });

    it('revokes the refresh token', async () => {
      await server.sendRequest('DELETE /account', { token });
      expect(apple.revokedTokens).toContain(refreshToken);
    });

    it('succeeds during an outage at Apple', async () => {
      apple.forcedResponse = { status: 503 };
      expect(await server.sendRequest('DELETE /account', { token })).toMatchObject({ status: 204 });
    });

    it('retries a failed revocation until it succeeds', async () => {
      apple.forcedResponse = { status: 503 };
      await server.sendRequest('DELETE /account', { token });
      apple.forcedResponse = undefined;
      await runMaintenance(server.context);
      await runMaintenance(server.context);
      expect(apple.revokedTokens.filter((value) => value === refreshToken)).toHaveLength(1);
    });
  });
});

it('reports an unavailable key set as an upstream error', async () => {
  const client = new AppleSignInClient(apple.settings, systemClock, apple.url);
  apple.forcedResponse = { status: 503 };
  await expect(client.authenticateUser(await apple.authorizeUser())).rejects.toMatchObject({
    code: 'upstreamError',
  });
});

it('names invalid_client when Apple rejects the team id', async () => {
  const client = new AppleSignInClient(
    { ...apple.settings, teamId: 'OTHER' },
    systemClock,
    apple.url,
  );
  await expect(client.authenticateUser(await apple.authorizeUser())).rejects.toThrow(
    'invalid_client',
  );
});
