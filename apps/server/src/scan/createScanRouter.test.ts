import { getFood } from '@gout/catalog';
import express from 'express';
import { once } from 'node:events';
import pino from 'pino';
import { FakeRecognizer } from '../../dev/FakeRecognizer';
import { renderPlatePhoto } from '../../test/scan/renderPhotos';
import { handleError } from '../handleError';
import { createScanRouter } from './createScanRouter';

const recognizer = new FakeRecognizer();
const recognizePlate = jest.spyOn(recognizer, 'recognizePlate');
let server;
let photo;

beforeAll(async () => {
  photo = await renderPlatePhoto();
  const router = createScanRouter({
    recognizer,
    authorizeScan: (_request, _response, next) => next(),
    logger: pino({ enabled: false }),
    timeoutMs: 100,
  });
  server = express().use(router, handleError).listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => once(server.close(), 'close'));

async function postScan(query = '') {
  const url = `http://127.0.0.1:${server.address().port}/scan?${query}`;
  const response = await fetch(url, { method: 'POST', body: photo });
  return { status: response.status, body: await response.json() };
}

it('names a candidate in the requested language', async () => {
  recognizePlate.mockResolvedValueOnce({ candidates: [{ name: 'Char siu', confidence: 0.8 }] });
  const { body } = await postScan('language=zh-Hant');
  const name = getFood('char-siu').names['zh-Hant'];
  expect(body).toEqual({ candidates: [{ foodId: 'char-siu', name, confidence: 0.8 }] });
});

it('returns the recognized text in ingredients mode', async () => {
  recognizer.text = 'water, sugar';
  const { body } = await postScan('mode=ingredients');
  expect(body).toEqual({ candidates: [], ingredientsText: 'water, sugar' });
});

it('rejects an unknown mode', async () => {
  expect((await postScan('mode=menu')).body.code).toBe('invalidRequest');
});

it('aborts a recognition that times out', async () => {
  let abortEvent;
  recognizePlate.mockImplementationOnce((_jpeg, signal) => (abortEvent = once(signal, 'abort')));
  await postScan();
  expect(await abortEvent).toMatchObject([{ type: 'abort' }]);
});

describe.each([
  ['hangs', () => new Promise(() => {}), 'timeout'],
  ['throws', () => Promise.reject(new Error('out of memory')), 'upstreamError'],
  ['returns invalid JSON', async () => '{"candidates":[', 'upstreamError'],
  [
    'returns a confidence above 1',
    async () => ({ candidates: [{ name: 'Char siu', confidence: 82 }] }),
    'upstreamError',
  ],
])('when the recognizer %s', (_description, implementation, expectedCode) => {
  beforeEach(() => {
    recognizePlate.mockImplementationOnce(implementation);
  });

  it(`responds with ${expectedCode}`, async () => {
    expect((await postScan()).body.code).toBe(expectedCode);
  });

  it('serves the next scan', async () => {
    await postScan();
    expect((await postScan()).status).toBe(200);
  });
});
