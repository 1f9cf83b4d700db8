import { buildSync } from 'esbuild';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import path from 'node:path';
import { TEST_SESSION_SECRET } from '../test/ServerFixture';
import { ServerProcess, spawnEntry } from '../test/ServerProcess';

it.each([
  ['SESSION_SECRET', {}],
  ['SMTP_URL', { SESSION_SECRET: TEST_SESSION_SECRET }],
])('refuses to start without %s', async (name, variables) => {
  const entryProcess = spawnEntry(['src/main.ts'], variables);
  expect(await entryProcess.exitCodePromise).toBe(1);
  expect(entryProcess.output).toContain(`${name}: is required`);
});

it('imports no module from dev/ or test/', () => {
  const { metafile } = buildSync({
    absWorkingDir: path.join(__dirname, '..'),
    entryPoints: ['src/main.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  const directories = Object.keys(metafile.inputs).map((inputPath) => inputPath.split('/')[0]);
  expect(new Set(directories)).toEqual(new Set(['src']));
});

describe('with no store credentials', () => {
  const server = new ServerProcess({ entryPath: 'src/main.ts' });
  beforeAll(() => server.setUpFixture());
  afterAll(() => server.tearDownFixture());

  it('signs a user in by e-mail', async () => {
    expect(await server.signIn()).toHaveProperty('token');
  });

  it.each(['Apple sign-in is', 'App Store purchases are', 'Google Play purchases are'])(
    'logs that %s disabled',
    (feature) => {
      expect(server.entryProcess.output).toContain(`${feature} disabled`);
    },
  );

  it.each([
    ['POST /entitlements', { platform: 'ios', receipt: 'fake:premium_monthly:1' }],
    ['POST /entitlements', { platform: 'android', receipt: 'fake:premium_monthly:1' }],
    ['POST /auth/apple', { identityToken: 'a', authorizationCode: 'b', nonce: 'c' }],
  ])('answers %s %j with a configuration error', async (route, body) => {
    expect(await server.sendRequest(route, { body })).toMatchObject({
      status: 502,
      body: { message: expect.stringContaining('not configured') },
    });
  });

  it('allows no cross-origin requests', async () => {
    const { headers } = await server.sendRequest('GET /health');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  // This block stops the shared server, so it must be the last one.
  describe('after SIGTERM', () => {
    let response;
    let exitCodePromise;

    beforeAll(async () => {
      const request = sendHttpRequest(`${server.url}/auth/code`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
      });
      await once(request, 'continue');
      exitCodePromise = server.stopServer('SIGTERM');
      await server.waitForOutput(/Server stopping/);
      request.end(JSON.stringify({ email: 'a@example.com', language: 'en' }));
      [response] = await once(request, 'response');
      response.resume();
    });

    it('completes a request in flight', () => {
      expect(response.statusCode).toBe(204);
    });

    it('exits with code 0', async () => {
      expect(await exitCodePromise).toBe(0);
    });
  });
});
