import { buildRecords } from '../test/buildRecord';
import { buildEmail } from '../test/ServerFixture';
import { ServerProcess } from '../test/ServerProcess';
import { DATABASE_KINDS } from '../test/testDatabase';
import { TestServer } from '../test/TestServer';

const BATCH_COUNT = 20;
const BATCH_SIZE = 100;
const RECORD_COUNT_BEFORE_KILL = 5 * BATCH_SIZE;

describe.each(DATABASE_KINDS)('without SESSION_SECRET and SMTP_URL on %s', (databaseKind) => {
  const server = new ServerProcess({
    databaseKind,
    variables: { SESSION_SECRET: '', SMTP_URL: '' },
  });
  beforeAll(() => server.setUpFixture());
  afterAll(() => server.tearDownFixture());

  async function signInWithPrintedCode(email) {
    await server.sendRequest('POST /auth/code', { body: { email, language: 'en' } });
    const [, code] = await server.waitForOutput(new RegExp(`Sign-in code for ${email}: (\\d{8})`));
    return server.sendRequest('POST /auth/verify', { body: { email, code } });
  }

  it('prints a valid sign-in code', async () => {
    expect(await signInWithPrintedCode(buildEmail())).toMatchObject({ status: 200 });
  });

  it('answers the preflight request of the browser preview', async () => {
    const { headers } = await server.sendRequest('OPTIONS /sync', {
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

  // This block kills the shared server, so it must be the last one.
  describe('after SIGKILL during a sync', () => {
    const acknowledgedKeys = [];
    let storedKeys;

    async function uploadBatchesUntilKilled(token, deviceName) {
      for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
        const changes = buildRecords(BATCH_SIZE, `${deviceName}/${batchIndex}-`);
        const { status } = await server.postSync(token, { changes });
        if (status === 200) acknowledgedKeys.push(...changes.map(({ key }) => key));
        if (acknowledgedKeys.length === RECORD_COUNT_BEFORE_KILL) {
          await server.stopServer('SIGKILL');
        }
      }
    }

    async function downloadRecordsAfterRestart(email) {
      const { SQLITE_PATH, DATABASE_URL } = server.variables;
      const newServer = await new TestServer({
        variables: { SQLITE_PATH, DATABASE_URL },
      }).setUpFixture();
      try {
        return await newServer.downloadRecords((await newServer.signIn(email)).token);
      } finally {
        await newServer.tearDownFixture();
      }
    }

    beforeAll(async () => {
      const email = buildEmail();
      const { token } = (await signInWithPrintedCode(email)).body;
      await server.buyPremium(token);
      await Promise.allSettled(
        ['a', 'b', 'c', 'd'].map((name) => uploadBatchesUntilKilled(token, name)),
      );
      storedKeys = (await downloadRecordsAfterRestart(email)).map(({ key }) => key);
    });

    it('has every acknowledged record', () => {
      expect(acknowledgedKeys.length).toBeGreaterThanOrEqual(RECORD_COUNT_BEFORE_KILL);
      expect(acknowledgedKeys.filter((key) => !storedKeys.includes(key))).toEqual([]);
    });

    it('has no partial batch', () => {
      expect(storedKeys.length % BATCH_SIZE).toBe(0);
    });
  });
});
