import dayjs from 'dayjs';
import {ISO_DATE_FORMAT} from '../../utils/dateFormats';

/** Both bounds are inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** `month` is `YYYY-MM`. */
export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  return {from, to: dayjs(from).endOf('month').format(ISO_DATE_FORMAT)};
}
