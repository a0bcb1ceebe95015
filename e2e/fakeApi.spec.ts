// The Jest sync tests rely on FakeApi, so it must answer the queue's requests as the server does.
import {randomUUID} from 'node:crypto';
import {FakeApi} from '../test/support/api/FakeApi';
import {API_URL, expect, test} from './support';

const COMPARED_FIELDS = [
  'code',
  'id',
  'title',
  'text',
  'entityType',
  'books',
  'tips',
  'tombstones',
  'syncVersion',
  'cursor',
  'hasMore',
  'remainingCount',
  'date',
  'tipIds',
];

const [bookId, tipId, otherTipId, unknownId, repeatedKey] = Array.from(
  {length: 5},
  () => randomUUID(),
);

const REQUESTS: [
  method: string,
  url: string,
  body?: object,
  idempotencyKey?: string,
][] = [
  ['PUT', `/tips/${tipId}`, {bookId, text: 'Before its book'}, repeatedKey],
  ['PUT', `/books/${bookId}`, {title: 'Walden'}],
  ['PUT', `/tips/${tipId}`, {bookId, text: 'First'}, repeatedKey],
  ['PUT', `/tips/${otherTipId}`, {bookId, text: 'Second'}],
  ['PATCH', `/tips/${tipId}`, {text: 'Edited'}],
  ['PUT', `/tips/${tipId}`, {bookId, text: 'First'}, repeatedKey],
  ['PATCH', `/books/${bookId}`, {title: 'Essays'}],
  ['GET', '/sync?cursor=0&limit=2'],
  ['GET', '/sync?cursor=4&limit=2'],
  ['GET', '/sync?cursor=99&limit=2'],
  ['PATCH', `/tips/${unknownId}`, {text: 'Unknown'}],
  ['PATCH', `/books/${unknownId}`, {title: 'Unknown'}],
  ['DELETE', `/tips/${unknownId}`],
  ['DELETE', `/books/${unknownId}`],
  ['DELETE', `/tips/${tipId}`],
  ['DELETE', `/tips/${tipId}`],
  ['PUT', `/tips/${tipId}`, {bookId, text: 'First'}, repeatedKey],
  ['PUT', `/tips/${tipId}`, {bookId, text: 'Deleted'}],
  ['PATCH', `/tips/${tipId}`, {text: 'Deleted'}],
  ['DELETE', `/books/${bookId}`],
  ['DELETE', `/books/${bookId}`],
  ['PUT', `/books/${bookId}`, {title: 'Deleted'}],
  ['PATCH', `/books/${bookId}`, {title: 'Deleted'}],
  ['PUT', `/tips/${unknownId}`, {bookId, text: 'Under a deleted book'}],
  ['PATCH', `/tips/${otherTipId}`, {text: 'Under a deleted book'}],
  ['GET', '/sync?cursor=0&limit=9'],
  ['PUT', '/daily-selections/2020-01-01', {tipIds: [tipId]}],
  ['PUT', '/daily-selections/2999-01-01', {tipIds: []}],
  ['GET', '/daily-selections'],
];

/** The queue ignores the body of a successful write. */
function summarizeResponse(method: string, status: number, body: unknown) {
  return method !== 'GET' && status < 300
    ? 'accepted'
    : `${status} ${JSON.stringify(body, COMPARED_FIELDS)}`;
}

test('FakeApi answers writes and pulls as the server does', async ({
  request,
  account,
}) => {
  const {accessToken} = await account.issueTokens();
  const fakeApi = new FakeApi();
  const fakeTokens = fakeApi.issueTokens(fakeApi.createAccount());

  for (const [method, url, body, idempotencyKey = randomUUID()] of REQUESTS) {
    const {pathname, searchParams} = new URL(url, API_URL);
    const response = await request.fetch(API_URL + url, {
      method,
      data: body,
      headers: {
        authorization: `Bearer ${accessToken}`,
        'idempotency-key': idempotencyKey,
      },
    });
    const fakeResponse = await fakeApi.handleRequest({
      method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      body,
      headers: {
        authorization: `Bearer ${fakeTokens.accessToken}`,
        'idempotency-key': idempotencyKey,
      },
    });

    const responseBody = JSON.parse((await response.text()) || 'null');
    expect
      .soft(
        summarizeResponse(method, fakeResponse.status, fakeResponse.body),
        `${method} ${url}`,
      )
      .toBe(summarizeResponse(method, response.status(), responseBody));
  }
});
