import type {Product} from '../../services/Billing';

const MONTHS_PER_YEAR = 12;

/** Returns the yearly product's saving, rounded down so that it is never overstated, or 0. */
export function computeYearlySavingPercent(products: Product[]): number {
  const monthlyProduct = products.find(({period}) => period === 'month');
  const yearlyProduct = products.find(({period}) => period === 'year');
  if (!monthlyProduct || !yearlyProduct) {
    return 0;
  }
  const fullPriceMicros = monthlyProduct.priceMicros * MONTHS_PER_YEAR;
  const savingMicros = fullPriceMicros - yearlyProduct.priceMicros;
  return savingMicros > 0
    ? Math.floor((100 * savingMicros) / fullPriceMicros)
    : 0;
}
