import sharp from 'sharp';
import { createModelRecognizer } from '../../src/scan/createModelRecognizer';
import { MAX_JPEG_BYTES } from '../../src/scan/jpeg';
import { TestServer } from '../TestServer';
import { renderLabelPhoto, renderPlatePhoto } from './renderPhotos';

const ENGLISH_LINES = ['Ingredients: water, sugar, fructose syrup,', 'barley malt, yeast extract.'];
const { signal } = new AbortController();
const server = new TestServer({ overrideContext: () => ({ recognizer }) });
let recognizer;
let token;
let platePhoto;

beforeAll(async () => {
  recognizer = await createModelRecognizer();
  await server.setUpFixture();
  token = (await server.buyPremium()).entitlementToken;
  platePhoto = await renderPlatePhoto();
});
afterAll(() => server.tearDownFixture());

function postScan(body, query = '') {
  return server.sendRequest(`POST /scan?${query}`, {
    token,
    body,
    headers: { 'Content-Type': 'image/jpeg' },
  });
}

async function scanLabel(lines, style = {}) {
  const { body } = await postScan(
    await renderLabelPhoto(lines, style),
    'mode=ingredients&language=en',
  );
  return body.ingredientsText;
}

function overwriteDimensions(jpeg, edgePixels) {
  const copy = Buffer.from(jpeg);
  const frameHeaderOffset = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(edgePixels, frameHeaderOffset + 5);
  copy.writeUInt16BE(edgePixels, frameHeaderOffset + 7);
  return copy;
}

describe('plates', () => {
  it('recognizes a drawing of a pepperoni pizza', async () => {
    const { candidates } = await recognizer.recognizePlate(platePhoto, signal);
    expect(candidates.filter(({ confidence }) => confidence > 0.5)).toMatchObject([
      { name: 'Pepperoni' },
    ]);
  });

  it('finds no food in a blank photo', async () => {
    expect((await postScan(await renderLabelPhoto([]))).body).toEqual({ candidates: [] });
  });

  it.each(['b-w', 'cmyk'])('accepts a JPEG in the %s color space', async (colorSpace) => {
    const photo = await sharp(platePhoto).toColourspace(colorSpace).toBuffer();
    expect((await postScan(photo)).status).toBe(200);
  });

  it('does not start with a modelPath that is not a model', async () => {
    await expect(createModelRecognizer({ modelPath: __filename })).rejects.toThrow(/zip/i);
  });
});

describe('ingredient lists', () => {
  it.each([
    ['French', 'Ingrédients : farine de blé, lait écrémé, sucre', 'lait écrémé'],
    ['Spanish', 'Ingredientes: agua, azúcar de caña, harina', 'caña'],
    ['German', 'Zutaten: Wasser, Süßungsmittel, Hefeextrakt', 'Süßungsmittel'],
    ['Simplified Chinese', '配料：水，白砂糖，小麦粉，植物油，食用盐，猪肝。', '小麦粉'],
    ['Traditional Chinese', '成分：水、高果糖糖漿、麵粉、豬肝、蝦米、雞蛋。', '高果糖糖漿'],
  ])('reads %s when the app is in English', async (_language, line, expectedText) => {
    expect(await scanLabel([line])).toContain(expectedText);
  });

  it.each([98, 180])('reads text rotated by %d degrees', async (rotationDegrees) => {
    expect(await scanLabel(ENGLISH_LINES, { rotationDegrees })).toContain('fructose syrup');
  });

  it('reads light text on a dark background', async () => {
    const style = { textColor: 'white', backgroundColor: 'darkred' };
    expect(await scanLabel(ENGLISH_LINES, style)).toContain('fructose syrup');
  });

  it('returns no text for a blank photo', async () => {
    expect(await scanLabel([])).toBe('');
  });
});

describe.each([
  ['empty', () => Buffer.alloc(0), 'invalidImage', 'is empty'],
  ['truncated', () => platePhoto.subarray(0, platePhoto.length / 2), 'invalidImage', 'truncated'],
  ['a PNG', () => sharp(platePhoto).png().toBuffer(), 'unsupportedMediaType', 'not a JPEG'],
  ['oversized', () => Buffer.alloc(MAX_JPEG_BYTES + 1), 'payloadTooLarge', `${MAX_JPEG_BYTES}`],
  [
    '60,000 pixels wide',
    () => overwriteDimensions(platePhoto, 60_000),
    'payloadTooLarge',
    '60000 x 60000',
  ],
])('when the image is %s', (_description, createBody, code, messagePart) => {
  it(`responds with ${code}`, async () => {
    const { body } = await postScan(await createBody());
    expect(body).toEqual({ code, message: expect.stringContaining(messagePart) });
  });

  it('serves the next scan', async () => {
    await postScan(await createBody());
    expect((await postScan(platePhoto)).status).toBe(200);
  });
});

it('rejects a missing entitlement before it checks the body', async () => {
  const { body } = await server.sendRequest('POST /scan', { body: Buffer.from('not a JPEG') });
  expect(body.code).toBe('invalidToken');
});
