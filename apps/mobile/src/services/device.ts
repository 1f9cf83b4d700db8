import type { DeviceLocale } from '@gout/domain';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Minutes that the device's time zone is currently ahead of UTC. */
  getUtcOffsetMinutes(): number;
}

export interface Device {
  /** In order of the user's preference. */
  getLocales(): DeviceLocale[];
  createUuid(): string;
  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Applies the app's theme to system UI such as dialogs, pickers and the keyboard. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  playHaptic(kind: 'selection' | 'success'): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Network {
  /** Origin of the app's server, without a trailing slash. */
  serverUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  isOnline(): Promise<boolean>;
  addConnectivityListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export function getRegionCode(device: Device): string | null {
  return device.getLocales()[0]?.regionCode ?? null;
}
