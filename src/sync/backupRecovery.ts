import type {Book, LibraryChanges, Tip} from '../api/models';
import {selectBooks, selectTips} from '../store/library/selectors';
import type {Operation} from '../store/queue/mutations';
import {enqueueOperations} from '../store/queue/thunks';
import type {AppThunk} from '../store/types';

/** A restore adds this to every user's sync version. See docs/deployment.md. */
export const RESTORE_VERSION_OFFSET = 1_000_000_000;

const countRestores = (cursor: number): number =>
  Math.floor(cursor / RESTORE_VERSION_OFFSET);

/** True if the server's database was restored from a backup between two pulls. */
export function isServerRestored(cursor: number, nextCursor: number): boolean {
  return (
    nextCursor < cursor || countRestores(nextCursor) > countRestores(cursor)
  );
}

function buildBookRecovery(book: Book): Operation {
  const {title, author, status, startedOn, finishedOn, isPaused, createdAt} =
    book;
  return {
    kind: 'upsertBook',
    targetId: book.id,
    label: title,
    body: {title, author, status, startedOn, finishedOn, isPaused, createdAt},
  };
}

function buildTipRecovery(tip: Tip): Operation {
  return {
    kind: 'upsertTip',
    targetId: tip.id,
    bookId: tip.bookId,
    label: tip.text,
    body: {
      bookId: tip.bookId,
      text: tip.text,
      source: tip.source,
      highlightText: tip.highlightText,
      note: tip.note,
      sourceLocation: tip.sourceLocation,
      isFavorite: tip.isFavorite,
      isHidden: tip.isHidden,
      createdAt: tip.createdAt,
    },
  };
}

/** Queues this device's rows that the server's full library lacks, or holds in an older version. */
export const enqueueLostRows =
  ({books, tips, tombstones}: LibraryChanges): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const deletedIds = new Set(tombstones.map(({id}) => id));
    // Sync versions from before and after a restore are not comparable.
    const serverEditTimes = new Map(
      [...books, ...tips].map(({id, updatedAt}) => [id, Date.parse(updatedAt)]),
    );
    // A row with version 0 is still in the queue.
    const isLost = ({id, syncVersion, updatedAt}: Book | Tip): boolean =>
      syncVersion > 0 &&
      !deletedIds.has(id) &&
      Date.parse(updatedAt) > (serverEditTimes.get(id) ?? 0);

    return dispatch(
      enqueueOperations([
        ...selectBooks(getState()).filter(isLost).map(buildBookRecovery),
        ...selectTips(getState()).filter(isLost).map(buildTipRecovery),
      ]),
    );
  };
