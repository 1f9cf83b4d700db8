import { WorkerQueue } from './WorkerQueue';

const queue = new WorkerQueue({
  workerData: { modulePath: require.resolve('../../test/scan/scriptedWorker') },
  maxJobCount: 2,
});

function runCommand(command, signal?) {
  return queue.runJob(async () => command, signal).catch((error) => error);
}

// Starts the thread, so that its startup does not count toward the timeouts below.
beforeEach(() => runCommand('succeed'));
afterAll(() => queue.close());

it('rejects a job beyond maxJobCount with serverBusy', async () => {
  const results = await Promise.all([
    runCommand('succeed'),
    runCommand('succeed'),
    runCommand('succeed'),
  ]);
  expect(results).toMatchObject(['done', 'done', { code: 'serverBusy' }]);
});

it('runs a queued job after a hanging job is aborted', async () => {
  const results = await Promise.all([
    runCommand('hang', AbortSignal.timeout(100)),
    runCommand('succeed'),
  ]);
  expect(results).toMatchObject([{ name: 'AbortError' }, 'done']);
});

it('runs a queued job after the thread crashes', async () => {
  const results = await Promise.all([runCommand('crash'), runCommand('succeed')]);
  expect(results).toMatchObject([{ message: 'worker exited with code: 1' }, 'done']);
});

it('accepts a job after a running and a queued job time out together', async () => {
  const signal = AbortSignal.timeout(100);
  await Promise.all([runCommand('hang', signal), runCommand('hang', signal)]);
  expect(await runCommand('succeed')).toBe('done');
});
