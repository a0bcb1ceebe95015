import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {selectLocalDate} from '../../store/device/selectors';
import {selectSelections} from '../../store/history/selectors';
import {useAppSelector} from '../../store/hooks';
import {createThemedStyles, radii, spacing} from '../../theme';
import {getWeekDates, getWeekdayInitial} from './weekDates';

export function WeekStrip(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const localDate = useAppSelector(selectLocalDate);
  const selections = useAppSelector(selectSelections);
  const weekDates = getWeekDates(localDate);
  const completedDates = weekDates.filter(
    date => selections[date]?.completedAt,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('today.weekProgress', {count: completedDates.length})}
      style={styles.strip}>
      {weekDates.map(date => {
        const isCompleted = completedDates.includes(date);
        return (
          <View
            key={date}
            style={[
              styles.day,
              date === localDate && styles.current,
              isCompleted && styles.completed,
            ]}>
            <AppText
              variant="badge"
              color={isCompleted ? 'onHeaderAccent' : 'onHeader'}
              allowFontScaling={false}>
              {getWeekdayInitial(date)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The width leaves the header's sun uncovered.
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    width: '75%',
    maxWidth: 280,
    marginTop: spacing.xs,
  },
  day: {
    width: '11.5%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  current: {
    borderWidth: 2,
    borderColor: colors.onHeader,
    backgroundColor: 'transparent',
  },
  completed: {borderWidth: 0, backgroundColor: colors.headerAccent},
}));
