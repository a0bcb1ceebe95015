import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import type {Transaction} from '../../services/Billing';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {resubmitSubscription} from '../../store/pro/purchaseThunks';
import {showSnackbar} from '../../store/snackbar/slice';

const BILLING_PLATFORMS = {ios: 'app_store', android: 'play_store'};

type ManageSubscriptionRowProps = Pick<
  Transaction,
  'productId' | 'billingPlatform'
>;

export function ManageSubscriptionRow({
  productId,
  billingPlatform,
}: ManageSubscriptionRowProps): ReactNode {
  const {t} = useTranslation();
  const {billing, device} = useServices();
  const dispatch = useAppDispatch();

  const openManagement = async (): Promise<void> => {
    try {
      await billing.openSubscriptionManagement(productId);
      // The App Store's sheet closes inside the app, so no foreground event follows it.
      dispatch(resubmitSubscription());
    } catch {
      dispatch(showSnackbar(t('pro.outcomes.unavailable.title')));
    }
  };

  if (billingPlatform !== BILLING_PLATFORMS[device.platform]) {
    return (
      <ListRow
        icon="credit-card-outline"
        title={t('pro.plan.manage')}
        subtitle={t(`pro.plan.manageElsewhere.${billingPlatform}`)}
      />
    );
  }

  return (
    <ListRow
      icon="credit-card-outline"
      title={t('pro.plan.manage')}
      onPress={openManagement}
    />
  );
}
