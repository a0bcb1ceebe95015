import type {Page} from '@playwright/test';
import {
  expect,
  failRequests,
  getScheduledReminder,
  openApp,
  openTab,
  setAirplaneMode,
  test,
} from './support';
import {
  addBookWithSuggestions,
  enableSuggestTips,
  openPaywall,
  startTrial,
} from './support/pro';
import type {TestAccount} from './support/TestAccount';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function expireSubscription(page: Page, account: TestAccount) {
  const {accessToken} = await account.issueTokens();
  await page.evaluate(
    token => window.previewServices.billing.expireSubscription(token),
    accessToken,
  );
}

test('acceptance check 4: Suggest tips opens the paywall for a free user', async ({
  page,
  account,
}) => {
  await openApp(page, account);

  await enableSuggestTips(page, 'Walden');

  await expect(page.getByText('Dawnleaf Pro')).toBeVisible();
  await expect(
    page.getByRole('radio', {name: /Yearly.*\$29\.99/}),
  ).toBeChecked();
});

test('a purchase returns to the form with its input and Suggest tips on', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await enableSuggestTips(page, 'Walden');

  await startTrial(page);
  await page.getByRole('button', {name: 'Allow'}).click();

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    'Walden',
  );
  await expect(page.getByRole('switch', {name: 'Suggest tips'})).toBeChecked();
});

test('a purchase that the server did not store is delivered at the next launch', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await openPaywall(page);
  const restoreRequests = await failRequests(page, '/entitlement/verify');
  await startTrial(page);
  await expect(page.getByText('Your purchase is safe.')).toBeVisible();
  await restoreRequests();

  await page.reload();

  await openTab(page, 'Settings');
  await expect(page.getByText(/Free trial ends/)).toBeVisible();
});

test('acceptance check 5: saving 4 selected candidates creates 4 generated tips', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({plan: 'pro'});
  await openApp(page, account);
  await addBookWithSuggestions(page, 'Walden');
  const candidates = page.getByRole('checkbox');
  for (const index of [0, 1, 3, 4]) {
    await candidates.nth(index).click();
  }
  expect(await candidates.count()).toBeLessThanOrEqual(20);

  await page.getByRole('button', {name: 'Save selected (4)'}).click();

  await expect(page.getByRole('heading', {name: '4 tips'})).toBeVisible();
  await expect
    .poll(async () =>
      (await account.getLibrary()).tips.map(({source}) => source),
    )
    .toEqual(Array(4).fill('generated'));
});

test('acceptance check 6: a provider failure offers Retry and Write my own', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({plan: 'pro'});
  const title = 'A Title Only This Test Uses';
  await account.sendRequest('PUT', '/dev/ai-failure', {
    isEnabled: true,
    inputText: title,
  });
  await openApp(page, account);

  await addBookWithSuggestions(page, title);

  await expect(
    page.getByRole('heading', {name: 'We couldn’t suggest tips'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Write my own'})).toBeVisible();
  expect((await account.getLibrary()).tips).toEqual([]);
});

test('acceptance check 11: an expired trial locks the Pro features', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await openPaywall(page);
  await startTrial(page);
  await page.getByRole('button', {name: 'Allow'}).click();
  await expect(page.getByText(/Free trial ends/)).toBeVisible();

  await expireSubscription(page, account);

  await expect(page.getByText('Free plan')).toBeVisible();
  await enableSuggestTips(page, 'Walden');
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
});

test('the local reminder stops with Pro and resumes at its expiry', async ({
  page,
  account,
}) => {
  await account.addBook({title: 'Walden', tips: ['Own less.']});
  await openApp(page, account);
  await expect.poll(() => getScheduledReminder(page)).not.toBeNull();

  await openPaywall(page);
  await startTrial(page);
  await expect.poll(() => getScheduledReminder(page)).toBeNull();

  await expireSubscription(page, account);
  await expect.poll(() => getScheduledReminder(page)).not.toBeNull();
});

test('Pro locks at its expiry while the device is offline', async ({
  page,
  createAccount,
}) => {
  await page.clock.install();
  await openApp(page, await createAccount({plan: 'trial'}));
  await openTab(page, 'Settings');
  await expect(page.getByText(/Free trial ends/)).toBeVisible();
  await setAirplaneMode(page, true);

  await page.clock.fastForward(EIGHT_DAYS_MS);

  await expect(page.getByText('Free plan')).toBeVisible();
});
