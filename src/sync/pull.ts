import {pullChanges} from '../api/generated';
import {listTips} from '../store/library/rows';
import {libraryLoaded, logWritten, pageReceived} from '../store/library/slice';
import {ignoreStorageFailure} from '../store/persistence/cache';
import {
  appendToLog,
  readLog,
  removeUnusedSegments,
  rewriteLog,
} from '../store/persistence/libraryLog';
import type {AppThunk} from '../store/types';

const PAGE_SIZE = 2500;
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
    }
  };

/** Pulls one page, and resolves to whether more follow. The cursor advances only with stored rows. */
const pullPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {client, accountStorage}) => {
    const {logIndex} = getState().library;
    const {data: page} = await pullChanges({
      client,
      query: {cursor: logIndex.cursor, limit: PAGE_SIZE},
      timeout: PAGE_TIMEOUT_MS,
    });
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
    return page.hasMore;
  };

export const pullLibrary = (): AppThunk<Promise<void>> => async dispatch => {
  let hasMore = true;
  while (hasMore) {
    hasMore = await dispatch(pullPage());
  }
};
