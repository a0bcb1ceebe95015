// The app's names for the generated API types.
import type {
  BookRead,
  BookUpsert,
  SyncPage,
  TipRead,
  TipUpsert,
} from './generated';

export type {
  BookPatch as BookFields,
  BookRead as Book,
  BookStatus,
  DailySelectionRead as DailySelection,
  DailySelectionUpsert as SelectionFields,
  DeviceUpsert as DeviceRegistration,
  EntitlementRead as Entitlement,
  InsightRead as Insight,
  InsightStatus,
  TipPatch as TipFields,
  TipRead as Tip,
  TodayRead as Today,
  UserPatch as ProfileFields,
  UserRead as Profile,
} from './generated';

export type NewBook = BookUpsert &
  Pick<
    BookRead,
    'title' | 'author' | 'status' | 'startedOn' | 'finishedOn' | 'createdAt'
  >;

export type NewTip = TipUpsert &
  Pick<TipRead, 'bookId' | 'text' | 'source' | 'createdAt'>;

export type LibraryChanges = Pick<SyncPage, 'books' | 'tips' | 'tombstones'>;

export interface TipWithBook {
  tip: TipRead;
  book: Pick<BookRead, 'id' | 'title' | 'author' | 'isPaused'>;
}
