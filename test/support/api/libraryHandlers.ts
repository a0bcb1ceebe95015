import type {FakeAccount} from './FakeAccount';
import type {FakeApi} from './FakeApi';
import {createErrorResponse} from './types';
import type {FakeResponse, Handler, HandlerRequest} from './types';

type EntityType = 'book' | 'tip';

interface Write {
  findError?: (request: HandlerRequest) => FakeResponse | undefined;
  commit: (request: HandlerRequest) => unknown;
}

/** Commits a write once for each `Idempotency-Key`, as the server does. */
export function createWriteHandler({findError, commit}: Write): Handler {
  return request => {
    const {account, headers} = request;
    const idempotencyKey = headers['idempotency-key'];
    if (idempotencyKey && account.idempotencyKeys.has(idempotencyKey)) {
      return {status: 200};
    }
    const error = findError?.(request);
    if (error) {
      return error;
    }
    const body = commit(request);
    account.idempotencyKeys.add(idempotencyKey);
    account.notifyChange();
    return {status: 200, body};
  };
}

function checkNotDeleted(
  account: FakeAccount,
  entityType: EntityType,
  id: string,
) {
  return account.tombstones.has(id)
    ? createErrorResponse(410, `${entityType}_deleted`)
    : undefined;
}

function checkExists(account: FakeAccount, entityType: EntityType, id: string) {
  if (account.books.has(id) || account.tips.has(id)) {
    return undefined;
  }
  return (
    checkNotDeleted(account, entityType, id) ??
    createErrorResponse(404, `${entityType}_not_found`)
  );
}

/** Deleting a deleted row succeeds and changes nothing. */
function createDeletion(
  entityType: EntityType,
  removeRow: (account: FakeAccount, id: string) => void,
): Write {
  return {
    findError: ({account, params: {id}}) =>
      account.tombstones.has(id)
        ? undefined
        : checkExists(account, entityType, id),
    commit: ({account, params: {id}}) => {
      if (!account.tombstones.has(id)) {
        removeRow(account, id);
      }
    },
  };
}

function readSyncPage({account, query}: HandlerRequest): FakeResponse {
  const cursor = Number(query.cursor);
  const changedRows = [
    ...account.books.values(),
    ...account.tips.values(),
    ...account.tombstones.values(),
  ]
    .filter(row => row.syncVersion > cursor)
    .sort((left, right) => left.syncVersion - right.syncVersion);
  const rows = changedRows.slice(0, Number(query.limit));
  const hasMore = changedRows.length > rows.length;
  return {
    status: 200,
    body: {
      books: rows.filter(row => 'title' in row),
      tips: rows.filter(row => 'text' in row),
      tombstones: rows.filter(row => 'entityType' in row),
      cursor: hasMore ? rows.at(-1)!.syncVersion : account.syncVersion,
      hasMore,
      remainingCount: changedRows.length - rows.length,
    },
  };
}

const WRITES: [method: string, path: string, write: Write][] = [
  [
    'PUT',
    '/books/{id}',
    {
      findError: ({account, params}) =>
        checkNotDeleted(account, 'book', params.id),
      commit: ({account, params, body}) =>
        account.addBook({id: params.id, ...body}),
    },
  ],
  [
    'PATCH',
    '/books/{id}',
    {
      findError: ({account, params}) => checkExists(account, 'book', params.id),
      commit: ({account, params, body}) => account.patchBook(params.id, body),
    },
  ],
  [
    'DELETE',
    '/books/{id}',
    createDeletion('book', (account, id) => account.removeBook(id)),
  ],
  [
    'PUT',
    '/tips/{id}',
    {
      findError: ({account, params, body}) =>
        checkExists(account, 'book', body.bookId) ??
        checkNotDeleted(account, 'tip', params.id),
      commit: ({account, params, body}) =>
        account.addTip({id: params.id, ...body}),
    },
  ],
  [
    'PATCH',
    '/tips/{id}',
    {
      findError: ({account, params}) => checkExists(account, 'tip', params.id),
      commit: ({account, params, body}) => account.patchTip(params.id, body),
    },
  ],
  [
    'DELETE',
    '/tips/{id}',
    createDeletion('tip', (account, id) => account.removeTip(id)),
  ],
];

export function addLibraryHandlers(api: FakeApi) {
  WRITES.forEach(([method, path, write]) =>
    api.addHandler(method, path, createWriteHandler(write)),
  );
  api.addHandler('GET', '/sync', readSyncPage);
}
