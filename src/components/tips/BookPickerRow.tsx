import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {spacing} from '../../theme';
import {BookCover} from '../BookCover';
import {Icon} from '../Icon';
import {MatchedText} from '../MatchedText';
import {Touchable} from '../Touchable';

interface BookPickerRowProps {
  book: Book;
  isSelected: boolean;
  onPress: () => void;
}

export function BookPickerRow({
  book,
  isSelected,
  onPress,
}: BookPickerRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      <BookCover title={book.title} width={32} />
      <View style={styles.texts}>
        <MatchedText
          variant="bookTitle"
          numberOfLines={2}
          style={styles.text}
          text={book.title}
        />
        {book.author !== null && (
          <MatchedText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}
            text={book.author}
          />
        )}
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1},
  // Keeps a right-to-left title beside its cover.
  text: {textAlign: 'left'},
});
