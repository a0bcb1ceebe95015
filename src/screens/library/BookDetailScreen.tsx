import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {Button} from '../../components/Button';
import {FloatingButton} from '../../components/FloatingButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectBook, selectBookTipCount} from '../../store/library/selectors';
import {discardBook} from '../../store/library/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {BookDeletionDialog} from './BookDeletionDialog';
import {BookTipList} from './BookTipList';
import {DeletedBookView} from './DeletedBookView';
import {useBookHeaderActions} from './useBookHeaderActions';

export function BookDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BookDetail'>): ReactNode {
  const {bookId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const book = useAppSelector(state => selectBook(state, bookId));
  const hasTips = useAppSelector(
    state => selectBookTipCount(state, bookId) > 0,
  );
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const showDeleteDialog = useCallback(
    () => setIsDeleteDialogVisible(true),
    [],
  );
  useBookHeaderActions(book, showDeleteDialog);

  const handleAddTip = (): void => navigation.navigate('TipEditor', {bookId});

  const handleDeleteConfirm = async (): Promise<void> => {
    setIsDeleting(true);
    try {
      await dispatch(discardBook(bookId));
      navigation.goBack();
      dispatch(showSnackbar(t('library.bookDetail.deleted')));
    } catch (error) {
      setIsDeleting(false);
      dispatch(showSnackbar(translateError(error)));
    }
  };

  if (!book) {
    return <ScrollScreen>{!isDeleting && <DeletedBookView />}</ScrollScreen>;
  }

  return (
    <Screen
      header={<OfflineBanner />}
      footer={
        !hasTips && (
          <Button
            icon="plus"
            label={t('library.bookDetail.addTip')}
            onPress={handleAddTip}
          />
        )
      }
      floatingButton={
        hasTips && (
          <FloatingButton
            label={t('library.bookDetail.addTip')}
            text={t('library.bookDetail.addTipShort')}
            onPress={handleAddTip}
          />
        )
      }>
      <BookTipList book={book} />
      <BookDeletionDialog
        book={book}
        isVisible={isDeleteDialogVisible}
        onConfirm={handleDeleteConfirm}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </Screen>
  );
}
