import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {memo, useCallback, useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Book, Tip} from '../../api/models';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {StateView} from '../../components/StateView';
import {SyncRefreshControl} from '../../components/SyncRefreshControl';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppSelector} from '../../store/hooks';
import {selectBookTips} from '../../store/library/selectors';
import {BookTipListHeader} from './BookTipListHeader';
import {BookTipRow} from './BookTipRow';

const DRAW_DISTANCE = 250;
/** A phone shows about four rows, which then mount in one layout pass. */
const FIRST_LAYOUT_PROPS = {initialDrawBatchSize: 4};
/** Position maintenance would leave a new first tip above the viewport. */
const NO_POSITION_MAINTENANCE = {disabled: true};

interface BookTipListProps {
  book: Book;
}

export const BookTipList = memo(({book}: BookTipListProps): ReactNode => {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const tips = useAppSelector(state => selectBookTips(state, book.id));
  // Rows outside the viewport mount after the first paint.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  const renderItem = useCallback<ListRenderItem<Tip>>(
    ({item}) => <BookTipRow tip={item} book={book} />,
    [book],
  );

  return (
    <FlashList
      data={tips}
      keyExtractor={tip => tip.id}
      renderItem={renderItem}
      drawDistance={drawDistance}
      overrideProps={FIRST_LAYOUT_PROPS}
      ListHeaderComponent={
        <BookTipListHeader book={book} tipCount={tips.length} />
      }
      ListEmptyComponent={
        <StateView
          icon="lightbulb-on-outline"
          title={t('library.bookDetail.emptyTitle')}
          message={t('library.bookDetail.emptyMessage')}
        />
      }
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      contentContainerStyle={{
        paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
});
