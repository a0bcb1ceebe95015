import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {SkeletonGroup} from '../../components/SkeletonGroup';
import type {Product} from '../../services/Billing';
import {computeYearlySavingPercent} from '../../store/pro/pricing';
import {radii, spacing} from '../../theme';
import {PRODUCT_OPTION_HEIGHT, ProductOption} from './ProductOption';

interface ProductPickerProps {
  /** Null while loading. */
  products: Product[] | null;
  selectedProduct: Product | undefined;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function ProductPicker({
  products,
  selectedProduct,
  isDisabled,
  onSelect,
}: ProductPickerProps): ReactNode {
  const {t} = useTranslation();

  if (products === null) {
    return (
      <SkeletonGroup label={t('pro.paywall.loadingPlans')}>
        <Skeleton height={PRODUCT_OPTION_HEIGHT} borderRadius={radii.card} />
        <Skeleton height={PRODUCT_OPTION_HEIGHT} borderRadius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (products.length === 0) {
    return null;
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('pro.paywall.plans')}
      style={styles.options}>
      {products.map(product => (
        <ProductOption
          key={product.productId}
          product={product}
          savingPercent={
            product.period === 'year' ? computeYearlySavingPercent(products) : 0
          }
          isSelected={product === selectedProduct}
          isDisabled={isDisabled}
          onSelect={() => onSelect(product.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
});
