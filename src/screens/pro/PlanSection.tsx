import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entitlement} from '../../api/models';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {PRODUCT_IDS} from '../../services/Billing';
import {
  selectEntitlement,
  selectIsPro,
} from '../../store/entitlement/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectHasAiConsent} from '../../store/profile/selectors';
import {formatIsoDate} from '../../utils/dateFormats';
import {AiConsentRow} from './AiConsentRow';
import {ManageSubscriptionRow} from './ManageSubscriptionRow';
import {PillButton} from './PillButton';
import {RestorePurchasesRow} from './RestorePurchasesRow';

export function PlanSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = useAppSelector(selectIsPro);
  const hasAiConsent = useAppSelector(selectHasAiConsent);

  return (
    <ListSection title={t('pro.plan.heading')}>
      {isPro && entitlement?.expiresAt ? (
        <ListRow
          icon="star"
          title={t('pro.name')}
          value={t(
            entitlement.productId === PRODUCT_IDS.month
              ? 'pro.paywall.period.month'
              : 'pro.paywall.period.year',
          )}
          subtitle={t(`pro.plan.${getExpiryKey(entitlement)}`, {
            date: formatIsoDate(entitlement.expiresAt, 'long'),
          })}
        />
      ) : (
        <ListRow
          icon="star-outline"
          title={t('pro.plan.free')}
          trailing={
            <PillButton
              variant="primary"
              label={t('pro.plan.upgrade')}
              onPress={() => navigation.navigate('Paywall')}
            />
          }
        />
      )}
      {isPro && entitlement?.productId && entitlement.billingPlatform ? (
        <ManageSubscriptionRow
          productId={entitlement.productId}
          billingPlatform={entitlement.billingPlatform}
        />
      ) : null}
      {(isPro || hasAiConsent) && <AiConsentRow />}
      <RestorePurchasesRow />
    </ListSection>
  );
}

function getExpiryKey({
  inTrial,
  willRenew,
}: Entitlement): 'trialEnds' | 'renews' | 'ends' {
  if (inTrial) {
    return 'trialEnds';
  }
  return willRenew ? 'renews' : 'ends';
}
