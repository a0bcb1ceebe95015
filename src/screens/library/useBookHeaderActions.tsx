import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Book} from '../../api/models';
import {BookHeaderActions} from './BookHeaderActions';

/** Shows the pause, edit and delete buttons in the header while `book` exists. */
export function useBookHeaderActions(
  book: Book | undefined,
  onDeletePress: () => void,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const renderActions = (): ReactNode =>
      book && <BookHeaderActions book={book} onDeletePress={onDeletePress} />;
    navigation.setOptions({
      // The title only names this screen in the back button's menu.
      title: book?.title ?? t('library.bookDetail.missingTitle'),
      headerTitle: '',
      headerRight: renderActions,
    });
  }, [book, navigation, onDeletePress, t]);
}
