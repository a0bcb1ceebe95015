import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {selectIsOnline} from '../../store/device/selectors';
import {selectIsPro} from '../../store/entitlement/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {restoreSubscription} from '../../store/pro/purchaseThunks';
import {selectHasAiConsent} from '../../store/profile/selectors';
import {showSnackbar} from '../../store/snackbar/slice';

export function RestorePurchasesRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isPro = useAppSelector(selectIsPro);
  const hasAiConsent = useAppSelector(selectHasAiConsent);
  const [isRestoring, setIsRestoring] = useState(false);
  const progressText = isRestoring ? t('pro.paywall.restoring') : undefined;

  const restorePurchases = async (): Promise<void> => {
    // A user who is already Pro was asked for consent before.
    const shouldRequestConsent = !isPro && !hasAiConsent;
    setIsRestoring(true);
    const outcome = await dispatch(restoreSubscription());
    setIsRestoring(false);
    if (outcome !== 'unlocked') {
      dispatch(
        showSnackbar(
          `${t(`pro.outcomes.${outcome}.title`)} ${t(
            `pro.outcomes.${outcome}.message`,
          )}`,
        ),
      );
    } else if (shouldRequestConsent) {
      navigation.navigate('AiConsent');
    } else {
      dispatch(showSnackbar(t('pro.plan.restored')));
    }
  };

  return (
    <ListRow
      icon="restore"
      title={t('pro.plan.restore')}
      value={isOnline ? progressText : t('pro.offline')}
      isDisabled={!isOnline || isRestoring}
      onPress={restorePurchases}
    />
  );
}
