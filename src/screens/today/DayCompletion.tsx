import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {StatusCard} from '../../components/StatusCard';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../services/ServicesContext';
import {selectNotificationTime} from '../../store/device/selectors';
import {selectCurrentStreak} from '../../store/history/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsTodayCompleted} from '../../store/today/selectors';
import {completeToday} from '../../store/today/thunks';
import {MOTION_DURATION_MS} from '../../theme';
import {formatWallTime} from '../../utils/dateFormats';

/** The "Done for today" button, replaced by the streak once the day is completed. */
export function DayCompletion(): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const dispatch = useAppDispatch();
  const isCompleted = useAppSelector(selectIsTodayCompleted);
  const streakLength = useAppSelector(selectCurrentStreak);
  const notificationTime = useAppSelector(selectNotificationTime);
  const title = t('today.completed', {count: streakLength});
  useAnnouncement(isCompleted ? title : undefined);

  if (!isCompleted) {
    return (
      <Button
        variant="secondary"
        icon="check"
        label={t('today.complete')}
        onPress={() => dispatch(completeToday())}
      />
    );
  }

  const message =
    notificationTime === null
      ? t('today.nextTips')
      : t('today.nextTipsAt', {
          time: formatWallTime(notificationTime, device.uses24HourClock()),
        });

  return (
    <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
      <StatusCard icon="fire" tone="accent" title={title} message={message} />
    </Animated.View>
  );
}
