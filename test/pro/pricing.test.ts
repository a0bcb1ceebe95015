import {PRODUCT_IDS, type Product} from '../../src/services/Billing';
import {computeYearlySavingPercent} from '../../src/store/pro/pricing';

function createProduct(
  period: Product['period'],
  priceMicros: number,
): Product {
  return {
    productId: PRODUCT_IDS[period],
    period,
    priceMicros,
    displayPrice: '',
    trialDays: null,
  };
}

it.each([
  [3_990_000, 29_990_000, 37],
  [4_990_000, 29_990_000, 49],
  [5_000_000, 30_000_000, 50],
  [5_000_000, 60_000_000, 0],
  [5_000_000, 70_000_000, 0],
])(
  'computes the saving of %d a month against %d a year as %d percent',
  (monthlyMicros, yearlyMicros, expectedPercent) => {
    const products = [
      createProduct('month', monthlyMicros),
      createProduct('year', yearlyMicros),
    ];

    expect(computeYearlySavingPercent(products)).toBe(expectedPercent);
  },
);

it('computes no saving without a monthly product', () => {
  expect(computeYearlySavingPercent([createProduct('year', 29_990_000)])).toBe(
    0,
  );
});
