import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {ListRow} from '../../components/ListRow';
import {Toggle} from '../../components/Toggle';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectHasAiConsent} from '../../store/profile/selectors';
import {setAiConsent} from '../../store/profile/thunks';
import {showSnackbar} from '../../store/snackbar/slice';

/** Withdraws consent directly. Granting it goes through the screen that lists what is sent. */
export function AiConsentRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasAiConsent = useAppSelector(selectHasAiConsent);
  const [isSaving, setIsSaving] = useState(false);

  const withdrawConsent = async (): Promise<void> => {
    setIsSaving(true);
    try {
      await dispatch(setAiConsent(false));
    } catch (error) {
      dispatch(showSnackbar(translateError(error)));
    }
    setIsSaving(false);
  };

  return (
    <ListRow
      icon="creation"
      title={t('pro.consent.setting')}
      subtitle={t(isOnline ? 'pro.consent.settingDescription' : 'pro.offline')}
      trailing={
        <Toggle
          label={t('pro.consent.setting')}
          isOn={hasAiConsent}
          isDisabled={!isOnline || isSaving}
          onChange={isOn =>
            isOn ? navigation.navigate('AiConsent') : withdrawConsent()
          }
        />
      }
    />
  );
}
