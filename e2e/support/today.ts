import {expect, type Page} from '@playwright/test';
import dayjs from 'dayjs';
import type {Today} from '../../src/api/models';
import type {TestAccount} from './TestAccount';

export function getToday(account: TestAccount): Promise<Today> {
  return account.sendRequest('GET', '/today');
}

/** Stores a completed selection for each of the given numbers of days before today. */
export async function completePastDays(
  account: TestAccount,
  dayOffsets: number[],
) {
  const {date, tips} = await getToday(account);
  for (const dayOffset of dayOffsets) {
    const day = dayjs(date).subtract(dayOffset, 'day');
    await account.sendRequest(
      'PUT',
      `/daily-selections/${day.format('YYYY-MM-DD')}`,
      {
        tipIds: tips.map(({id}) => id),
        completedAt: day.toISOString(),
      },
    );
  }
}

export async function waitForTipTexts(
  page: Page,
  tipCount: number,
): Promise<string[]> {
  const tipTexts = page.getByTestId('tip-text').filter({visible: true});
  await expect(tipTexts).toHaveCount(tipCount);
  return tipTexts.allTextContents();
}
