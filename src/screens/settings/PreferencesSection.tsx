import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {useServices} from '../../services/ServicesContext';
import {
  PUSH_TIME,
  selectNotificationPermission,
  selectReceivesPush,
} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile/selectors';
import {formatWallTime} from '../../utils/dateFormats';
import {AppearanceRow} from './AppearanceRow';
import {NotificationsOffRow} from './NotificationsOffRow';
import {ReminderTimeRow} from './ReminderTimeRow';

export function PreferencesSection(): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const profile = useAppSelector(selectProfile);
  const permission = useAppSelector(selectNotificationPermission);
  const receivesPush = useAppSelector(selectReceivesPush);

  return (
    <ListSection title={t('settings.preferences.title')}>
      {permission !== 'granted' && (
        <NotificationsOffRow isPermissionDenied={permission === 'denied'} />
      )}
      {receivesPush && (
        <ListRow
          icon="bell-ring-outline"
          title={t('settings.preferences.morningPush')}
          subtitle={t('settings.preferences.morningPushDetail')}
          value={formatWallTime(PUSH_TIME, device.uses24HourClock())}
        />
      )}
      {!receivesPush && profile && (
        <ReminderTimeRow savedTime={profile.reminderTime} />
      )}
      <AppearanceRow />
    </ListSection>
  );
}
