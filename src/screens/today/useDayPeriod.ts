import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../services/ServicesContext';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getDayPeriod(now: Date, timeZone: string): DayPeriod {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const hour = Number.parseInt(format.format(now), 10);
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** Returns the local day period as of the app's last state change. */
export function useDayPeriod(): DayPeriod {
  const {device} = useServices();
  const [dayPeriod, setDayPeriod] = useState(() =>
    getDayPeriod(new Date(), device.getTimeZone()),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDayPeriod(getDayPeriod(new Date(), device.getTimeZone())),
    );
    return () => subscription.remove();
  }, [device]);

  return dayPeriod;
}
