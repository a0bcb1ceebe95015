import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Book} from '../../api/models';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useAppSelector} from '../../store/hooks';
import {selectBookTipCount} from '../../store/library/selectors';

interface BookDeletionDialogProps {
  book: Book;
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function BookDeletionDialog({
  book,
  ...dialogProps
}: BookDeletionDialogProps): ReactNode {
  const {t} = useTranslation();
  const tipCount = useAppSelector(state => selectBookTipCount(state, book.id));

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('library.bookDetail.deleteTitle')}
      message={t('library.bookDetail.deleteMessage', {
        title: book.title,
        count: tipCount,
      })}
      confirmLabel={t('common.delete')}
      isDestructive
    />
  );
}
