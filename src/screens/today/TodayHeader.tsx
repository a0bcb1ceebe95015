import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientHeader} from '../../components/GradientHeader';
import {selectLocalDate} from '../../store/device/selectors';
import {selectBestStreak} from '../../store/history/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectTodayTips} from '../../store/today/selectors';
import {spacing} from '../../theme';
import {formatIsoDate} from '../../utils/dateFormats';
import {StreakButton} from './StreakButton';
import {useDayPeriod} from './useDayPeriod';
import {WeekStrip} from './WeekStrip';

export function TodayHeader(): ReactNode {
  const {t} = useTranslation();
  const localDate = useAppSelector(selectLocalDate);
  const bestStreak = useAppSelector(selectBestStreak);
  const hasTips = useAppSelector(state => selectTodayTips(state).length > 0);
  const dayPeriod = useDayPeriod();
  const hasHistory = hasTips || bestStreak > 0;

  return (
    <GradientHeader hasSunrise>
      <View>
        <View style={styles.dateRow}>
          <AppText
            variant="captionStrong"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.date}>
            {formatIsoDate(localDate, 'weekday')}
          </AppText>
          {hasHistory && <StreakButton />}
        </View>
        <AppText
          role="heading"
          variant="screenTitle"
          color="onHeader"
          maxFontSizeMultiplier={1.2}
          style={!hasHistory && styles.greetingAboveSun}>
          {t(`today.greeting.${dayPeriod}`)}
        </AppText>
      </View>
      {hasHistory && <WeekStrip />}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    minHeight: 40,
    marginTop: -spacing.md,
  },
  date: {flex: 1},
  greetingAboveSun: {marginBottom: spacing.sm},
});
