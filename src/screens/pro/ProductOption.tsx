import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {Product} from '../../services/Billing';
import {createThemedStyles, radii, shadows, spacing} from '../../theme';

export const PRODUCT_OPTION_HEIGHT = 56;

interface ProductOptionProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function ProductOption({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: ProductOptionProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled && !isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <View style={styles.name}>
          <AppText variant="bodyStrong">
            {t(`pro.paywall.period.${product.period}`)}
          </AppText>
          {savingPercent > 0 && (
            <Badge
              tone="accent"
              label={t('pro.paywall.saving', {percent: savingPercent})}
            />
          )}
        </View>
        <AppText variant="bodyStrong">
          {t(`pro.paywall.price.${product.period}`, {
            price: product.displayPrice,
          })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: PRODUCT_OPTION_HEIGHT,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: {borderColor: colors.primary},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // A common minimum width makes both options wrap their price on a narrow screen.
  name: {
    minWidth: 146,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
