import {
  expect,
  getButton,
  openApp,
  openLink,
  openTab,
  setAirplaneMode,
  test,
} from './support';
import {
  completePastDays,
  getToday,
  waitForSync,
  waitForTipTexts,
} from './support/today';

const DAY_MS = 24 * 60 * 60 * 1000;

function createBookWithTips(tipCount: number) {
  return {
    title: 'Walden',
    tips: Array.from(
      {length: tipCount},
      (_, index) => `Lesson number ${index + 1}.`,
    ),
  };
}

test('a day completed offline extends the streak on another device', async ({
  page,
  otherPage,
  account,
}) => {
  await account.addBook(createBookWithTips(3));
  await completePastDays(account, [1]);
  await openApp(page, account);
  await openApp(otherPage, account);
  await waitForTipTexts(page, 3);
  await setAirplaneMode(page, true);

  await getButton(page, 'Done for today').click();
  await setAirplaneMode(page, false);

  await expect(otherPage.getByText('2 days in a row')).toBeVisible();
});

test('an app left open offline shows fresh tips after midnight', async ({
  page,
  account,
}) => {
  await account.addBook(createBookWithTips(12));
  await page.clock.install();
  await openApp(page, account);
  const previousTexts = await waitForTipTexts(page, 5);
  await waitForSync(page);
  await setAirplaneMode(page, true);

  await page.clock.fastForward(DAY_MS);

  await expect
    .poll(
      async () =>
        new Set([...previousTexts, ...(await waitForTipTexts(page, 5))]).size,
    )
    .toBe(10);
});

test('the greeting changes at midnight', async ({page, account}) => {
  await page.clock.install({time: Date.now() + DAY_MS / 2});
  await openApp(page, account);
  await page.getByText('Good evening').waitFor();

  await page.clock.fastForward(DAY_MS / 2);

  await expect(page.getByText('Good morning')).toBeVisible();
});

test('the Today tab scrolls Today to the top', async ({page, account}) => {
  await account.addBook(createBookWithTips(5));
  await openApp(page, account);
  await getButton(page, 'See Pro').scrollIntoViewIfNeeded();

  await openTab(page, 'Today');

  await expect(getButton(page, 'History')).toBeInViewport();
});

test('History shows the tips of a past day offline', async ({
  page,
  account,
}) => {
  await account.addBook(createBookWithTips(2));
  await completePastDays(account, [28, 29, 30, 31]);
  await account.addBook({title: 'Meditations', tips: ['Saved today.']});
  await openApp(page, account);
  await waitForSync(page);
  await setAirplaneMode(page, true);

  await getButton(page, 'History').click();
  await getButton(page, 'Previous month').click();

  expect((await waitForTipTexts(page, 2)).sort()).toEqual([
    'Lesson number 1.',
    'Lesson number 2.',
  ]);
});

test('a third tip brings four insights without a refresh', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({plan: 'pro'});
  const {bookId} = await account.addBook(createBookWithTips(2));
  await openApp(page, account);
  await expect(
    page.getByText('Add at least 3 tips for insights.'),
  ).toBeVisible();

  await account.addTip({bookId, text: 'Own less.'});

  await expect(page.getByText(/^\d of 4$/)).toHaveCount(4);
});

test('acceptance check 11: insights stay visible after the trial expires', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({plan: 'trial'});
  await account.addBook(createBookWithTips(4));
  await openApp(page, account);
  await expect(page.getByText('4 of 4')).toBeVisible();
  const [{title}] = (await getToday(account)).insights;
  const insightTitle = page.getByRole('heading', {name: title});

  const {accessToken} = await account.issueTokens();
  await page.evaluate(
    token => window.previewServices.billing.expireSubscription(token),
    accessToken,
  );
  await openTab(page, 'Settings');
  await expect(page.getByText('Free plan')).toBeVisible();

  await openTab(page, 'Today');
  await expect(insightTitle).toBeVisible();
  await getButton(page, 'History').click();
  await expect(page.getByText('best streak')).toBeVisible();
  await expect(insightTitle).toBeVisible();
});

test('a notification tap opens Today from another screen', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await openTab(page, 'Settings');
  await getButton(page, 'Export').click();

  await openLink(page, 'dawnleaf://today');

  await expect(
    page.getByRole('heading', {name: 'Add your first book'}),
  ).toBeVisible();
});
