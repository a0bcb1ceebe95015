import {act, screen, waitFor} from '@testing-library/react-native';
import {addBook} from '../../src/store/library/thunks';
import {renderApp} from '../support/renderApp';

async function renderExport() {
  const app = await renderApp({
    initialRoute: 'Export',
    seed: ({account}) => account.addBook({title: 'Walden'}),
  });
  app.api.addHandler('GET', '/export', ({query}) => ({
    status: 200,
    body: `"${query.format}"`,
  }));
  const pressSave = () =>
    app.user.press(screen.getByRole('button', {name: 'Save file'}));
  return {...app, pressSave, saveFile: app.services.files.saveFile};
}

it.each([
  ['JSON', /\.json$/, 'application/json', '"json"'],
  ['CSV', /\.csv$/, 'text/csv', '\uFEFF"csv"'],
  ['Markdown', /\.md$/, 'text/markdown', '"markdown"'],
])('saves the library as %s', async (label, namePattern, mimeType, content) => {
  const {user, pressSave, saveFile} = await renderExport();

  await user.press(screen.getByRole('radio', {name: new RegExp(label)}));
  await pressSave();

  await screen.findByText(/^Saved dawnleaf-/);
  expect(saveFile).toHaveBeenCalledWith({
    name: expect.stringMatching(namePattern),
    mimeType,
    content,
  });
});

it('does not confirm when the save sheet is cancelled', async () => {
  const {pressSave, saveFile} = await renderExport();
  saveFile.mockResolvedValue(false);

  await pressSave();

  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

it('reports a file that cannot be written', async () => {
  const {pressSave, saveFile} = await renderExport();
  saveFile.mockRejectedValue(new Error('ENOSPC'));

  await pressSave();

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeVisible();
});

it('saves no file while a pending mutation cannot be sent', async () => {
  const {pressSave, saveFile, api, store} = await renderExport();
  api.addHandler('PUT', '/books/{id}', () => null);
  await act(() =>
    store.dispatch(
      addBook({
        title: 'Emma',
        author: null,
        status: 'read',
        startedOn: null,
        finishedOn: null,
      }),
    ),
  );

  await pressSave();

  expect(await screen.findByText("Can't reach the server")).toBeVisible();
  expect(saveFile).not.toHaveBeenCalled();
});

it('disables the export while offline', async () => {
  const {setOnline} = await renderExport();

  await setOnline(false);

  expect(screen.getByRole('button', {name: 'Save file'})).toBeDisabled();
});

it('shows an empty state for an empty library', async () => {
  await renderApp({initialRoute: 'Export'});

  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});
