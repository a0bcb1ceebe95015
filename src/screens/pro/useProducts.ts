import {useEffect, useState} from 'react';
import type {Product} from '../../services/Billing';
import {useServices} from '../../services/ServicesContext';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

const PERIOD_ORDER: Product['period'][] = ['year', 'month'];

interface ProductsQuery {
  /** Null while loading, and empty if the billing platform is unavailable. */
  products: Product[] | null;
  reloadProducts: () => void;
}

/** Loads the products in display order, on mount and whenever connectivity changes. */
export function useProducts(): ProductsQuery {
  const {billing} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [products, setProducts] = useState<Product[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    billing.getProducts().then(
      loadedProducts => setProducts(sortProducts(loadedProducts)),
      () => setProducts(previousProducts => previousProducts ?? []),
    );
  }, [billing, isOnline, reloadCount]);

  const reloadProducts = (): void => {
    setProducts(null);
    setReloadCount(reloadCount + 1);
  };

  return {products, reloadProducts};
}

function sortProducts(products: Product[]): Product[] {
  return PERIOD_ORDER.flatMap(period =>
    products.filter(product => product.period === period),
  );
}
