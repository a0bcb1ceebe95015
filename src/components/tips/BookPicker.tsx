import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import {Sheet} from '../Sheet';
import {BookPickerList, type BookPickerListProps} from './BookPickerList';

interface BookPickerProps extends BookPickerListProps {
  isVisible: boolean;
  onClose: () => void;
}

/** A searchable sheet of books. `onSelect` and `onAddBook` run once it is off screen. */
export function BookPicker({
  isVisible,
  selectedBookId,
  onSelect,
  onAddBook,
  onClose,
}: BookPickerProps): ReactNode {
  const {t} = useTranslation();
  const {closeThenRun, handleClosed} = useActionAfterClose(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      isFullHeight
      title={t('library.bookPicker.title')}
      onClose={onClose}
      onClosed={handleClosed}>
      <BookPickerList
        selectedBookId={selectedBookId}
        onSelect={bookId => closeThenRun(() => onSelect(bookId))}
        onAddBook={onAddBook && (title => closeThenRun(() => onAddBook(title)))}
      />
    </Sheet>
  );
}
