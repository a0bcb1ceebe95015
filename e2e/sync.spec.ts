import type {Page} from '@playwright/test';
import {
  expect,
  failRequests,
  getButton,
  getTipInput,
  openApp,
  openBook,
  openTab,
  setAirplaneMode,
  submitCredentials,
  test,
} from './support';

const TIP_TEXT = 'Simplify, simplify.';

async function addTipToOpenBook(page: Page) {
  await getButton(page, 'Add tip').click();
  await getTipInput(page).fill(TIP_TEXT);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('tip-row')).toContainText(TIP_TEXT);
}

async function relaunchOnSyncScreen(page: Page) {
  await page.reload();
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /^Sync/}).click();
}

test('acceptance check 10: a tip added in airplane mode reaches the server exactly once', async ({
  page,
  account,
}) => {
  await account.addBook({title: 'Walden'});
  await openApp(page, account);
  await openBook(page, 'Walden');
  await setAirplaneMode(page, true);
  await addTipToOpenBook(page);
  await relaunchOnSyncScreen(page);
  await expect(
    page.getByRole('heading', {name: 'Pending changes'}),
  ).toBeVisible();
  expect((await account.getLibrary()).tips).toEqual([]);

  await setAirplaneMode(page, false);

  await expect(page.getByRole('heading', {name: 'Up to date'})).toBeVisible();
  expect((await account.getLibrary()).tips).toMatchObject([{text: TIP_TEXT}]);
});

test('a tip added on one device appears on the other', async ({
  page,
  otherPage,
  account,
}) => {
  await account.addBook({title: 'Walden'});
  for (const device of [otherPage, page]) {
    await openApp(device, account);
    await openBook(device, 'Walden');
  }

  await addTipToOpenBook(page);

  await expect(otherPage.getByTestId('tip-row')).toContainText(TIP_TEXT);
});

test('a retry after a lost response keeps a newer edit', async ({
  page,
  account,
}) => {
  await account.addBook({title: 'Walden'});
  await openApp(page, account);
  await openBook(page, 'Walden');
  await page.route(
    '**/api/tips/*',
    async route => {
      const tip = await (await route.fetch()).json();
      await account.sendRequest('PATCH', `/tips/${tip.id}`, {
        text: 'Newer edit',
      });
      await route.abort();
    },
    {times: 1},
  );

  await getButton(page, 'Add tip').click();
  await getTipInput(page).fill(TIP_TEXT);
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('tip-row')).toContainText('Newer edit');
  expect((await account.getLibrary()).tips).toMatchObject([
    {text: 'Newer edit'},
  ]);
});

test('a tip for a book that another device deleted can be saved to another book', async ({
  page,
  account,
}) => {
  const {bookId: deletedBookId} = await account.addBook({title: 'Walden'});
  const {bookId} = await account.addBook({title: 'Meditations'});
  await openApp(page, account);
  await openBook(page, 'Walden');
  await setAirplaneMode(page, true);
  await addTipToOpenBook(page);
  await account.sendRequest('DELETE', `/books/${deletedBookId}`);
  await relaunchOnSyncScreen(page);
  await setAirplaneMode(page, false);

  await getButton(page, 'Save to another book').click();
  await page.getByRole('radio', {name: 'Meditations'}).click();

  await expect(page.getByRole('heading', {name: 'Up to date'})).toBeVisible();
  expect((await account.getLibrary()).tips).toMatchObject([
    {bookId, text: TIP_TEXT},
  ]);
});

test('text in an editor survives the expiry of the session', async ({
  page,
  account,
}) => {
  await account.addBook({title: 'Walden'});
  await openApp(page, account);
  await openBook(page, 'Walden');
  await getButton(page, 'Add tip').click();
  await getTipInput(page).fill(TIP_TEXT);
  const restoreRequests = await failRequests(page, '/', {
    status: 401,
    code: 'invalid_token',
  });
  const refusedRefresh = page.waitForResponse('**/api/auth/refresh');
  await account.addBook({title: 'Meditations'});
  await refusedRefresh;

  await getButton(page, 'Save').click();
  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await restoreRequests();
  await submitCredentials(page, 'Sign in', account);

  await expect
    .poll(() => account.getLibrary())
    .toMatchObject({tips: [{text: TIP_TEXT}]});
});
