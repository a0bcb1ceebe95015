import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import {ISO_DATE_FORMAT} from '../../utils/dateFormats';

dayjs.extend(isoWeek);

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const monday = dayjs(date).startOf('isoWeek');
  return Array.from({length: 7}, (_, index) =>
    monday.add(index, 'day').format(ISO_DATE_FORMAT),
  );
}

export function getWeekdayInitial(date: string): string {
  return dayjs(date).format('dd').charAt(0);
}
