import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectBooks} from '../../store/library/selectors';
import {createThemedStyles, spacing} from '../../theme';
import {searchBooks} from '../../utils/searchLibrary';
import {parseSearchTerms} from '../../utils/searchText';
import {sortBooks} from '../../utils/sortBooks';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {SearchTermsContext} from '../SearchTermsContext';
import {BookPickerRow} from './BookPickerRow';

export interface BookPickerListProps {
  selectedBookId?: string | null;
  onSelect: (bookId: string) => void;
  /** If set, a "New book" row is shown. It receives the search query as a draft title. */
  onAddBook?: (title: string) => void;
}

export function BookPickerList({
  selectedBookId,
  onSelect,
  onAddBook,
}: BookPickerListProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const books = useAppSelector(selectBooks);
  const [query, setQuery] = useState('');
  const sortedBooks = useMemo(() => sortBooks(books, 'recent'), [books]);
  const searchTerms = parseSearchTerms(query);

  return (
    <SearchTermsContext value={searchTerms}>
      <SearchField
        label={t('library.bookPicker.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      {onAddBook && (
        <ListRow
          icon="plus"
          title={t('library.bookPicker.newBook')}
          trailing={null}
          onPress={() => onAddBook(query.trim())}
        />
      )}
      <FlashList
        data={searchBooks(sortedBooks, searchTerms)}
        keyExtractor={book => book.id}
        renderItem={({item: book}) => (
          <BookPickerRow
            book={book}
            isSelected={book.id === selectedBookId}
            onPress={() => onSelect(book.id)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
            {t('library.bookPicker.noResults')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
      />
    </SearchTermsContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  searchField: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  emptyMessage: {padding: spacing.xl},
}));
