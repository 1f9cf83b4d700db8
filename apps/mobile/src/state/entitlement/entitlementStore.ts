import type { ProductId } from '@gout/protocol';
import type { StoreApi } from 'zustand';
import type { Clock } from '../../services/device';
import type { Services } from '../../services/services';
import { createPersistedStore } from '../createPersistedStore';

export interface Entitlement {
  premium: boolean;
  productId: ProductId | null;
  expiresAt: number | null;
}

export const FREE_ENTITLEMENT: Entitlement = { premium: false, productId: null, expiresAt: null };

export function isUnexpired({ expiresAt }: Entitlement, clock: Clock): boolean {
  return expiresAt === null || expiresAt > clock.getNowMs();
}

/** A stored entitlement that has expired starts as free. */
export function createEntitlementStore({
  clock,
  keyValueStorage,
}: Pick<Services, 'clock' | 'keyValueStorage'>): StoreApi<Entitlement> {
  const store = createPersistedStore(keyValueStorage, 'entitlement', FREE_ENTITLEMENT);
  if (!isUnexpired(store.getState(), clock)) store.setState({ premium: false });
  return store;
}
