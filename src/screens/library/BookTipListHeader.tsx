import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {SectionHeader} from '../../components/SectionHeader';
import {spacing} from '../../theme';
import {SuggestTipsButton} from '../pro/SuggestTipsButton';
import {BookSummary} from './BookSummary';

interface BookTipListHeaderProps {
  book: Book;
  tipCount: number;
}

export const BookTipListHeader = memo(
  ({book, tipCount}: BookTipListHeaderProps): ReactNode => {
    const {t} = useTranslation();
    const title =
      tipCount === 0
        ? t('library.bookDetail.tips')
        : t('library.tipCount', {count: tipCount});

    return (
      <>
        <BookSummary book={book} />
        <View style={styles.heading}>
          <SectionHeader
            title={title}
            trailing={<SuggestTipsButton bookId={book.id} />}
          />
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  heading: {paddingVertical: spacing.sm, paddingHorizontal: spacing.lg},
});
