import {
  AlarmType,
  RepeatFrequency,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import {getTimeZone} from 'react-native-localize';
import {ISO_DATE_FORMAT} from '../utils/dateFormats';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Returns a daily trigger that starts when the device's clock next reads `time` (`HH:mm`). */
export function createDailyTrigger(
  time: string,
  isExactAlarmAllowed: boolean,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: computeNextTimestamp(time),
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: {
      // Notifee silently schedules nothing if it is asked for an exact alarm without permission.
      type: isExactAlarmAllowed
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

function computeNextTimestamp(time: string): number {
  // Hermes caches the timezone of Date, so it is stale after the user travels.
  const timeZone = getTimeZone();
  const now = dayjs.utc();
  // The local date is at most one day from the UTC date.
  const timestamps = [-1, 0, 1, 2].map(dayOffset => {
    const date = now.add(dayOffset, 'day').format(ISO_DATE_FORMAT);
    return dayjs.tz(`${date} ${time}`, timeZone).valueOf();
  });
  return Math.min(...timestamps.filter(timestamp => now.isBefore(timestamp)));
}
