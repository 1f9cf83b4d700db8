import type { Services } from '../services/services';
import { nativeAppleSignIn } from './nativeAppleSignIn';
import { createNativeBilling } from './nativeBilling';
import { nativeCamera } from './nativeCamera';
import { nativeClock, nativeDevice } from './nativeDevice';
import { nativeDialogs } from './nativeDialogs';
import { nativeDocuments } from './nativeDocuments';
import { createNativeNetwork } from './nativeNetwork';
import { nativeNotifications } from './nativeNotifications';
import { nativeDatabases, nativeKeyValueStorage, nativeSecureStorage } from './nativeStorage';

export function createNativeServices(serverUrl: string): Services {
  return {
    appleSignIn: nativeAppleSignIn,
    billing: createNativeBilling(),
    camera: nativeCamera,
    clock: nativeClock,
    databases: nativeDatabases,
    device: nativeDevice,
    dialogs: nativeDialogs,
    documents: nativeDocuments,
    keyValueStorage: nativeKeyValueStorage,
    network: createNativeNetwork(serverUrl),
    notifications: nativeNotifications,
    secureStorage: nativeSecureStorage,
  };
}
