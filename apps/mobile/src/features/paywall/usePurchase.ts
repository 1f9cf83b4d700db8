import type { ProductId } from '@gout/protocol';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';
import type { Entitlements } from '../../state/entitlement/Entitlements';
import { useAppStores } from '../../state/useAppStores';

/** Why a purchase or restore did not grant premium. */
type PurchaseOutcome = 'failed' | 'pending' | 'unverified' | 'nothingToRestore' | 'restoreFailed';

interface PurchaseState {
  activeOperation?: 'purchase' | 'restore';
  outcome?: PurchaseOutcome;
}

interface Purchase extends PurchaseState {
  buyProduct(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
}

async function verifyPurchases(
  entitlements: Entitlements,
  deniedOutcome: PurchaseOutcome,
): Promise<PurchaseState> {
  await entitlements.refreshEntitlement();
  if (entitlements.state.getState().premium) return {};
  return { outcome: entitlements.hasUnverifiedPurchase ? 'unverified' : deniedOutcome };
}

/** Only reports progress. `Entitlements` completes a purchase even if the Paywall is closed. */
export function usePurchase(): Purchase {
  const { billing } = useServices();
  const { entitlements } = useAppStores();
  const [state, setState] = useState<PurchaseState>({});

  useEffect(
    () =>
      billing.addPurchaseListener(async ({ status }) => {
        if (status === 'purchased') setState(await verifyPurchases(entitlements, 'failed'));
        else setState(status === 'cancelled' ? {} : { outcome: status });
      }),
    [billing, entitlements],
  );

  async function buyProduct(productId: ProductId): Promise<void> {
    setState({ activeOperation: 'purchase' });
    await billing.requestPurchase(productId).catch(() => setState({ outcome: 'failed' }));
  }

  async function restorePurchases(): Promise<void> {
    setState({ activeOperation: 'restore' });
    try {
      await billing.restorePurchases();
      setState(await verifyPurchases(entitlements, 'nothingToRestore'));
    } catch {
      setState({ outcome: 'restoreFailed' });
    }
  }

  return { ...state, buyProduct, restorePurchases };
}
