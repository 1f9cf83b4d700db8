import type { ProductId } from '@gout/protocol';
import type { StoreApi } from 'zustand';
import type { Services } from '../services/services';
import { createPersistedStore } from './createPersistedStore';

export interface Entitlement {
  premium: boolean;
  productId: ProductId | null;
  expiresAt: number | null;
}

const FREE_ENTITLEMENT: Entitlement = { premium: false, productId: null, expiresAt: null };

/** A stored entitlement that has expired starts as free. */
export function createEntitlementStore({
  clock,
  keyValueStorage,
}: Pick<Services, 'clock' | 'keyValueStorage'>): StoreApi<Entitlement> {
  const store = createPersistedStore(keyValueStorage, 'entitlement', FREE_ENTITLEMENT);
  const { premium, expiresAt } = store.getState();
  if (premium && expiresAt !== null && expiresAt <= clock.getNowMs())
    store.setState({ premium: false });
  return store;
}
