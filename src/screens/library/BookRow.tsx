import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Book} from '../../api/models';
import {BookCover} from '../../components/BookCover';
import {BookLabel} from '../../components/BookLabel';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, radii, spacing} from '../../theme';
import {BookRowMetadata} from './BookRowMetadata';

interface BookRowProps {
  book: Book;
  /** Adjacent rows form one card, whose corners belong to the first and last row. */
  isFirst: boolean;
  isLast: boolean;
}

export const BookRow = memo(
  ({book, isFirst, isLast}: BookRowProps): ReactNode => {
    const styles = useStyles();
    const navigation = useNavigation();

    return (
      <View
        style={[
          styles.surface,
          isFirst ? styles.first : styles.divided,
          isLast && styles.last,
        ]}>
        <Touchable
          testID="book-row"
          onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}
          style={styles.row}>
          <BookCover title={book.title} width={44} />
          <BookLabel book={book} maxTitleLineCount={3}>
            <BookRowMetadata book={book} />
          </BookLabel>
          <Icon name="chevron-right" size={22} />
        </Touchable>
      </View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  surface: {backgroundColor: colors.card},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  last: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
}));
