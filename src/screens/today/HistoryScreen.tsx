import dayjs from 'dayjs';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {StatisticRow} from '../../components/StatisticRow';
import {selectIsOnline, selectLocalDate} from '../../store/device/selectors';
import {
  selectBestStreak,
  selectCurrentStreak,
  selectSeenShare,
} from '../../store/history/selectors';
import {useAppSelector} from '../../store/hooks';
import {formatIsoDate} from '../../utils/dateFormats';
import {HistoryCalendar} from './HistoryCalendar';
import {HistoryDay} from './HistoryDay';
import {useHistoryMonth} from './useHistoryMonth';

export function HistoryScreen(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const localDate = useAppSelector(selectLocalDate);
  const currentStreak = useAppSelector(selectCurrentStreak);
  const bestStreak = useAppSelector(selectBestStreak);
  const seenShare = useAppSelector(selectSeenShare);
  const [selectedDate, setSelectedDate] = useState(localDate);
  const {status, retryLoad} = useHistoryMonth(
    dayjs(selectedDate).format('YYYY-MM'),
  );

  return (
    <ScrollScreen header={<OfflineBanner />}>
      <StatisticRow
        statistics={[
          {
            value: String(currentStreak),
            label: t('today.history.currentStreak'),
          },
          {value: String(bestStreak), label: t('today.history.bestStreak')},
          {
            value: t('today.history.percent', {
              value: Math.round(seenShare * 100),
            }),
            label: t('today.history.seenShare'),
          },
        ]}
      />
      <HistoryCalendar
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      {status === 'error' && isOnline && (
        <Notice
          icon="cloud-alert-outline"
          message={t('today.history.loadFailed')}
          action={{label: t('common.retry'), onPress: retryLoad}}
        />
      )}
      <SectionHeader title={formatIsoDate(selectedDate, 'weekday')} />
      <HistoryDay date={selectedDate} isLoading={status === 'loading'} />
    </ScrollScreen>
  );
}
