import { buildRecords } from '../test/buildRecord';
import { ServerProcess } from '../test/ServerProcess';
import { DATABASE_KINDS } from '../test/testDatabase';

describe('without SESSION_SECRET and SMTP_URL', () => {
  const server = new ServerProcess({ variables: { SESSION_SECRET: '', SMTP_URL: '' } });
  beforeAll(() => server.start());
  afterAll(() => server.stop());

  it('prints a valid sign-in code', async () => {
    const email = 'a@example.com';
    await server.request('POST /auth/code', { body: { email, language: 'en' } });
    const [, code] = await server.waitForOutput(/Sign-in code for a@example.com: (\d{8})/);
    expect((await server.request('POST /auth/verify', { body: { email, code } })).status).toBe(200);
  });

  it('answers the preflight request of the browser preview', async () => {
    const { headers } = await server.request('OPTIONS /sync', {
      headers: {
        Origin: 'http://localhost:8082',
        'Access-Control-Request-Headers': 'authorization',
      },
    });
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization',
    });
  });
});

describe.each(DATABASE_KINDS)('SIGKILL during a sync on %s', (databaseKind) => {
  const BATCH_COUNT = 20;
  const BATCH_SIZE = 100;
  const server = new ServerProcess({ databaseKind });
  const acknowledgedKeys = [];
  let storedKeys;

  beforeAll(async () => {
    await server.start();
    const { token } = await server.createPremiumAccount();

    async function uploadBatches(deviceName) {
      for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
        const changes = buildRecords(BATCH_SIZE, `${deviceName}/${batchIndex}-`);
        const { status } = await server.postSync(token, { changes });
        if (status === 200) acknowledgedKeys.push(...changes.map(({ key }) => key));
        if (acknowledgedKeys.length === 5 * BATCH_SIZE) await server.stopServer('SIGKILL');
      }
    }

    await Promise.allSettled(['a', 'b', 'c', 'd'].map(uploadBatches));
    await server.startServer();
    storedKeys = (await server.downloadRecords(token)).map(({ key }) => key);
  });
  afterAll(() => server.stop());

  it('loses no acknowledged record', () => {
    expect(acknowledgedKeys.length).toBeGreaterThanOrEqual(5 * BATCH_SIZE);
    expect(acknowledgedKeys.filter((key) => !storedKeys.includes(key))).toEqual([]);
  });

  it('stores no partial batch', () => {
    expect(storedKeys.length % BATCH_SIZE).toBe(0);
  });
});
