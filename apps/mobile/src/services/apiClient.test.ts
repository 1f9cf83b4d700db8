import { FakeNetwork } from '../../dev/FakeNetwork';
import { ApiClient } from './apiClient';

function scanPhoto(sendRequest, signal) {
  const network = new FakeNetwork();
  if (sendRequest) network.connectToServer('', sendRequest);
  const query = { mode: 'plate', language: 'en' };
  return new ApiClient(network).scanPhoto(Uint8Array.of(0xff, 0xd8), query, 'token', signal);
}

function rejectOnAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns offline when the request cannot be sent', async () => {
  expect(await scanPhoto()).toEqual({ isOk: false, error: 'offline' });
});

it('returns timeout after 15 seconds', async () => {
  const result = scanPhoto(rejectOnAbort);
  jest.advanceTimersByTime(15_000);
  expect(await result).toEqual({ isOk: false, error: 'timeout' });
});

it('returns cancelled when the caller aborts', async () => {
  const controller = new AbortController();
  const result = scanPhoto(rejectOnAbort, controller.signal);
  controller.abort();
  expect(await result).toEqual({ isOk: false, error: 'cancelled' });
});

it.each([
  ['scanLimitReached', 429, '{"code":"scanLimitReached","message":""}'],
  ['invalidResponse', 200, '{"candidates":[{"name":"rice"}]}'],
  ['invalidResponse', 502, '<html>Bad Gateway</html>'],
])('returns %s for status %d with body %s', async (error, status, text) => {
  const response = { status, ok: status === 200, text: async () => text };
  expect(await scanPhoto(async () => response)).toEqual({ isOk: false, error });
});
