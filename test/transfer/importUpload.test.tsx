import {act, screen} from '@testing-library/react-native';
import {createErrorResponse} from '../support/api/FakeApi';
import {listUploads, renderImport} from './renderImport';

it('stays on the sources when the picker is cancelled', async () => {
  const {pressButton, services} = await renderImport();
  services.files.pickFile.mockResolvedValue(null);

  await pressButton('Choose a file');

  expect(screen.getByText('Where to find your file')).toBeVisible();
});

it('reports a file that the picker cannot open', async () => {
  const {pressButton, services} = await renderImport();
  services.files.pickFile.mockRejectedValue(new Error('copy failed'));

  await pressButton('Choose a file');

  expect(await screen.findByText(/Couldn’t open that file/)).toBeOnTheScreen();
});

it('disables the picker while offline', async () => {
  const {setOnline} = await renderImport();

  await setOnline(false);

  expect(screen.getByRole('button', {name: 'Choose a file'})).toBeDisabled();
});

it('refuses a file over 20 MB without uploading it', async () => {
  const {pressButton, api} = await renderImport({sizeBytes: 21 * 1024 * 1024});

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
  expect(listUploads(api, '/imports/preview')).toEqual([]);
});

it.each([
  [createErrorResponse(422, 'import_format_unsupported'), /save it as CSV/],
  [
    createErrorResponse(422, 'import_file_malformed', {'line:12': 'invalid'}),
    /Line 12/,
  ],
  [createErrorResponse(413, 'import_too_many_entries'), /100,000 entries/],
  [createErrorResponse(413, 'body_too_large'), /larger than 20 MB/],
])('names the cause of refusal %#', async (response, expectedMessage) => {
  const {pressButton, api} = await renderImport();
  api.addHandler('POST', '/imports/preview', () => response);

  await pressButton('Choose a file');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('retries a failed upload with the same file', async () => {
  const {pressButton, api, services} = await renderImport();
  const removeFailure = api.addHandler('POST', '/imports/preview', () => null);
  await pressButton('Choose a file');
  await screen.findByText(/Can't reach the server/);
  removeFailure();

  await pressButton('Retry');

  expect(await screen.findByText('Kindle highlights')).toBeVisible();
  expect(services.files.pickFile).toHaveBeenCalledTimes(1);
});

it('ignores the response to a cancelled upload', async () => {
  const {pressButton, api} = await renderImport();
  let sendResponse = () => {};
  api.addHandler('POST', '/imports/preview', (_request, next) =>
    new Promise<void>(resolve => (sendResponse = resolve)).then(next),
  );
  await pressButton('Choose a file');

  await pressButton('Cancel');
  await act(async () => sendResponse());

  expect(screen.getByText('Where to find your file')).toBeVisible();
});

it('imports with the date order that the user chose', async () => {
  const {pressButton, api} = await renderImport();
  const removeFailure = api.addHandler('POST', '/imports/preview', () => {
    removeFailure();
    return createErrorResponse(422, 'import_date_ambiguous');
  });
  await pressButton('Choose a file');

  await pressButton('3 April 2026');
  await pressButton('Import 5 tips');

  await screen.findByText('Import complete');
  expect(listUploads(api, '/imports')[0].fields.dateOrder).toBe('day_first');
});
