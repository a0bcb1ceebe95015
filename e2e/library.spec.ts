import type {Page} from '@playwright/test';
import {
  expect,
  getButton,
  getTipInput,
  openApp,
  openBook,
  openTab,
  setAirplaneMode,
  swipeLeft,
  test,
  type TestAccount,
} from './support';

const TIP_TEXTS = [
  'Begin with two minutes.',
  'Never miss twice.',
  'Tie it to breakfast.',
];

async function getServerTipTexts(account: TestAccount) {
  const {tips} = await account.getLibrary();
  return tips.map(tip => tip.text).sort();
}

async function deleteTipBySwipe(page: Page, text: string) {
  await swipeLeft(page.getByTestId('tip-row').filter({hasText: text}));
  await getButton(page, 'Delete').click();
}

test('acceptance check 1: the empty Today of a new account opens Add book', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await expect(
    page.getByRole('heading', {name: 'Add your first book'}),
  ).toBeVisible();

  await getButton(page, 'Add book').click();

  await expect(page.getByRole('heading', {name: 'Add book'})).toBeVisible();
});

for (const isOffline of [false, true]) {
  test(`acceptance check 2: a first book with three tips shows in Library and Today ${
    isOffline ? 'offline' : 'online'
  }`, async ({page, account}) => {
    await openApp(page, account);
    await getButton(page, 'Add book').click();
    await setAirplaneMode(page, isOffline);

    await page.getByRole('textbox', {name: 'Title'}).fill('Quiet Habits');
    await getButton(page, 'Save book').click();
    await getButton(page, 'Add tip').click();
    for (const text of TIP_TEXTS) {
      await getTipInput(page).fill(text);
      await getButton(page, 'Save and add another').click();
      await expect(getTipInput(page)).toHaveValue('');
    }
    await getButton(page, 'Close').click();
    await page.getByLabel(/back$/i).click();

    await expect
      .poll(async () =>
        (await page.getByTestId('tip-text').allTextContents()).sort(),
      )
      .toEqual(TIP_TEXTS);
    await openTab(page, 'Library');
    await expect(page.getByTestId('book-row')).toContainText(
      /Quiet Habits.*3 tips/,
    );
  });
}

test('acceptance check 3: Today shows the same five of eight tips when reopened', async ({
  page,
  otherPage,
  account,
}) => {
  await account.addBook({
    title: 'Quiet Habits',
    tips: Array.from({length: 8}, (_, index) => `Lesson ${index}`),
  });
  await openApp(page, account);
  await expect(page.getByTestId('tip-text')).toHaveCount(5);
  const expectedTexts = await page.getByTestId('tip-text').allTextContents();

  await page.reload();
  await openApp(otherPage, account);

  await expect(page.getByTestId('tip-text')).toHaveText(expectedTexts);
  await expect(otherPage.getByTestId('tip-text')).toHaveText(expectedTexts);
});

test('search marks titles and tips after an offline launch', async ({
  page,
  account,
}) => {
  await account.addBook({
    title: 'Café Notes',
    tips: ['Work in a CAFE once a week.', 'Sleep early.'],
  });
  await openApp(page, account);
  await openTab(page, 'Library');
  await expect(page.getByText('1 book · 2 tips')).toBeVisible();
  await setAirplaneMode(page, true);
  await page.reload();
  await openTab(page, 'Library');

  await page.getByRole('searchbox').fill('cafe');

  await expect(page.getByTestId('search-match')).toHaveText(['Café', 'CAFE']);
});

test('a swiped tip is deleted on the server', async ({page, account}) => {
  await account.addBook({title: 'Quiet Habits', tips: TIP_TEXTS});
  await openApp(page, account);
  await openBook(page, 'Quiet Habits');

  await deleteTipBySwipe(page, TIP_TEXTS[0]);

  await expect
    .poll(() => getServerTipTexts(account))
    .toEqual(TIP_TEXTS.slice(1));
});

test('a tap on a swiped tip closes it without opening the editor', async ({
  page,
  account,
}) => {
  await account.addBook({title: 'Quiet Habits', tips: TIP_TEXTS});
  await openApp(page, account);
  await openBook(page, 'Quiet Habits');
  await swipeLeft(page.getByTestId('tip-row').first());

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Delete')).toBeHidden();
  await expect(getButton(page, 'Add tip')).toBeVisible();
});

test('Undo keeps a tip that was deleted offline', async ({page, account}) => {
  await account.addBook({title: 'Quiet Habits', tips: TIP_TEXTS});
  await openApp(page, account);
  await openBook(page, 'Quiet Habits');
  await setAirplaneMode(page, true);

  await deleteTipBySwipe(page, TIP_TEXTS[0]);
  await getButton(page, 'Undo').click();
  // The queue replays in order, so the pause arrives after any deletion.
  await getButton(page, 'Pause book').click();
  await setAirplaneMode(page, false);
  await expect
    .poll(async () => (await account.getLibrary()).books[0].isPaused)
    .toBe(true);

  await expect(getButton(page, TIP_TEXTS[0])).toBeVisible();
  expect(await getServerTipTexts(account)).toEqual(TIP_TEXTS);
});

test('offline quick capture preselects the last-used book', async ({
  page,
  account,
}) => {
  const {bookId} = await account.addBook({title: 'Meditations'});
  await account.addBook({title: 'Walden', tips: ['Walk every morning.']});
  await openApp(page, account);
  await getButton(page, 'New tip').click();
  await getButton(page, 'Change book, Walden').click();
  await setAirplaneMode(page, true);
  await page.getByRole('radio', {name: 'Meditations'}).click();
  await expect(getButton(page, 'Change book, Meditations')).toBeVisible();
  await getTipInput(page).fill(TIP_TEXTS[0]);
  await getButton(page, 'Save').click();

  await getButton(page, 'New tip').click();
  await getTipInput(page).fill(TIP_TEXTS[1]);
  await getButton(page, 'Save').click();
  await setAirplaneMode(page, false);

  await expect
    .poll(
      async () =>
        (await account.getLibrary()).tips.find(tip => tip.text === TIP_TEXTS[1])
          ?.bookId,
    )
    .toBe(bookId);
});

test('text from a launch link is saved into a first book', async ({
  page,
  account,
}) => {
  await openApp(page, account, {
    initialUrl: `dawnleaf://tips/new?text=${encodeURIComponent(
      'Rest & reflect: 100%',
    )}`,
  });

  await page.getByRole('textbox', {name: 'Book title'}).fill('Quiet Habits');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => getServerTipTexts(account))
    .toEqual(['Rest & reflect: 100%']);
});

test('an open book that another device deletes leads back to the library', async ({
  page,
  account,
}) => {
  const {bookId} = await account.addBook({title: 'Quiet Habits'});
  await openApp(page, account);
  await openBook(page, 'Quiet Habits');

  await account.sendRequest('DELETE', `/books/${bookId}`);
  await getButton(page, 'Back to library').click();

  await expect(
    page.getByRole('heading', {name: 'Start your library'}),
  ).toBeVisible();
});
