import type {IconName} from '../../components/Icon';
import {i18n} from '../../i18n';
import type {Mutation} from '../../store/queue/mutations';
import {formatIsoDate} from '../../utils/dateFormats';

const CHANGE_ICONS = {
  bookAdded: 'book-plus-outline',
  bookEdited: 'book-edit-outline',
  bookPaused: 'pause',
  bookResumed: 'play-outline',
  bookDeleted: 'book-remove-outline',
  tipAdded: 'plus',
  tipEdited: 'pencil-outline',
  tipFavorited: 'heart',
  tipUnfavorited: 'heart-outline',
  tipHidden: 'eye-off-outline',
  tipUnhidden: 'eye-outline',
  tipDeleted: 'trash-can-outline',
  selectionShown: 'weather-sunset-up',
  selectionCompleted: 'check',
} satisfies Record<string, IconName>;

type ChangeType = keyof typeof CHANGE_ICONS;

interface MutationDescription {
  icon: IconName;
  /** What the user did. */
  action: string;
  /** The tip's text, the book's title or the date. */
  subject: string;
}

function getChangeType(mutation: Mutation): ChangeType {
  switch (mutation.kind) {
    case 'upsertBook':
      return 'bookAdded';
    case 'patchBook':
      if (mutation.body.isPaused !== undefined) {
        return mutation.body.isPaused ? 'bookPaused' : 'bookResumed';
      }
      return 'bookEdited';
    case 'removeBook':
      return 'bookDeleted';
    case 'upsertTip':
      return 'tipAdded';
    case 'patchTip':
      if (mutation.body.isFavorite !== undefined) {
        return mutation.body.isFavorite ? 'tipFavorited' : 'tipUnfavorited';
      }
      if (mutation.body.isHidden !== undefined) {
        return mutation.body.isHidden ? 'tipHidden' : 'tipUnhidden';
      }
      return 'tipEdited';
    case 'removeTip':
      return 'tipDeleted';
    case 'upsertSelection':
      return mutation.body.completedAt
        ? 'selectionCompleted'
        : 'selectionShown';
  }
}

function getSubject(mutation: Mutation): string {
  switch (mutation.kind) {
    case 'upsertSelection':
      return formatIsoDate(mutation.targetId, 'weekday');
    case 'upsertBook':
    case 'patchBook':
      return [mutation.label, mutation.body.author].filter(Boolean).join(' · ');
    default:
      return mutation.label;
  }
}

export function describeMutation(mutation: Mutation): MutationDescription {
  const changeType = getChangeType(mutation);
  return {
    icon: CHANGE_ICONS[changeType],
    action: i18n.t(`sync.changes.${changeType}`),
    subject: getSubject(mutation),
  };
}
