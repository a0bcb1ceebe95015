import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {expect, getButton, openBook, test} from './support';
import {
  buildClipping,
  chooseFile,
  openTransferScreen,
} from './support/transfer';

const WALDEN = 'Walden (Thoreau, Henry David)';
const PASSAGE = `${'I went to the woods to live deliberately. '.repeat(
  7,
)}And then I left.`;
const CLIPPINGS = [
  buildClipping(WALDEN, 10, PASSAGE),
  buildClipping(WALDEN, 10, 'Read this on Mondays', 'Note'),
  buildClipping(WALDEN, 20, '', 'Bookmark'),
  buildClipping('Meditations (Marcus Aurelius)', 30, 'Be a good man.'),
].join('');

async function importFile(page: Page, content: string | Buffer) {
  await chooseFile(page, 'upload.txt', content);
  await page.getByRole('button', {name: /^Import \d/}).click();
  await expect(page.getByText('Import complete')).toBeVisible();
}

async function exportFile(page: Page, formatName: string) {
  await page.getByRole('radio', {name: formatName}).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save file').click();
  return readFile(await (await download).path());
}

test('shows the passage, note and location of an imported highlight', async ({
  page,
  account,
}) => {
  await openTransferScreen(page, account, 'Import');
  await importFile(page, CLIPPINGS);

  await getButton(page, 'Open library').click();
  await openBook(page, 'Walden');
  await getButton(page, 'Read the passage').click();

  for (const text of [PASSAGE, 'Read this on Mondays', 'Location 10']) {
    await expect(page.getByText(text).filter({visible: true})).toBeVisible();
  }
});

test('imports only the selected books', async ({page, account}) => {
  await openTransferScreen(page, account, 'Import');
  await chooseFile(page, 'My Clippings.txt', CLIPPINGS);

  await page.getByRole('checkbox', {name: 'Walden'}).click();
  await getButton(page, 'Import 1 tip').click();

  await expect(page.getByText('Added 1 book and 1 tip')).toBeVisible();
  expect((await account.getLibrary()).books).toMatchObject([
    {title: 'Meditations'},
  ]);
});

test('removes only the imported rows on Undo', async ({page, account}) => {
  await account.addBook({title: 'Walden', tips: ['Own less']});
  await openTransferScreen(page, account, 'Import');
  await importFile(page, CLIPPINGS);

  await getButton(page, 'Undo import').click();

  await expect(page.getByText('Removed 1 book and 2 tips.')).toBeVisible();
  expect(await account.getLibrary()).toMatchObject({
    books: [{title: 'Walden'}],
    tips: [{text: 'Own less'}],
  });
});

test('imports the file again after Undo', async ({page, account}) => {
  await openTransferScreen(page, account, 'Import');
  await importFile(page, CLIPPINGS);
  await getButton(page, 'Undo import').click();

  await importFile(page, CLIPPINGS);

  await expect(page.getByText('Added 2 books and 2 tips')).toBeVisible();
});

for (const formatName of ['JSON', 'CSV']) {
  test(`restores a ${formatName} export in a new account`, async ({
    page,
    otherPage,
    account,
    createAccount,
  }) => {
    const tips = [{text: '=1+1, “café”', note: 'Two\nlines', isFavorite: true}];
    await account.addBook({title: 'Walden', tips});
    const newAccount = await createAccount();
    await openTransferScreen(page, account, 'Export');
    await openTransferScreen(otherPage, newAccount, 'Import');

    await importFile(otherPage, await exportFile(page, formatName));

    expect((await newAccount.getLibrary()).tips).toMatchObject(tips);
  });
}

test('exports Markdown', async ({page, account}) => {
  await account.addBook({title: 'Walden', tips: ['Own less']});
  await openTransferScreen(page, account, 'Export');

  const content = await exportFile(page, 'Markdown');

  expect(content.toString()).toContain('## Walden\n\nRead\n\n- Own less');
});
