import {screen} from '@testing-library/react-native';
import type {BookPreview, ImportPreview} from '../../src/api/generated';
import type {FakeApi} from '../support/api/FakeApi';
import {renderApp} from '../support/renderApp';

export function createBookPreview(fields: Partial<BookPreview>): BookPreview {
  return {
    index: 0,
    title: 'Walden',
    author: null,
    status: 'read',
    isInLibrary: false,
    newTipCount: 0,
    savedTipCount: 0,
    longTipCount: 0,
    sampleTips: [],
    ...fields,
  };
}

const DEFAULT_PREVIEW: ImportPreview = {
  format: 'kindle_clippings',
  books: [
    createBookPreview({
      newTipCount: 3,
      savedTipCount: 4,
      isInLibrary: true,
      sampleTips: ['Simplify'],
    }),
    createBookPreview({index: 1, title: 'Emma', newTipCount: 2}),
  ],
  skipped: [],
};

/** Opens the Import screen with a picker that returns a file and a server that accepts it. */
export async function renderImport({
  preview = {} as Partial<ImportPreview>,
  sizeBytes = 100,
} = {}) {
  const app = await renderApp({initialRoute: 'Import'});
  app.services.files.pickFile.mockResolvedValue({
    name: 'My Clippings.txt',
    sizeBytes,
    appendToFormData: (formData: FormData, fieldName: string) =>
      formData.append(fieldName, 'content'),
  });
  app.api.addHandler('POST', '/imports/preview', () => ({
    status: 200,
    body: {...DEFAULT_PREVIEW, ...preview},
  }));
  app.api.addHandler('POST', '/imports', ({account}) => {
    account.addBook({title: 'Emma'});
    return {
      status: 201,
      body: {id: 'import-1', addedBookCount: 1, addedTipCount: 5, skipped: []},
    };
  });

  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', {name}));
  }

  return {...app, pressButton};
}

export function listUploads(api: FakeApi, path: string) {
  return api.requests
    .filter(request => request.path === path)
    .map(({body, headers}) => ({
      fields: Object.fromEntries(body as unknown as Iterable<[string, string]>),
      idempotencyKey: headers['idempotency-key'],
    }));
}
