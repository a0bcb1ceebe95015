import type {Page} from '@playwright/test';
import {
  captureScreen,
  expect,
  failRequests,
  getButton,
  getTipInput,
  openApp,
  openBook,
  openTab,
  setAirplaneMode,
  suspendRequests,
  test,
} from '../support';

const TIP_TEXTS = [
  'Price things in the hours of life they cost you.',
  'W'.repeat(280),
];

async function openSyncScreen(page: Page) {
  await page.reload();
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /^Sync/}).click();
}

async function captureWithHeading(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', {name: heading})).toBeVisible();
  await captureScreen(page, name);
}

test('sync status', async ({page, account}) => {
  await account.addBook({title: 'Walden', tips: TIP_TEXTS});
  await openApp(page, account);
  await openSyncScreen(page);
  await captureWithHeading(page, 'Up to date', 'sync-synced');

  const resumeRequests = await suspendRequests(page, '/sync');
  await getButton(page, 'Sync now').click();
  await captureWithHeading(page, 'Syncing…', 'sync-syncing');
  await resumeRequests();

  await failRequests(page, '/sync');
  await openSyncScreen(page);
  await captureWithHeading(page, 'Can’t sync', 'sync-failed');
});

test('pending and rejected tips', async ({page, account}) => {
  const {bookId} = await account.addBook({title: 'Walden'});
  await account.addBook({title: 'Meditations', author: 'Marcus Aurelius'});
  await openApp(page, account);
  await openBook(page, 'Walden');
  await setAirplaneMode(page, true);
  await getButton(page, 'Add tip').click();
  for (const text of TIP_TEXTS) {
    await getTipInput(page).fill(text);
    await getButton(page, 'Save and add another').click();
    await expect(getTipInput(page)).toHaveValue('');
  }
  await openSyncScreen(page);
  await captureWithHeading(page, 'Pending changes', 'sync-offline');

  await account.sendRequest('DELETE', `/books/${bookId}`);
  await setAirplaneMode(page, false);
  await captureWithHeading(page, '2 not saved', 'sync-rejected');

  await getButton(page, 'Discard').first().click();
  await captureWithHeading(page, 'Discard this change?', 'sync-discard');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit and retry').first().click();
  await captureWithHeading(page, 'Edit and retry', 'sync-retry-tip');
});

test('rejected book', async ({page, account}) => {
  await openApp(page, account);
  await failRequests(page, '/books', {status: 422, code: 'validation_failed'});
  await getButton(page, 'Add book').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Quiet Habits');
  await getButton(page, 'Save book').click();
  await expect(page.getByText(/A change wasn’t saved/).last()).toBeVisible();
  await openSyncScreen(page);

  await getButton(page, 'Edit and retry').click();
  await captureWithHeading(page, 'Edit and retry', 'sync-retry-book');
});
