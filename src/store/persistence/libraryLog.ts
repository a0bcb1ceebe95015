import type {LibraryChanges} from '../../api/models';
import type {AccountStorage} from './AccountStorage';

const INDEX_KEY = 'library/index';
const SEGMENT_PREFIX = 'library/segments/';
/** In UTF-16 code units, each at most 3 bytes in UTF-8: a segment stays under 1 MB. */
const MAX_SEGMENT_LENGTH = 300_000;
const SEGMENTS_PER_READ = 4;

/**
 * The library is cached as an append-only log of pulled changes, so that the
 * cost of a write does not depend on the size of the library.
 */
export interface LogIndex {
  firstSegment: number;
  nextSegment: number;
  /** Number of appends since the last compaction. */
  appendCount: number;
  /** Pull cursor after the last appended page. */
  cursor: number;
  /** True once a pull has reached its last page. */
  isComplete: boolean;
}

export const EMPTY_LOG_INDEX: LogIndex = {
  firstSegment: 0,
  nextSegment: 0,
  appendCount: 0,
  cursor: 0,
  isComplete: false,
};

export interface LibraryLog {
  index: LogIndex;
  changes: LibraryChanges;
}

type Segment = Partial<LibraryChanges>;

function getSegmentKeys({firstSegment, nextSegment}: LogIndex): string[] {
  return Array.from(
    {length: nextSegment - firstSegment},
    (_, offset) => SEGMENT_PREFIX + (firstSegment + offset),
  );
}

function splitRows<Row>(rows: Row[]): Row[][] {
  const chunks: Row[][] = [];
  let remainingLength = 0;
  for (const row of rows) {
    const rowLength = JSON.stringify(row).length;
    if (rowLength > remainingLength) {
      chunks.push([]);
      remainingLength = MAX_SEGMENT_LENGTH;
    }
    chunks[chunks.length - 1].push(row);
    remainingLength -= rowLength;
  }
  return chunks;
}

/** Writes `changes` atomically with `index`, and returns the index that includes them. */
export async function appendToLog(
  storage: AccountStorage,
  {index, changes}: LibraryLog,
): Promise<LogIndex> {
  const segments: Segment[] = [
    ...splitRows(changes.books).map(books => ({books})),
    ...splitRows(changes.tips).map(tips => ({tips})),
    ...splitRows(changes.tombstones).map(tombstones => ({tombstones})),
  ];
  const entries = segments.map((segment, offset) => [
    SEGMENT_PREFIX + (index.nextSegment + offset),
    segment,
  ]);
  const nextIndex = {
    ...index,
    nextSegment: index.nextSegment + segments.length,
    appendCount: index.appendCount + 1,
  };
  await storage.writeValues({
    ...Object.fromEntries(entries),
    [INDEX_KEY]: nextIndex,
  });
  return nextIndex;
}

/** Replaces the whole log with `changes`, and returns the new index. */
export function rewriteLog(
  storage: AccountStorage,
  {index, changes}: LibraryLog,
): Promise<LogIndex> {
  return appendToLog(storage, {
    index: {...index, firstSegment: index.nextSegment, appendCount: 0},
    changes,
  });
}

export async function removeUnusedSegments(
  storage: AccountStorage,
  index: LogIndex,
): Promise<void> {
  const usedKeys = new Set(getSegmentKeys(index));
  const storedKeys = await storage.listKeys(SEGMENT_PREFIX);
  await storage.removeKeys(storedKeys.filter(key => !usedKeys.has(key)));
}

/** Returns undefined if any segment is unreadable. */
async function readSegments(
  storage: AccountStorage,
  keys: string[],
): Promise<Segment[] | undefined> {
  const segments: Segment[] = [];
  // Small reads keep the JavaScript thread responsive while a large library loads.
  for (let start = 0; start < keys.length; start += SEGMENTS_PER_READ) {
    const batch = await storage.readValues<Segment>(
      keys.slice(start, start + SEGMENTS_PER_READ),
    );
    if (!batch.every(segment => segment !== undefined)) {
      return undefined;
    }
    segments.push(...batch);
  }
  return segments;
}

export function mergeChanges(parts: Partial<LibraryChanges>[]): LibraryChanges {
  return {
    books: parts.flatMap(part => part.books ?? []),
    tips: parts.flatMap(part => part.tips ?? []),
    tombstones: parts.flatMap(part => part.tombstones ?? []),
  };
}

/** Returns undefined if there is no log or any part of it is unreadable. */
export async function readLog(
  storage: AccountStorage,
): Promise<LibraryLog | undefined> {
  const [index] = await storage.readValues<LogIndex>([INDEX_KEY]);
  const segments =
    index && (await readSegments(storage, getSegmentKeys(index)));
  return segments && {index, changes: mergeChanges(segments)};
}

/** Removes the tombstones and their rows atomically, rewriting only the segments that hold them. */
export async function purgeDeletedRows(
  storage: AccountStorage,
  index: LogIndex,
): Promise<void> {
  const keys = getSegmentKeys(index);
  const segments = (await readSegments(storage, keys)) ?? [];
  const deletedIds = new Set(
    mergeChanges(segments).tombstones.map(({id}) => id),
  );
  const isKept = ({id}: {id: string}): boolean => !deletedIds.has(id);
  const purgedSegments: Record<string, Segment> = {};
  segments.forEach(({books = [], tips = [], tombstones = []}, offset) => {
    if (![...books, ...tips, ...tombstones].every(isKept)) {
      purgedSegments[keys[offset]] = {
        books: books.filter(isKept),
        tips: tips.filter(isKept),
      };
    }
  });
  await storage.writeValues(purgedSegments);
}
