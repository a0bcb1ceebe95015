import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {files} from '../../src/native/files';
import {MAX_FILE_BYTES} from '../../src/services/Files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const TEXT_FILE = {
  name: 'My tips.csv',
  mimeType: 'text/csv',
  content: 'title,tip',
};

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([
    {uri: 'content://picked', name: 'My Clippings.txt', type: null, size: 12},
  ]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/copy'},
  ]);
  saveDocuments.mockResolvedValue([{error: null}]);
});

it('uploads a picked file from a local copy', async () => {
  const formData = {append: jest.fn()};
  const file = await files.pickFile();

  file.appendToFormData(formData, 'file');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/copy',
    name: 'My Clippings.txt',
    type: 'application/octet-stream',
  });
});

it.each([0, MAX_FILE_BYTES + 1])(
  'does not copy a file of %d bytes, which the import refuses',
  async size => {
    pick.mockResolvedValue([{uri: 'content://picked', size}]);

    await files.pickFile();

    expect(keepLocalCopy).not.toHaveBeenCalled();
  },
);

it('rejects when the picked file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space left'},
  ]);

  await expect(files.pickFile()).rejects.toThrow('No space left');
});

it('resolves to null when picking is cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await files.pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('No document provider'));

  await expect(files.pickFile()).rejects.toThrow('No document provider');
});

it('offers the content to the save sheet', async () => {
  expect(await files.saveFile(TEXT_FILE)).toBe(true);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/My tips.csv',
    'title,tip',
    'utf8',
  );
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({
      sourceUris: ['file:///cache/My%20tips.csv'],
      fileName: 'My tips.csv',
    }),
  );
});

it('resolves to false when saving is cancelled', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await files.saveFile(TEXT_FILE)).toBe(false);
});

it('removes the temporary file when saving is cancelled', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  await files.saveFile(TEXT_FILE);

  expect(unlink).toHaveBeenCalledWith('/cache/My tips.csv');
});

it('rejects when the destination cannot be written', async () => {
  saveDocuments.mockResolvedValue([{error: 'No space left'}]);

  await expect(files.saveFile(TEXT_FILE)).rejects.toThrow('No space left');
});
