import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {ListRow} from '../../components/ListRow';
import {useServices} from '../../services/ServicesContext';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveProfile} from '../../store/profile/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {formatWallTime} from '../../utils/dateFormats';

interface ReminderTimeRowProps {
  /** `HH:mm` */
  savedTime: string;
}

export function ReminderTimeRow({savedTime}: ReminderTimeRowProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {DateTimePicker, device} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingTime, setPendingTime] = useState<string | null>(null);

  const handleConfirm = async (reminderTime: string): Promise<void> => {
    setIsPickerOpen(false);
    setPendingTime(reminderTime);
    try {
      await dispatch(saveProfile({reminderTime}));
    } catch (error) {
      dispatch(showSnackbar(translateError(error)));
    }
    setPendingTime(null);
  };

  const title = t('settings.preferences.reminderTime');
  const value = formatWallTime(
    pendingTime ?? savedTime,
    device.uses24HourClock(),
  );

  return (
    <>
      {isOnline ? (
        <ListRow
          icon="bell-outline"
          title={title}
          value={value}
          isDisabled={pendingTime !== null}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <ListRow
          icon="bell-outline"
          title={title}
          subtitle={t('settings.offline')}
          value={value}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          initialValue={savedTime}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
