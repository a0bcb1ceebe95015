import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {SectionHeader} from '../../components/SectionHeader';
import {StateView} from '../../components/StateView';
import {SyncRefreshControl} from '../../components/SyncRefreshControl';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppSelector} from '../../store/hooks';
import {selectBookTips} from '../../store/library/selectors';
import {spacing} from '../../theme';
import {SuggestTipsButton} from '../pro/SuggestTipsButton';
import {BookSummary} from './BookSummary';
import {BookTipRow} from './BookTipRow';

interface BookTipListProps {
  book: Book;
}

export function BookTipList({book}: BookTipListProps): ReactNode {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const tips = useAppSelector(state => selectBookTips(state, book.id));

  return (
    <FlashList
      data={tips}
      keyExtractor={tip => tip.id}
      renderItem={({item}) => <BookTipRow tip={item} book={book} />}
      ListHeaderComponent={
        <>
          <BookSummary book={book} />
          <View style={styles.heading}>
            <SectionHeader
              title={
                tips.length === 0
                  ? t('library.bookDetail.tips')
                  : t('library.tipCount', {count: tips.length})
              }
              trailing={<SuggestTipsButton bookId={book.id} />}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        <StateView
          icon="lightbulb-on-outline"
          title={t('library.bookDetail.emptyTitle')}
          message={t('library.bookDetail.emptyMessage')}
        />
      }
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: spacing.sm, paddingHorizontal: spacing.lg},
});
