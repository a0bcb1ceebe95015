import type {
  BookFields,
  NewBook,
  NewTip,
  SelectionFields,
  TipFields,
} from '../../api/models';

/** One API request. `targetId` is its path parameter: a book id, a tip id or a date. */
export type Operation = {
  targetId: string;
  /** The book's title or the tip's text after the write. Empty for a selection. */
  label: string;
} & (
  | {kind: 'upsertBook'; body: NewBook}
  | {kind: 'patchBook'; body: BookFields}
  | {kind: 'removeBook'}
  | {kind: 'upsertTip'; bookId: string; body: NewTip}
  | {kind: 'patchTip'; bookId: string; body: TipFields}
  | {kind: 'removeTip'; bookId: string}
  | {kind: 'upsertSelection'; body: SelectionFields}
);

export type Mutation = Operation & {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  /** Position in the replay order. */
  sequence: number;
  queuedAt: string;
  /** The server's error code, if it refused the mutation. */
  rejectionCode?: string;
};

export type RejectedMutation = Mutation & {rejectionCode: string};

export function isRejected(mutation: Mutation): mutation is RejectedMutation {
  return mutation.rejectionCode !== undefined;
}

/** True if `operation` holds text that the user typed. */
export function hasUserText(operation: Operation): boolean {
  switch (operation.kind) {
    case 'upsertBook':
    case 'patchBook':
      return Boolean(operation.body.title ?? operation.body.author);
    case 'upsertTip':
    case 'patchTip':
      return Boolean(operation.body.text);
    default:
      return false;
  }
}
