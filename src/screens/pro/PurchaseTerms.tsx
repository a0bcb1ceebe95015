import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {Product} from '../../services/Billing';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import {LegalLink} from './LegalLink';

interface PurchaseTermsProps {
  product: Product | undefined;
}

export function PurchaseTerms({product}: PurchaseTermsProps): ReactNode {
  const {t} = useTranslation();
  const {config} = useServices();

  return (
    <View>
      {product && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.5}>
          {t(
            product.trialDays
              ? 'pro.paywall.trialTerms'
              : 'pro.paywall.renewalTerms',
            {
              price: t(`pro.paywall.price.${product.period}`, {
                price: product.displayPrice,
              }),
            },
          )}
        </AppText>
      )}
      <View style={styles.links}>
        <LegalLink label={t('pro.terms')} url={config.termsUrl} />
        <LegalLink label={t('pro.privacy')} url={config.privacyUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links keep their full touch targets while taking one line of the footer.
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
