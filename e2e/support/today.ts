import {expect, type Page} from '@playwright/test';
import dayjs from 'dayjs';
import type {Today} from '../../src/api/models';
import {openTab} from './device';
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

/** Waits on Settings until the first sync has ended, then returns to Today. */
export async function waitForSync(page: Page) {
  await openTab(page, 'Settings');
  await expect(page.getByText('Up to date')).toBeVisible();
  await openTab(page, 'Today');
}
