import type {Page} from '@playwright/test';
import type {Today} from '../../src/api/models';
import {
  captureScreen,
  expect,
  failRequests,
  getButton,
  openApp,
  setAirplaneMode,
  suspendRequests,
  test,
} from '../support';
import {completePastDays} from '../support/today';
import {addTypicalBooks, LONG_TITLE} from './librarySamples';

const PROFILE = {
  occupation: 'Design lead',
  interests: ['Leadership', 'Sketching'],
};
const COMPLETED_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 15];

async function overrideToday(
  page: Page,
  getFields: (today: Today) => Partial<Today>,
) {
  await page.route('**/api/today', async route => {
    const today = await (await route.fetch()).json();
    await route.fulfill({json: {...today, ...getFields(today)}});
  });
}

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('Today and History with Pro', async ({page, createAccount}) => {
  const account = await createAccount({plan: 'pro', profile: PROFILE});
  await addTypicalBooks(account);
  await completePastDays(account, COMPLETED_DAY_OFFSETS);
  await openApp(page, account);
  await expect(page.getByText('4 of 4')).toBeVisible();
  await captureScreen(page, 'today');

  const sourceChip = page
    .getByRole('button', {name: 'Show the tips from'})
    .first();
  await captureScreen(page, 'today-insights', {scrollTo: sourceChip});

  await sourceChip.click();
  await captureScreen(page, 'today-insight-source');
  await getButton(page, 'Close').click();

  await page.getByRole('button', {name: 'History'}).click();
  await captureScreen(page, 'history');

  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'history-empty-day', {
    scrollTo: page.getByText('No tips on this day'),
  });

  await failRequests(page, '/insights');
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'history-error', {
    scrollTo: getButton(page, 'Retry'),
  });
});

test('Today completed offline on the free plan', async ({page, account}) => {
  await addTypicalBooks(account);
  await completePastDays(account, COMPLETED_DAY_OFFSETS);
  await openApp(page, account);
  await expect(page.getByText('12 days')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'today-offline');

  await getButton(page, 'Done for today').click();
  await captureScreen(page, 'today-completed-locked', {
    scrollTo: getButton(page, 'See Pro'),
  });
});

test('Today without tips', async ({page, account}) => {
  const resumeRequests = await suspendRequests(page, '/today');
  await openApp(page, account);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'today-loading');

  await resumeRequests();
  await expect(page.getByText('Add your first book')).toBeVisible();
  await captureScreen(page, 'today-no-books');

  const {bookId} = await account.addBook({title: 'Walden'});
  await expect(page.getByText('Save your first tip')).toBeVisible();
  await captureScreen(page, 'today-no-tips');

  await account.addTip({bookId, text: 'Own less.', isHidden: true});
  await expect(page.getByText('Nothing to show today')).toBeVisible();
  await captureScreen(page, 'today-all-hidden');
});

test('Today with a failed request', async ({page, account}) => {
  await failRequests(page, '/today');
  await openApp(page, account);
  await expect(page.getByText('Your tips didn’t load')).toBeVisible();
  await captureScreen(page, 'today-error');
});

for (const [insightStatus, text] of [
  ['consent_required', 'Turn on insights'],
  ['too_few_tips', 'Add at least 3 tips for insights.'],
  ['pending', 'Being prepared'],
] as const) {
  test(`Today with insight status ${insightStatus}`, async ({
    page,
    createAccount,
  }) => {
    const account = await createAccount({
      plan: 'pro',
      hasAiConsent: insightStatus !== 'consent_required',
    });
    await account.addBook({
      title: 'Walden',
      author: 'Henry David Thoreau',
      tips: ['Price things in the hours of life they cost you.'],
    });
    await overrideToday(page, () => ({insightStatus}));
    await openApp(page, account);
    await captureScreen(page, `today-insights-${insightStatus}`, {
      scrollTo: page.getByText(text),
    });
  });
}

test('Today with the longest texts', async ({page, createAccount}) => {
  const account = await createAccount({plan: 'pro'});
  const {tipIds} = await account.addBook({
    title: LONG_TITLE,
    tips: [
      'W'.repeat(280),
      '千里の道も一歩から。',
      'من جدّ وجد، ومن زرع حصد 🌅',
    ],
  });
  await overrideToday(page, ({insights}) => ({
    insights: insights.map(insight => ({
      ...insight,
      title: LONG_TITLE.slice(0, 80),
      body: LONG_TITLE.repeat(3),
      sourceTipIds: [tipIds[0], 'deleted-tip-id'],
    })),
  }));
  await openApp(page, account);
  await expect(page.getByText('4 of 4')).toBeVisible();
  await captureScreen(page, 'today-extreme-tips');
  await captureScreen(page, 'today-extreme-insight', {
    scrollTo: page.getByText('has been deleted').last(),
  });
});
