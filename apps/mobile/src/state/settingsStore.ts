import {
  getDefaultLabUnit,
  resolveLanguage,
  type LabUnit,
  type Language,
  type UnitSystem,
} from '@gout/domain';
import type { StoreApi } from 'zustand';
import { getRegionCode } from '../services/device';
import type { Services } from '../services/services';
import { createPersistedStore } from './createPersistedStore';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

/** Preferences of this device. They are not part of the diary and are not synchronized. */
export interface Settings {
  language: Language;
  theme: (typeof THEME_SETTINGS)[number];
  unitSystem: UnitSystem;
  labUnit: LabUnit;
  disclaimerAccepted: boolean;
  /** Most recently viewed first. */
  recentFoodIds: string[];
  reportMonthCount: 3 | 6 | 12;
  /** Null follows `language`. */
  reportLanguage: Language | null;
}

export function createSettingsStore({
  device,
  keyValueStorage,
}: Pick<Services, 'device' | 'keyValueStorage'>): StoreApi<Settings> {
  const regionCode = getRegionCode(device);
  return createPersistedStore<Settings>(keyValueStorage, 'settings', {
    language: resolveLanguage(device.getLocales()),
    theme: 'system',
    unitSystem: regionCode === 'US' ? 'us' : 'metric',
    labUnit: getDefaultLabUnit(regionCode),
    disclaimerAccepted: false,
    recentFoodIds: [],
    reportMonthCount: 6,
    reportLanguage: null,
  });
}
