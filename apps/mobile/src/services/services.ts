import { createContext, use } from 'react';
import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clock, Device, Network } from './device';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { Notifications } from './notifications';
import type { Databases, KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from its platform. An entry point passes the implementations. */
export interface Services {
  appleSignIn: AppleSignIn;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  databases: Databases;
  device: Device;
  dialogs: Dialogs;
  documents: Documents;
  keyValueStorage: KeyValueStorage;
  network: Network;
  notifications: Notifications;
  secureStorage: SecureStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
