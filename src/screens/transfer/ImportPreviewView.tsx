import {FlashList} from '@shopify/flash-list';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {
  BookPreview,
  ImportPreview,
  ImportResult,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {ImportSource} from '../../store/transfer/importThunks';
import {spacing} from '../../theme';
import {PreviewBookRow} from './PreviewBookRow';
import {PreviewBookSheet} from './PreviewBookSheet';
import {PreviewFooter} from './PreviewFooter';
import {PreviewSummary} from './PreviewSummary';
import {usePreviewSelection} from './usePreviewSelection';

interface ImportPreviewViewProps {
  source: ImportSource;
  preview: ImportPreview;
  onImported: (result: ImportResult) => void;
  onChooseFile: () => void;
}

export function ImportPreviewView({
  source,
  preview,
  onImported,
  onChooseFile,
}: ImportPreviewViewProps): ReactNode {
  const {t} = useTranslation();
  const selection = usePreviewSelection(preview.books);
  // Separate from the visibility, so that the sheet keeps its content while it closes.
  const [sheetBook, setSheetBook] = useState<BookPreview | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openBookSheet = useCallback((book: BookPreview) => {
    setSheetBook(book);
    setIsSheetVisible(true);
  }, []);

  return (
    <Screen
      footer={
        selection.importableBookCount > 0 ? (
          <PreviewFooter
            source={source}
            selectedBooks={selection.selectedBooks}
            onImported={onImported}
          />
        ) : (
          <Button
            label={t('transfer.failure.chooseAnother')}
            onPress={onChooseFile}
          />
        )
      }>
      <FlashList
        data={selection.sortedBooks}
        extraData={selection.excludedIndexes}
        keyExtractor={book => String(book.index)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <PreviewSummary
            fileName={source.file.name}
            preview={preview}
            selection={selection}
          />
        }
        renderItem={({item: book, index}) => (
          <PreviewBookRow
            book={book}
            isSelected={!selection.excludedIndexes.has(book.index)}
            isFirst={index === 0}
            isLast={index === preview.books.length - 1}
            onSelectionChange={selection.setBookSelected}
            onOpen={openBookSheet}
          />
        )}
      />
      {sheetBook && (
        <PreviewBookSheet
          book={sheetBook}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
