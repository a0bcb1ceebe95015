import {act, screen} from '@testing-library/react-native';
import {createBookPreview, listUploads, renderImport} from './renderImport';

it('counts books, new tips and saved tips', async () => {
  const {pressButton} = await renderImport();

  await pressButton('Choose a file');

  expect(await screen.findByLabelText('2 books')).toBeVisible();
  expect(screen.getByLabelText('5 new tips')).toBeVisible();
  expect(screen.getByLabelText('4 already saved')).toBeVisible();
});

it('explains why entries are skipped', async () => {
  const {pressButton} = await renderImport({
    preview: {skipped: [{reason: 'clipping_limit', count: 7, examples: []}]},
  });
  await pressButton('Choose a file');

  await pressButton(/7 skipped/);

  expect(await screen.findByText(/The publisher limits/)).toBeOnTheScreen();
});

it('shows sample tips of a book', async () => {
  const {pressButton} = await renderImport();
  await pressButton('Choose a file');

  await pressButton(/Walden/);

  expect(await screen.findByText('Simplify')).toBeOnTheScreen();
});

it('offers to import books when the file has no tips', async () => {
  const {pressButton} = await renderImport({
    preview: {books: [createBookPreview({})]},
  });

  await pressButton('Choose a file');

  expect(
    await screen.findByRole('button', {name: 'Import 1 book'}),
  ).toBeEnabled();
});

it('offers another file when nothing is new', async () => {
  const {pressButton} = await renderImport({
    preview: {books: [createBookPreview({isInLibrary: true})]},
  });

  await pressButton('Choose a file');

  expect(await screen.findByText(/Nothing new/)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Choose another file'}),
  ).toBeEnabled();
});

it('imports only the selected books', async () => {
  const {pressButton, user, api} = await renderImport();
  await pressButton('Choose a file');

  await user.press(await screen.findByRole('checkbox', {name: 'Walden'}));
  await pressButton('Import 2 tips');

  await screen.findByText('Import complete');
  expect(listUploads(api, '/imports')[0].fields).toEqual({
    file: 'content',
    bookIndexes: '1',
  });
});

it('disables the import when no book is selected', async () => {
  const {pressButton} = await renderImport();
  await pressButton('Choose a file');

  await pressButton('Select none');

  expect(
    screen.getByRole('button', {name: 'Select a book to import'}),
  ).toBeDisabled();
});

it('repeats the idempotency key after a lost response', async () => {
  const {pressButton, api} = await renderImport();
  const removeFailure = api.addHandler('POST', '/imports', () => null);
  await pressButton('Choose a file');
  await pressButton('Import 5 tips');
  await screen.findByText("Can't reach the server");
  removeFailure();

  await pressButton('Import 5 tips');

  await screen.findByText('Import complete');
  const [firstUpload, secondUpload] = listUploads(api, '/imports');
  expect(secondUpload.idempotencyKey).toMatch(firstUpload.idempotencyKey);
});

it('opens the library with the imported book', async () => {
  const {pressButton} = await renderImport();
  await pressButton('Choose a file');
  await pressButton('Import 5 tips');

  await pressButton('Open library');

  expect(await screen.findByRole('button', {name: /Emma/})).toBeVisible();
});

it('reports what Undo removed and kept', async () => {
  const {pressButton, api} = await renderImport();
  api.addHandler('DELETE', '/imports/import-1', () => ({
    status: 200,
    body: {
      removedBookCount: 0,
      removedTipCount: 4,
      keptBookCount: 1,
      keptTipCount: 1,
    },
  }));
  await pressButton('Choose a file');
  await pressButton('Import 5 tips');

  await pressButton('Undo import');

  expect(
    await screen.findByText(/Removed 4 tips\. Kept 1 book and 1 tip/),
  ).toBeVisible();
});

it('keeps Undo available after it fails', async () => {
  const {pressButton, api} = await renderImport();
  api.addHandler('DELETE', '/imports/import-1', () => null);
  await pressButton('Choose a file');
  await pressButton('Import 5 tips');

  await pressButton('Undo import');

  expect(await screen.findByText("Can't reach the server")).toBeVisible();
  expect(screen.getByRole('button', {name: 'Undo import'})).toBeEnabled();
});

it.each([
  [
    'Import complete',
    {
      status: 201,
      body: {id: 'import-1', addedBookCount: 1, addedTipCount: 5, skipped: []},
    },
  ],
  ["Can't reach the server", null],
])('shows "%s" after the screen has closed', async (expectedText, response) => {
  const {pressButton, api, navigation} = await renderImport();
  let sendResponse = () => {};
  api.addHandler(
    'POST',
    '/imports',
    () => new Promise(resolve => (sendResponse = () => resolve(response))),
  );
  await pressButton('Choose a file');
  await pressButton('Import 5 tips');
  await act(async () => navigation.goBack());

  sendResponse();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
