import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {selectLocalDate} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {formatIsoDate} from '../../utils/dateFormats';
import {getWeekDates, getWeekdayInitial} from './weekDates';

/** The props that react-native-calendars passes to its `customHeader`. `month` is an XDate. */
interface MonthHeaderProps {
  month: {toString(format: string): string};
  addMonth: (monthCount: number) => void;
}

export function MonthHeader({month, addMonth}: MonthHeaderProps): ReactNode {
  const {t} = useTranslation();
  const localDate = useAppSelector(selectLocalDate);
  const visibleDate = month.toString('yyyy-MM-dd');
  const hasNextMonth = dayjs(visibleDate).isBefore(localDate, 'month');

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('today.history.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText
          role="heading"
          variant="bodyStrong"
          isCentered
          style={styles.cell}>
          {formatIsoDate(visibleDate, 'month')}
        </AppText>
        <IconButton
          icon="chevron-right"
          color={hasNextMonth ? 'primary' : 'textSecondary'}
          label={t('today.history.nextMonth')}
          isDisabled={!hasNextMonth}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {getWeekDates(localDate).map(date => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.cell}>
            {getWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
});
