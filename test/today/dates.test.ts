import {getDayPeriod} from '../../src/screens/today/useDayPeriod';
import {getWeekDates} from '../../src/screens/today/weekDates';

it.each([
  ['2027-01-09T02:59:00Z', 'morning'],
  ['2027-01-09T03:00:00Z', 'afternoon'],
  ['2027-01-09T09:00:00Z', 'evening'],
  ['2027-01-09T15:00:00Z', 'morning'],
])('maps %s to %s in Tokyo', (instant, expectedPeriod) => {
  expect(getDayPeriod(new Date(instant), 'Asia/Tokyo')).toBe(expectedPeriod);
});

it.each(['2026-12-28', '2027-01-03'])(
  'starts the week of %s on Monday',
  date => {
    expect(getWeekDates(date)).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  },
);
