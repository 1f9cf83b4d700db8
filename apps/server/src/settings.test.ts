import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { parseSettings } from './settings';

const SESSION_SECRET = 'x'.repeat(32);
const keyDirectory = mkdtempSync(path.join(tmpdir(), 'gout-keys-'));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

function writeKeyFile(fileName, content) {
  const filePath = path.join(keyDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

it('trusts no proxy by default', () => {
  expect(parseSettings({ SESSION_SECRET }).trustedProxyCount).toBe(0);
});

it('allows no test purchases by default', () => {
  expect(parseSettings({ SESSION_SECRET }).areTestPurchasesAllowed).toBe(false);
});

it('treats an empty variable as unset', () => {
  const settings = parseSettings({ SESSION_SECRET, PORT: '', APP_STORE_KEY_ID: '' });
  expect(settings).toMatchObject({ port: 3000, appStore: undefined });
});

it.each([
  ['SESSION_SECRET', 'x'.repeat(31)],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/gout'],
  ['TRUST_PROXY', 'true'],
  ['SCAN_DAILY_LIMIT', '-1'],
  ['GOOGLE_PLAY_KEY_PATH', 'missing.json'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ SESSION_SECRET, [name]: value })).toThrow(`${name}: `);
});

it('refuses an incomplete group of credentials', () => {
  expect(() => parseSettings({ SESSION_SECRET, APP_STORE_KEY_ID: 'KEY' })).toThrow(
    'APP_STORE_ISSUER_ID: is required',
  );
});

describe('App Store credentials', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const variables = {
    SESSION_SECRET,
    APPLE_BUNDLE_ID: 'com.example.gout',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_KEY_PATH: writeKeyFile('key.p8', privateKey.export({ type: 'pkcs8', format: 'pem' })),
    APP_STORE_ROOT_CA_PATH: writeKeyFile('root.pem', rootCertificates[0]),
  };

  it('reads the private key from its file', () => {
    expect(parseSettings(variables).appStore.privateKey.equals(privateKey)).toBe(true);
  });

  it('reads the root certificate from its file', () => {
    expect(parseSettings(variables).appStore.rootCertificate.ca).toBe(true);
  });
});

it('reads the Google service account from its file', () => {
  const key = JSON.stringify({ client_email: 'a@example.com', private_key: 'PEM' });
  const { googlePlay } = parseSettings({
    SESSION_SECRET,
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.gout',
    GOOGLE_PLAY_KEY_PATH: writeKeyFile('key.json', key),
  });
  expect(googlePlay).toEqual({
    packageName: 'com.example.gout',
    clientEmail: 'a@example.com',
    privateKey: 'PEM',
  });
});
