import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {IconButton} from '../../components/IconButton';
import {useAppDispatch} from '../../store/hooks';
import {setBookPaused} from '../../store/library/thunks';

/** Shows the pause, edit and delete buttons in the header while `book` exists. */
export function useBookHeaderActions(
  book: Book | undefined,
  onDeletePress: () => void,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    const renderActions = (): ReactNode =>
      book && (
        <View style={styles.actions}>
          <IconButton
            icon={
              book.isPaused ? 'play-circle-outline' : 'pause-circle-outline'
            }
            color="onHeader"
            label={t(
              book.isPaused
                ? 'library.bookDetail.resume'
                : 'library.bookDetail.pause',
            )}
            onPress={() => dispatch(setBookPaused(book.id, !book.isPaused))}
          />
          <IconButton
            icon="pencil-outline"
            color="onHeader"
            label={t('library.bookDetail.edit')}
            onPress={() => navigation.navigate('BookEditor', {bookId: book.id})}
          />
          <IconButton
            icon="trash-can-outline"
            color="onHeader"
            label={t('library.bookDetail.delete')}
            onPress={onDeletePress}
          />
        </View>
      );
    navigation.setOptions({
      // The title only names this screen in the back button's menu.
      title: book?.title ?? t('library.bookDetail.missingTitle'),
      headerTitle: '',
      headerRight: renderActions,
    });
  }, [book, dispatch, navigation, onDeletePress, t]);
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
