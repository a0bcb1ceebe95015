import {addDays} from './dates';

/** Counts the consecutive completed dates that end at `lastDate`. */
function countConsecutiveDates(
  completedDates: Set<string>,
  lastDate: string,
): number {
  let dayCount = 0;
  while (completedDates.has(addDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}

/**
 * A streak lasts until a whole day is missed. After travelling west, its last
 * date can be the day after `localDate`.
 */
export function computeCurrentStreak(
  completedDates: Set<string>,
  localDate: string,
): number {
  const lastDate = [1, 0, -1]
    .map(offset => addDays(localDate, offset))
    .find(date => completedDates.has(date));
  return lastDate === undefined
    ? 0
    : countConsecutiveDates(completedDates, lastDate);
}

export function computeBestStreak(completedDates: Set<string>): number {
  const streaks = [...completedDates]
    .filter(date => !completedDates.has(addDays(date, 1)))
    .map(lastDate => countConsecutiveDates(completedDates, lastDate));
  return Math.max(0, ...streaks);
}
