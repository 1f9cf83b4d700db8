import { decodeJwt } from 'jose';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { DAY_MS } from '../time';
import { signToken } from './tokens';

const SESSION_ROUTES = [
  'DELETE /auth/session',
  'GET /entitlements',
  'POST /sync',
  'DELETE /account/data',
  'DELETE /account',
];
const INVALID_TOKEN = { status: 401, body: { code: 'invalidToken' } };

describeOnEachDatabase('sessions', {}, (server) => {
  it.each(SESSION_ROUTES)('rejects %s without a token', async (route) => {
    expect(await server.sendRequest(route)).toMatchObject(INVALID_TOKEN);
  });

  it.each([...SESSION_ROUTES, 'POST /entitlements'])(
    'rejects %s after 180 days without use',
    async (route) => {
      const { token } = await server.signIn();
      server.nowMs += 180 * DAY_MS;
      expect(await server.sendRequest(route, { token })).toMatchObject(INVALID_TOKEN);
    },
  );

  it('renews a session on use', async () => {
    const { token } = await server.createPremiumAccount();
    server.nowMs += 179 * DAY_MS;
    await server.postSync(token);
    server.nowMs += 179 * DAY_MS;
    expect(await server.postSync(token)).toMatchObject({ status: 200 });
  });

  it('rejects an entitlement token', async () => {
    const { entitlementToken } = await server.createPremiumAccount();
    expect(await server.postSync(entitlementToken)).toMatchObject(INVALID_TOKEN);
  });

  it('rejects a token signed with another secret', async () => {
    const { token } = await server.createPremiumAccount();
    const otherContext = { settings: { sessionSecret: 'x'.repeat(32) } };
    const otherToken = await signToken(otherContext, 'session', decodeJwt(token).sub);
    expect(await server.postSync(otherToken)).toMatchObject(INVALID_TOKEN);
  });

  it('revokes the token at sign-out', async () => {
    const { token } = await server.createPremiumAccount();
    await server.sendRequest('DELETE /auth/session', { token });
    expect(await server.postSync(token)).toMatchObject(INVALID_TOKEN);
  });

  it('keeps another device of the user signed in at sign-out', async () => {
    const otherDevice = await server.createPremiumAccount();
    const { token } = await server.signIn(otherDevice.email);
    await server.sendRequest('DELETE /auth/session', { token });
    expect(await server.postSync(otherDevice.token)).toMatchObject({ status: 200 });
  });

  it('keeps another user signed in at sign-out', async () => {
    const otherUser = await server.createPremiumAccount();
    const { token } = await server.signIn();
    await server.sendRequest('DELETE /auth/session', { token });
    expect(await server.postSync(otherUser.token)).toMatchObject({ status: 200 });
  });
});
