import {useState, type ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {AppText} from '../../components/AppText';
import {BookCover} from '../../components/BookCover';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {BookPicker} from '../../components/tips/BookPicker';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../store/hooks';
import {selectBooks} from '../../store/library/selectors';
import {sizes, spacing} from '../../theme';
import type {TipFormValues} from './tipForm';

interface TipBookFieldProps {
  control: Control<TipFormValues>;
  /** If undefined, the field takes the title of a new book. */
  book: Book | undefined;
  isChangeable: boolean;
  onSelectBook: (bookId: string) => void;
  onAddBook: (title: string) => void;
  onSubmitEditing: () => void;
}

export function TipBookField({
  control,
  book,
  isChangeable,
  onSelectBook,
  onAddBook,
  onSubmitEditing,
}: TipBookFieldProps): ReactNode {
  const {t} = useTranslation();
  const hasBooks = useAppSelector(state => selectBooks(state).length > 0);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const showPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  };

  return (
    <View>
      {book ? (
        <View style={styles.row}>
          <BookCover title={book.title} width={24} />
          <AppText variant="bookTitle" numberOfLines={2} style={styles.title}>
            {book.title}
          </AppText>
          {isChangeable && (
            <Touchable
              aria-label={t('library.tipEditor.changeBookLabel', {
                title: book.title,
              })}
              onPress={showPicker}
              style={styles.changeButton}>
              <AppText variant="label" color="primary">
                {t('library.tipEditor.changeBook')}
              </AppText>
            </Touchable>
          )}
        </View>
      ) : (
        <FormTextField
          control={control}
          name="newBookTitle"
          label={t('library.tipEditor.newBookTitle')}
          placeholder={t('library.tipEditor.newBookPlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmitEditing}
          trailing={
            hasBooks && (
              <IconButton
                icon="bookshelf"
                color="primary"
                label={t('library.bookPicker.title')}
                onPress={showPicker}
              />
            )
          }
        />
      )}
      <BookPicker
        isVisible={isPickerVisible}
        selectedBookId={book?.id}
        onSelect={onSelectBook}
        onAddBook={onAddBook}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  title: {flex: 1},
  changeButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
