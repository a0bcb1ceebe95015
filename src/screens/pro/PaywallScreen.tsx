import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CollapsingHeaderScrollView} from '../../components/CollapsingHeaderScrollView';
import {HeaderTextButton} from '../../components/HeaderTextButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {selectIsOnline} from '../../store/device/selectors';
import {selectIsPro} from '../../store/entitlement/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  purchaseSubscription,
  restoreSubscription,
  resubmitSubscription,
  type BillingOutcome,
} from '../../store/pro/purchaseThunks';
import {selectHasAiConsent} from '../../store/profile/selectors';
import {showSnackbar} from '../../store/snackbar/slice';
import type {AppThunk} from '../../store/types';
import {spacing} from '../../theme';
import {FeatureRow} from './FeatureRow';
import {ModalToolbar} from './ModalToolbar';
import {OutcomeNotice} from './OutcomeNotice';
import {ProductPicker} from './ProductPicker';
import {ProHeader} from './ProHeader';
import {PurchaseTerms} from './PurchaseTerms';
import {useProducts} from './useProducts';

const FEATURES = [
  {name: 'insights', icon: 'creation'},
  {name: 'suggestions', icon: 'lightbulb-on-outline'},
  {name: 'push', icon: 'bell-ring-outline'},
] as const;

type Operation = 'purchase' | 'restore';

export function PaywallScreen({
  navigation,
}: RootScreenProps<'Paywall'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isPro = useAppSelector(selectIsPro);
  const hasAiConsent = useAppSelector(selectHasAiConsent);
  const {products, reloadProducts} = useProducts();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(
    null,
  );
  const [activeOperation, setActiveOperation] = useState<Operation | null>(
    null,
  );
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const product =
    products?.find(({productId}) => productId === selectedProductId) ??
    products?.[0];
  const isUnavailable = products?.length === 0;

  // Pro can also begin without a tap here: through an approval, a replay or another device.
  useEffect(() => {
    if (isPro && hasAiConsent) {
      dispatch(showSnackbar(t('pro.paywall.welcome')));
      navigation.goBack();
    } else if (isPro) {
      navigation.replace('AiConsent');
    }
  }, [dispatch, hasAiConsent, isPro, navigation, t]);

  const runOperation = async (
    operation: Operation,
    thunk: AppThunk<Promise<BillingOutcome>>,
  ): Promise<void> => {
    setOutcome(null);
    setActiveOperation(operation);
    setOutcome(await dispatch(thunk));
    setActiveOperation(null);
  };

  const getMainAction = (): {label: string; onPress: () => void} => {
    if (outcome === 'unconfirmed') {
      return {
        label: t('pro.paywall.finishUnlocking'),
        onPress: () => runOperation('purchase', resubmitSubscription()),
      };
    }
    if (isUnavailable && isOnline) {
      return {label: t('common.retry'), onPress: reloadProducts};
    }
    return {
      label: product?.trialDays
        ? t('pro.paywall.startTrial', {dayCount: product.trialDays})
        : t('pro.paywall.subscribe'),
      onPress: () =>
        product &&
        runOperation('purchase', purchaseSubscription(product.productId)),
    };
  };

  const toolbar = (
    <ModalToolbar>
      <HeaderTextButton
        label={t(
          activeOperation === 'restore'
            ? 'pro.paywall.restoring'
            : 'pro.paywall.restore',
        )}
        isDisabled={!isOnline || activeOperation !== null}
        onPress={() => runOperation('restore', restoreSubscription())}
      />
    </ModalToolbar>
  );

  return (
    <Screen
      footer={
        <>
          {isOnline ? (
            <OutcomeNotice
              outcome={outcome ?? (isUnavailable ? 'unavailable' : null)}
            />
          ) : (
            <Notice
              icon="cloud-off-outline"
              title={t('pro.paywall.offlineTitle')}
              message={t('pro.paywall.offlineMessage')}
            />
          )}
          <Button
            {...getMainAction()}
            isLoading={activeOperation === 'purchase'}
            isDisabled={
              !isOnline || products === null || activeOperation === 'restore'
            }
          />
          <PurchaseTerms
            product={outcome === 'unconfirmed' ? undefined : product}
          />
        </>
      }>
      <CollapsingHeaderScrollView
        header={
          <ProHeader
            toolbar={toolbar}
            overline={t('pro.name')}
            title={t('pro.paywall.headline')}
          />
        }
        collapsedHeader={toolbar}>
        <View style={styles.features}>
          {FEATURES.map(({name, icon}) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={t(`pro.paywall.features.${name}.title`)}
              description={t(`pro.paywall.features.${name}.description`)}
            />
          ))}
        </View>
        <ProductPicker
          products={products}
          selectedProduct={product}
          isDisabled={activeOperation !== null}
          onSelect={setSelectedProductId}
        />
      </CollapsingHeaderScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  features: {gap: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md},
});
