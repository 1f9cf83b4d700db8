import type { Services } from '../src/services/services';
import type { Databases } from '../src/services/storage';
import { FakeAppleSignIn } from './FakeAppleSignIn';
import { FakeBilling } from './FakeBilling';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeDialogs } from './FakeDialogs';
import { FakeDocuments } from './FakeDocuments';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './fakeStorage';

export interface FakeServices extends Services {
  appleSignIn: FakeAppleSignIn;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  device: FakeDevice;
  dialogs: FakeDialogs;
  documents: FakeDocuments;
  network: FakeNetwork;
  notifications: FakeNotifications;
}

/** `databases` is real SQLite: better-sqlite3 in tests, sql.js in the preview. */
export function createFakeServices(databases: Databases): FakeServices {
  return {
    appleSignIn: new FakeAppleSignIn(),
    billing: new FakeBilling(),
    camera: new FakeCamera(),
    clock: new FakeClock(),
    databases,
    device: new FakeDevice(),
    dialogs: new FakeDialogs(),
    documents: new FakeDocuments(),
    keyValueStorage: createFakeKeyValueStorage(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    secureStorage: createFakeSecureStorage(),
  };
}
