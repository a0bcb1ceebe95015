import {
  captureScreen,
  expect,
  failRequests,
  getButton,
  openBook,
  setAirplaneMode,
  suspendRequests,
  test,
} from '../support';
import {
  buildClipping,
  chooseFile,
  openTransferScreen,
} from '../support/transfer';

const MEDITATIONS = 'Meditations (Marcus Aurelius)';
const WALDEN = 'Walden (Thoreau, Henry David)';
const CLIPPINGS = [
  buildClipping(MEDITATIONS, 100, 'Confine yourself to the present.'),
  buildClipping(MEDITATIONS, 200, 'The soul is dyed by its thoughts.'),
  buildClipping(
    MEDITATIONS,
    300,
    '<You have reached the clipping limit for this item>',
  ),
  buildClipping(WALDEN, 410, 'Simplify, simplify.'),
  buildClipping(
    WALDEN,
    1204,
    'I went to the woods because I wished to live deliberately, to front only the essential facts of life, and see if I could not learn what it had to teach, and not, when I came to die, discover that I had not lived. I did not wish to live what was not life, living is so dear; nor did I wish to practise resignation, unless it was quite necessary.',
  ),
  buildClipping(WALDEN, 1204, 'What would I cut first?', 'Note'),
  buildClipping(WALDEN, 1500, '', 'Bookmark'),
  buildClipping(
    'On the Shortness of Life (Seneca)',
    20,
    'Life is long if you know how to use it.',
  ),
  buildClipping(
    'The Elements of Style (William Strunk Jr.)',
    90,
    'Omit needless',
  ),
  buildClipping(
    'The Elements of Style (William Strunk Jr.)',
    90,
    'Omit needless words.',
  ),
].join('');
const GOODREADS_LIBRARY = [
  'Title,Author,Exclusive Shelf',
  `${'A Very Long Title '.repeat(11)},${'A Very Long Name '.repeat(5)},read`,
  '吾輩は猫である,夏目漱石,currently-reading',
  'كليلة ودمنة,ابن المقفع,read',
  '🌅 Mornings,,read',
  ...Array.from(
    {length: 1500},
    (_, index) =>
      `Essays ${index + 1},Montaigne,${index < 296 ? 'read' : 'to-read'}`,
  ),
].join('\n');

test('import preview', async ({page, account}) => {
  await account.addBook({
    title: 'Meditations',
    tips: ['Confine yourself to the present.'],
  });
  await openTransferScreen(page, account, 'Import');
  await captureScreen(page, 'import-sources');

  const resumeUpload = await suspendRequests(page, '/imports/preview');
  await chooseFile(page, 'My Clippings.txt', CLIPPINGS);
  await captureScreen(page, 'import-uploading');
  await resumeUpload();

  await expect(page.getByText('Kindle highlights')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await page.getByRole('button', {name: '3 skipped'}).click();
  await captureScreen(page, 'import-skipped');
  await page.keyboard.press('Escape');

  await page.getByRole('button', {name: 'Walden'}).click();
  await captureScreen(page, 'import-book');
});

test('import and undo', async ({page, account}) => {
  await openTransferScreen(page, account, 'Import');
  await chooseFile(page, 'My Clippings.txt', CLIPPINGS);
  await expect(page.getByText('Kindle highlights')).toBeVisible();

  const endFailure = await failRequests(page, '/imports');
  await getButton(page, 'Import 6 tips').click();
  await captureScreen(page, 'import-submit-error');
  await endFailure();

  const resumeImport = await suspendRequests(page, '/imports');
  await getButton(page, 'Import 6 tips').click();
  await captureScreen(page, 'import-submitting');
  await resumeImport();

  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'import-result');

  await getButton(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await captureScreen(page, 'import-undone');
});

test('grown file', async ({page, account}) => {
  await account.addBook({
    title: 'The Elements of Style',
    tips: ['Omit needless'],
  });
  await account.addBook({title: 'Walden', tips: ['Simplify, simplify.']});
  const laterNote = buildClipping(WALDEN, 410, 'Start with the desk', 'Note');
  await openTransferScreen(page, account, 'Import');
  await chooseFile(page, 'My Clippings.txt', CLIPPINGS + laterNote);

  await page.getByRole('button', {name: '5 skipped'}).click();
  await captureScreen(page, 'import-skipped-grown');
});

test('imported book', async ({page, account}) => {
  await openTransferScreen(page, account, 'Import');
  await chooseFile(page, 'My Clippings.txt', CLIPPINGS);
  await getButton(page, 'Import 6 tips').click();
  await getButton(page, 'Open library').click();
  await openBook(page, 'Walden');
  await getButton(page, 'Read the passage').click();
  await captureScreen(page, 'imported-book');

  await page.getByRole('button', {name: /^I went to the woods/}).click();
  await captureScreen(page, 'imported-tip-editor');
});

test('large and unchanged libraries', async ({page, account}) => {
  await account.addBook({title: 'Walden', tips: ['Simplify']});
  await openTransferScreen(page, account, 'Import');
  await chooseFile(page, 'tips.csv', 'Title,Tip\nWalden,Simplify');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');

  await chooseFile(page, 'goodreads_library_export.csv', GOODREADS_LIBRARY);
  await expect(getButton(page, 'Import 300 books')).toBeVisible();
  await captureScreen(page, 'import-preview-books');
});

test('import failures', async ({page, account}) => {
  await openTransferScreen(page, account, 'Import');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'import-offline');
  await setAirplaneMode(page, false);

  await chooseFile(page, 'book.pdf', '%PDF-1.7');
  await expect(page.getByText('Can’t import this file')).toBeVisible();
  await captureScreen(page, 'import-unsupported');

  const endFailure = await failRequests(page, '/imports');
  await chooseFile(
    page,
    'books.csv',
    'Title,Status,Finished\nWalden,read,01/02/2024',
  );
  await captureScreen(page, 'import-upload-error');
  await endFailure();

  await getButton(page, 'Retry').click();
  await expect(page.getByText('Day or month first?')).toBeVisible();
  await captureScreen(page, 'import-date-order');
});

test('export', async ({page, account}) => {
  await openTransferScreen(page, account, 'Export');
  await captureScreen(page, 'export-empty');

  await account.addBook({title: 'Walden', tips: ['Simplify', 'Live deep']});
  await expect(page.getByText('Save 1 book and 2 tips')).toBeVisible();
  await captureScreen(page, 'export');

  await failRequests(page, '/export');
  await getButton(page, 'Save file').click();
  await captureScreen(page, 'export-error');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'export-offline');
});
