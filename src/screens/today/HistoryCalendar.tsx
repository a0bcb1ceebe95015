import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type CalendarProps} from 'react-native-calendars';
import {Card} from '../../components/Card';
import {selectLocalDate} from '../../store/device/selectors';
import {selectSelections} from '../../store/history/selectors';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {CalendarDay} from './CalendarDay';
import {MonthHeader} from './MonthHeader';

const MONDAY_INDEX = 1;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface HistoryCalendarProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** A month calendar that marks completed days. Changing the month moves the selection with it. */
export function HistoryCalendar({
  selectedDate,
  onSelectDate,
}: HistoryCalendarProps): ReactNode {
  const localDate = useAppSelector(selectLocalDate);
  const selections = useAppSelector(selectSelections);

  const markedDates: CalendarProps['markedDates'] = Object.fromEntries(
    [...Object.keys(selections), localDate, selectedDate].map(date => [
      date,
      {
        marked: Boolean(selections[date]?.completedAt),
        selected: date === selectedDate,
        today: date === localDate,
      },
    ]),
  );

  return (
    <Card style={styles.card}>
      <Calendar
        current={selectedDate}
        maxDate={localDate}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        markedDates={markedDates}
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        onDayPress={({dateString}) => onSelectDate(dateString)}
        onMonthChange={({dateString}) =>
          onSelectDate(dateString > localDate ? localDate : dateString)
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, paddingBottom: spacing.sm},
});
