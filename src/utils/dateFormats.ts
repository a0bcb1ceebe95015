import dayjs from 'dayjs';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const DATE_FORMATS = {
  short: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  weekday: 'dddd, D MMMM',
  month: 'MMMM YYYY',
};

export type DateStyle = keyof typeof DATE_FORMATS;

/** Formats a `YYYY-MM-DD` date for display. */
export function formatIsoDate(
  date: string,
  style: DateStyle = 'short',
): string {
  return dayjs(date).format(DATE_FORMATS[style]);
}

/** Formats an `HH:mm` wall time for display. */
export function formatWallTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : dayjs(`2000-01-01T${time}`).format('h:mm a');
}
