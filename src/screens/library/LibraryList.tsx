import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {SearchTermsContext} from '../../components/SearchTermsContext';
import {SectionHeader} from '../../components/SectionHeader';
import {SyncRefreshControl} from '../../components/SyncRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {selectLibrarySort} from '../../store/preferences/selectors';
import {spacing} from '../../theme';
import {parseSearchTerms} from '../../utils/searchText';
import {BookRow} from './BookRow';
import {LibraryFilters} from './LibraryFilters';
import type {LibraryItem, StatusFilter} from './libraryItems';
import {NoMatchesView} from './NoMatchesView';
import {TipListItem} from './TipListItem';
import {useLibraryItems} from './useLibraryItems';

/** A search keystroke can replace every mounted row, so few are kept outside the viewport. */
const DRAW_DISTANCE = 100;

interface LibraryListProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export function LibraryList({
  query,
  onQueryChange,
}: LibraryListProps): ReactNode {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const searchTerms = useMemo(() => parseSearchTerms(query), [query]);
  const isSearching = searchTerms.length > 0;
  const sort = useAppSelector(selectLibrarySort);
  const items = useLibraryItems(searchTerms, statusFilter, sort);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [searchTerms]);

  const renderItem: ListRenderItem<LibraryItem> = ({item}) => {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeader
              title={t(`library.${item.key}`, {count: item.count})}
            />
          </View>
        );
      case 'book':
        return (
          <BookRow
            book={item.book}
            isFirst={item.isFirst}
            isLast={item.isLast}
          />
        );
      case 'tip':
        return <TipListItem tip={item.tip} />;
    }
  };

  return (
    <SearchTermsContext value={searchTerms}>
      <FlashList
        // Recycled rows keep their old focus order, so a new sort remounts the list.
        key={sort}
        ref={listRef}
        testID="library-list"
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={
          <LibraryFilters
            isSearching={isSearching}
            statusFilter={statusFilter}
            onStatusFilterChange={setStatusFilter}
          />
        }
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <NoMatchesView
              isSearching={isSearching}
              statusFilter={statusFilter}
              onClearSearch={() => onQueryChange('')}
              onClearFilter={() => setStatusFilter('all')}
            />
          </View>
        }
        refreshControl={<SyncRefreshControl />}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    </SearchTermsContext>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  emptyState: {paddingTop: spacing.xl},
  heading: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
