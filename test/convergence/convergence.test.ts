import { randomLcg } from 'd3-random';
import { openDatabase } from '../../apps/server/src/database/openDatabase';
import { EditOracle } from './EditOracle';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedServer } from './SimulatedServer';

const SEED_COUNT = 200;
const OPERATION_COUNT = 100;
const DEVICE_COUNT = 3;
const OPERATION_INTERVAL_MS = 1_000;
const MAX_CLOCK_OFFSETS_MS = [0, 10_000, 3_600_000];
const RECORD_IDS = Array.from({ length: 12 }, (_, index) => `record-${index}`);
const NETWORK_FAULTS = ['none', 'none', 'none', 'none', 'requestLost', 'responseLost'];

function editRecord({ device, id, oracle, timeMs }, value) {
  oracle.recordEdit({ id, value, replacedValue: device.readValue(id), device, timeMs });
  device.writeValue(id, value);
}

function deleteAllData({ device, oracle }) {
  if (device.networkFault !== 'requestLost') oracle.recordDataDeletion();
  return device.deleteAllData();
}

const OPERATIONS = [
  { weight: 38, applyOperation: (step) => editRecord(step, `value-${step.timeMs}`) },
  { weight: 8, applyOperation: (step) => editRecord(step, undefined) },
  { weight: 12, applyOperation: ({ device }) => device.syncBatch() },
  { weight: 14, applyOperation: ({ device }) => device.startSync() },
  { weight: 22, applyOperation: ({ device }) => device.deliverResponses() },
  { weight: 3, applyOperation: ({ device }) => device.restartApp() },
  { weight: 1, applyOperation: ({ device }) => device.signIn() },
  { weight: 2, applyOperation: deleteAllData },
].flatMap(({ weight, applyOperation }) => Array(weight).fill(applyOperation));

async function syncFully(device) {
  device.networkFault = 'none';
  await device.deliverResponses();
  let outcome;
  do {
    outcome = await device.syncBatch();
  } while (outcome === 'hasMore');
  expect(outcome).toBe('complete');
}

/** Returns the records that were lost, resurrected or divergent. */
async function runSimulation(database, seed) {
  // Evenly spaced LCG states would give every seed nearly the same first values.
  const getRandom = randomLcg(Math.sqrt(seed / SEED_COUNT));
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const server = new SimulatedServer(database, `seed:${seed}`);
  const maxClockOffsetMs = pickItem(MAX_CLOCK_OFFSETS_MS);
  const oracle = new EditOracle(maxClockOffsetMs);
  const createDevice = () =>
    new SimulatedDevice(server, Math.round((2 * getRandom() - 1) * maxClockOffsetMs));
  const devices = Array.from({ length: DEVICE_COUNT }, createDevice);
  for (const device of devices) await device.signIn();

  for (let index = 0; index < OPERATION_COUNT; index += 1) {
    const device = pickItem(devices);
    device.networkFault = pickItem(NETWORK_FAULTS);
    await pickItem(OPERATIONS)({ device, id: pickItem(RECORD_IDS), oracle, timeMs: server.nowMs });
    server.nowMs += OPERATION_INTERVAL_MS;
  }
  // The first round uploads every queue, and the second downloads the result.
  for (const device of [...devices, ...devices]) await syncFully(device);

  return RECORD_IDS.map((id) => ({
    id,
    values: devices.map((device) => device.readValue(id)),
    acceptableValues: oracle.listAcceptableValues(id),
  })).filter(
    ({ values, acceptableValues }) =>
      new Set(values).size > 1 || !acceptableValues.includes(values[0]),
  );
}

it('loses no edit, resurrects no record and leaves no device divergent', async () => {
  const database = await openDatabase({ sqlitePath: ':memory:' });
  for (let seed = 0; seed < SEED_COUNT; seed += 1) {
    const violations = await runSimulation(database, seed);
    expect(violations.map((violation) => ({ seed, ...violation }))).toEqual([]);
  }
  await database.destroy();
});
