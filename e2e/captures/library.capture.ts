import {
  captureScreen,
  expect,
  failRequests,
  getButton,
  getTipInput,
  openApp,
  openBook,
  openLink,
  openTab,
  pickDate,
  setAirplaneMode,
  suspendRequests,
  swipeLeft,
  test,
} from '../support';
import {
  addExtremeBooks,
  addTypicalBooks,
  LONG_TITLE,
  PASSAGE,
} from './librarySamples';

test('library without books', async ({page, account}) => {
  const resumeRequests = await suspendRequests(page, '/sync');
  await openApp(page, account);
  await openTab(page, 'Library');
  await captureScreen(page, 'library-loading');
  await resumeRequests();
  await expect(page.getByText('Start your library')).toBeVisible();
  await captureScreen(page, 'library-empty');
  await openLink(
    page,
    `dawnleaf://tips/new?text=${encodeURIComponent(PASSAGE)}`,
  );
  await captureScreen(page, 'tip-editor-link-without-book');
});

test('failed first pull', async ({page, account}) => {
  await failRequests(page, '/sync');
  await openApp(page, account);
  await openTab(page, 'Library');
  await expect(page.getByText('Your library didn’t load')).toBeVisible();
  await captureScreen(page, 'library-error');
});

test('first pull in progress', async ({page, account}) => {
  await addTypicalBooks(account);
  await suspendRequests(page, '/sync');
  await page.route(
    /\/sync\?/,
    async route => {
      const response = await route.fetch();
      await route.fulfill({
        json: {...(await response.json()), hasMore: true, remainingCount: 6},
      });
    },
    {times: 1},
  );
  await openApp(page, account);
  await openTab(page, 'Library');
  await expect(page.getByText('6 books')).toBeVisible();
  await captureScreen(page, 'library-pull-progress');
});

test('library with books', async ({page, account}) => {
  await addTypicalBooks(account);
  await openApp(page, account);
  await openTab(page, 'Library');
  await expect(page.getByText('6 books')).toBeVisible();
  await captureScreen(page, 'library');
  await getButton(page, 'Sort by Recent').click();
  await captureScreen(page, 'library-sort');
  await getButton(page, 'Close').click();
  await page.getByRole('searchbox').fill('life');
  await captureScreen(page, 'library-search');
  await page.getByRole('searchbox').fill('submarine');
  await captureScreen(page, 'library-no-results');
  await getButton(page, 'Clear search').click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'library-offline');
  await getButton(page, 'Favourites').click();
  await captureScreen(page, 'favorites');
  await getButton(page, 'More actions').first().click();
  await captureScreen(page, 'tip-menu');
});

test('book without tips', async ({page, account}) => {
  const {bookId} = await account.addBook({
    title: 'Walden',
    author: 'Henry David Thoreau',
  });
  await openApp(page, account);
  await openTab(page, 'Library');
  await page.getByRole('tab', {name: 'Reading'}).click();
  await captureScreen(page, 'library-empty-filter');
  await getButton(page, 'Show all books').click();
  await getButton(page, 'Favourites').click();
  await captureScreen(page, 'favorites-empty');
  await getButton(page, 'Browse your books').click();
  await openBook(page, 'Walden');
  await captureScreen(page, 'book-detail-empty');
  await account.sendRequest('DELETE', `/books/${bookId}`);
  await expect(page.getByText('This book was deleted')).toBeVisible();
  await captureScreen(page, 'book-detail-deleted');
});

test('book with tips', async ({page, account}) => {
  await addTypicalBooks(account);
  await openApp(page, account);
  await openBook(page, 'Meditations');
  await captureScreen(page, 'book-detail');
  await swipeLeft(page.getByTestId('tip-row').filter({hasText: 'Expect one'}));
  await captureScreen(page, 'book-detail-swiped');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'book-detail-undo');
  await getButton(page, 'Delete book').click();
  await captureScreen(page, 'book-detail-delete-dialog');
});

test('book editor', async ({page, account}) => {
  await openApp(page, account);
  await getButton(page, 'Add book').click();
  await getButton(page, 'Save book').click();
  await captureScreen(page, 'book-editor-invalid');
  await page.getByRole('textbox', {name: 'Title'}).fill('The Art of War');
  await page.getByRole('textbox', {name: 'Author'}).fill('Sun Tzu');
  await page.getByRole('combobox', {name: 'Status'}).selectOption('read');
  await getButton(page, 'Finished, Choose').click();
  await pickDate(page, '2025-11-20');
  await captureScreen(page, 'book-editor');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'book-editor-discard-dialog');
});

test('tip editor', async ({page, account}) => {
  await addTypicalBooks(account);
  await openApp(page, account);
  await openBook(page, 'Walden');
  await getButton(page, 'Read the passage').click();
  await captureScreen(page, 'book-detail-passage');
  await page.getByRole('button', {name: 'I went to the woods'}).click();
  await captureScreen(page, 'tip-editor-imported');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add tip').click();
  await getTipInput(page).fill(
    'Keep three chairs: one for solitude, two for friendship.',
  );
  await captureScreen(page, 'tip-editor');
  await page.evaluate(() => {
    window.previewServices.storage.setMany = () =>
      Promise.reject(new Error('Storage is full'));
    window.previewServices.crashReporter.reportError = () => {};
  });
  await getButton(page, 'Save').click();
  await captureScreen(page, 'tip-editor-save-failed');
  await getButton(page, 'Change book, Walden').click();
  await captureScreen(page, 'book-picker');
});

test('extreme texts', async ({page, account}) => {
  await addExtremeBooks(account);
  await openApp(page, account);
  await openTab(page, 'Library');
  await expect(page.getByText('4 books')).toBeVisible();
  await captureScreen(page, 'library-extreme');
  await getButton(page, 'Favourites').click();
  await captureScreen(page, 'favorites-extreme');
  await page.getByLabel(/back$/i).click();
  await openBook(page, LONG_TITLE);
  await captureScreen(page, 'book-detail-extreme');
  await getButton(page, 'Edit book').click();
  await captureScreen(page, 'book-editor-extreme');
  await getButton(page, 'Close').click();
  await page.getByRole('button', {name: 'WWW'}).click();
  await captureScreen(page, 'tip-editor-extreme');
});
