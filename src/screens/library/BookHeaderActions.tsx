import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {IconButton} from '../../components/IconButton';
import {useAppDispatch} from '../../store/hooks';
import {setBookPaused} from '../../store/library/thunks';

interface BookHeaderActionsProps {
  book: Book;
  onDeletePress: () => void;
}

/** Memoized, because every navigation renders the headers of the whole stack. */
export const BookHeaderActions = memo(
  ({book, onDeletePress}: BookHeaderActionsProps): ReactNode => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();

    return (
      <View style={styles.actions}>
        <IconButton
          icon={book.isPaused ? 'play-circle-outline' : 'pause-circle-outline'}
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
  },
);

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
