import {pullChanges} from '../api/generated';
import type {SyncPage} from '../api/generated';
import type {Client} from '../api/generated/client';
import {listTips} from '../store/library/rows';
import {libraryLoaded, logWritten, pageReceived} from '../store/library/slice';
import {ignoreStorageFailure} from '../store/persistence/cache';
import {
  appendToLog,
  mergeChanges,
  purgeDeletedRows,
  readLog,
  removeUnusedSegments,
  rewriteLog,
} from '../store/persistence/libraryLog';
import {pullStarted} from '../store/sync/slice';
import type {AppThunk} from '../store/types';
import {enqueueLostRows, isServerRestored} from './backupRecovery';

const PAGE_SIZE = 5000;
const PAGE_TIMEOUT_MS = 60_000;
const MAX_APPEND_COUNT = 100;

const compactLog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountStorage}) => {
    const {rows, logIndex} = getState().library;
    const changes = {
      books: Object.values(rows.books),
      tips: listTips(rows),
      tombstones: [],
    };
    const index = await rewriteLog(accountStorage, {index: logIndex, changes});
    dispatch(logWritten(index));
    await removeUnusedSegments(accountStorage, index);
  };

/** After a failure the tombstones remain, so the next launch purges again. */
const purgeLog =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, {accountStorage}) =>
    purgeDeletedRows(accountStorage, getState().library.logIndex).catch(
      ignoreStorageFailure,
    );

/** Reads the cached library once. An unreadable cache leaves the cursor at 0, so it is pulled again. */
export const loadLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountStorage}) => {
    if (getState().library.isLoaded) {
      return;
    }
    const log = await readLog(accountStorage).catch(ignoreStorageFailure);
    dispatch(libraryLoaded(log));
    if (log && log.index.appendCount > MAX_APPEND_COUNT) {
      await dispatch(compactLog()).catch(ignoreStorageFailure);
    } else if (log && log.changes.tombstones.length > 0) {
      await dispatch(purgeLog());
    }
  };

async function fetchPage(client: Client, cursor: number): Promise<SyncPage> {
  const {data} = await pullChanges({
    client,
    query: {cursor, limit: PAGE_SIZE},
    timeout: PAGE_TIMEOUT_MS,
  });
  return data;
}

/** The cursor advances only with stored rows. */
const storePage =
  (page: SyncPage): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountStorage}) => {
    const {logIndex} = getState().library;
    dispatch(pageReceived(page));
    if (page.cursor !== logIndex.cursor || !logIndex.isComplete) {
      const index = {
        ...logIndex,
        cursor: page.cursor,
        isComplete: logIndex.isComplete || !page.hasMore,
      };
      dispatch(
        logWritten(await appendToLog(accountStorage, {index, changes: page})),
      );
    }
  };

/** Replaces the cache with a restored server's library, after queueing the rows that the backup lacks. */
const recoverLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client, accountStorage}) => {
    let page = await fetchPage(client, 0);
    const pages = [page];
    while (page.hasMore) {
      page = await fetchPage(client, page.cursor);
      pages.push(page);
    }
    const changes = mergeChanges(pages);
    await dispatch(enqueueLostRows(changes));
    const index = await rewriteLog(accountStorage, {
      index: {...getState().library.logIndex, cursor: page.cursor},
      changes,
    });
    dispatch(libraryLoaded({index, changes}));
    await removeUnusedSegments(accountStorage, index);
  };

export const pullLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    dispatch(pullStarted());
    let hasMore = true;
    let hasTombstones = false;
    while (hasMore) {
      const {cursor, isComplete} = getState().library.logIndex;
      const page = await fetchPage(client, cursor);
      if (isComplete && isServerRestored(cursor, page.cursor)) {
        return dispatch(recoverLibrary());
      }
      await dispatch(storePage(page));
      hasMore = page.hasMore;
      hasTombstones ||= page.tombstones.length > 0;
    }
    if (hasTombstones) {
      await dispatch(purgeLog());
    }
  };
