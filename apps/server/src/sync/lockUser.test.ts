import { buildRecords } from '../../test/buildRecord';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { TestServer } from '../../test/TestServer';
import { MINUTE_MS } from '../time';

const DEVICE_COUNT = 8;
const BATCH_COUNT = 15;
const BATCH_SIZE = 3;

describeOnEachDatabase('concurrent syncs', {}, (server) => {
  // PostgreSQL gets a second instance with a skewed clock. SQLite supports one instance.
  const instances = [server];
  beforeAll(async () => {
    if (!server.variables.DATABASE_URL) return;
    const secondInstance = await new TestServer({ variables: server.variables }).setUpFixture();
    secondInstance.nowMs -= MINUTE_MS;
    instances.push(secondInstance);
  });
  afterAll(() => instances[1]?.tearDownFixture());

  function createDevices(token) {
    return Array.from({ length: DEVICE_COUNT }, (_, deviceIndex) => {
      const instance = instances[deviceIndex % instances.length];
      const receivedKeys = new Set();
      let lastSyncedAt = 0;

      async function syncChanges(changes) {
        const { status, body } = await instance.postSync(token, { lastSyncedAt, changes });
        if (status === 409) return;
        for (const record of body.records) receivedKeys.add(record.key);
        lastSyncedAt = body.syncedAt;
      }

      async function uploadBatches() {
        for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
          await syncChanges(buildRecords(BATCH_SIZE, `foodEntry/${deviceIndex}-${batchIndex}-`));
        }
      }

      return { receivedKeys, syncChanges, uploadBatches };
    });
  }

  it('delivers every record to every device', async () => {
    const devices = createDevices((await server.createPremiumAccount()).token);
    await Promise.all(devices.map((device) => device.uploadBatches()));
    for (const device of devices) {
      await device.syncChanges([]);
      expect(device.receivedKeys.size).toBe(DEVICE_COUNT * BATCH_COUNT * BATCH_SIZE);
    }
  });

  it('keeps no record of an upload that races with a data deletion', async () => {
    const { token } = await server.createPremiumAccount();
    const uploads = createDevices(token).map((device) => device.uploadBatches());
    const { body } = await server.sendRequest('DELETE /account/data', { token });
    await Promise.all(uploads);
    expect(await server.downloadRecords(token, body.dataDeletedAt)).toEqual([]);
  });
});
