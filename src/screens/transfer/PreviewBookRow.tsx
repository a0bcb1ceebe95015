import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import type {BookPreview} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {BookCover} from '../../components/BookCover';
import {Checkbox} from '../../components/Checkbox';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {i18n} from '../../i18n';
import {createThemedStyles, radii, spacing} from '../../theme';
import {isImportable} from './previewBooks';

interface PreviewBookRowProps {
  book: BookPreview;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelectionChange: (index: number, isSelected: boolean) => void;
  onOpen: (book: BookPreview) => void;
}

function BookRowContent({
  book,
  isSelected,
  isFirst,
  isLast,
  onSelectionChange,
  onOpen,
}: PreviewBookRowProps): ReactNode {
  const styles = useStyles();
  const details = (
    <>
      <BookCover title={book.title} width={28} />
      <View style={styles.texts}>
        <AppText variant="bookTitle" numberOfLines={2} style={styles.title}>
          {book.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {describeBook(book)}
        </AppText>
      </View>
    </>
  );

  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}>
      {isImportable(book) ? (
        <Checkbox
          label={book.title}
          isChecked={isSelected}
          onChange={isChecked => onSelectionChange(book.index, isChecked)}
        />
      ) : (
        <View style={styles.savedMark}>
          <Icon name="check" />
        </View>
      )}
      {book.newTipCount > 0 ? (
        <Touchable onPress={() => onOpen(book)} style={styles.details}>
          {details}
          <Icon name="chevron-right" size={22} />
        </Touchable>
      ) : (
        <View style={styles.details}>{details}</View>
      )}
    </View>
  );
}

export const PreviewBookRow = memo(BookRowContent);

function describeBook(book: BookPreview): string {
  if (!isImportable(book)) {
    return i18n.t('transfer.preview.bookSaved');
  }
  const parts =
    book.newTipCount > 0
      ? [
          i18n.t('transfer.preview.newTipCount', {count: book.newTipCount}),
          book.isInLibrary && i18n.t('transfer.preview.inLibrary'),
        ]
      : [i18n.t(`transfer.preview.statuses.${book.status}`), book.author];
  return parts.filter(Boolean).join(' · ');
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    backgroundColor: colors.card,
  },
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  savedMark: {padding: spacing.md},
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  texts: {flex: 1},
  // Keeps a right-to-left title beside its cover.
  title: {textAlign: 'left'},
}));
