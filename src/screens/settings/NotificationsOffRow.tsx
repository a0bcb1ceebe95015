import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {ListRow} from '../../components/ListRow';
import {useServices} from '../../services/ServicesContext';
import {requestNotificationPermission} from '../../store/device/thunks';
import {useAppDispatch} from '../../store/hooks';
import {showSnackbar} from '../../store/snackbar/slice';

interface NotificationsOffRowProps {
  /** After a denial the system shows no prompt, so only its settings can grant the permission. */
  isPermissionDenied: boolean;
}

export function NotificationsOffRow({
  isPermissionDenied,
}: NotificationsOffRowProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {reminders} = useServices();

  const handlePress = (): void => {
    if (isPermissionDenied) {
      reminders
        .openSystemSettings()
        .catch(error => dispatch(showSnackbar(translateError(error))));
    } else {
      dispatch(requestNotificationPermission());
    }
  };

  return (
    <ListRow
      icon="bell-off-outline"
      title={t('settings.preferences.notificationsOff')}
      value={t(
        isPermissionDenied
          ? 'settings.preferences.openSystemSettings'
          : 'settings.preferences.turnOn',
      )}
      onPress={handlePress}
    />
  );
}
