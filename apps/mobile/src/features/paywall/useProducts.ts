import { useEffect, useState } from 'react';
import type { StoreProduct } from '../../services/billing';
import { useServices } from '../../services/services';

/** `products` is null while loading, and empty if the store is unavailable. */
export function useProducts(): { products: StoreProduct[] | null; reloadProducts(): void } {
  const { billing } = useServices();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);

  useEffect(() => {
    if (products === null) billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
