import { isWithinFreeHistory, type LocalDate } from '@gout/domain';
import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';
import type { AppStores } from './appStores';
import type { Settings } from './settingsStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (stores === null) throw new Error('useAppStores requires an AppStoresContext provider');
  return stores;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppStores().settings, (settings) => settings[key]);
}

export function useToday(): LocalDate {
  return useStore(useAppStores().today);
}

export function useIsPremium(): boolean {
  return useStore(useAppStores().entitlements.state, (entitlement) => entitlement.premium);
}

/** Returns the view filter of the free tier. Hidden days stay stored. */
export function useHistoryFilter(): (date: LocalDate) => boolean {
  const isPremium = useIsPremium();
  const today = useToday();
  return useCallback((date) => isPremium || isWithinFreeHistory(date, today), [isPremium, today]);
}
