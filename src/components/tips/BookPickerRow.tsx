import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Book} from '../../api/models';
import {spacing} from '../../theme';
import {BookCover} from '../BookCover';
import {BookLabel} from '../BookLabel';
import {Icon} from '../Icon';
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
      <BookLabel book={book} maxTitleLineCount={2} />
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
});
