import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportPreview} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {StatisticRow} from '../../components/StatisticRow';
import {StatusCard} from '../../components/StatusCard';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../theme';
import {sumTipCounts} from './previewBooks';
import {SkippedEntries} from './SkippedEntries';
import type {PreviewSelection} from './usePreviewSelection';

type Statistic = [
  label: 'books' | 'newBooks' | 'newTips' | 'alreadySaved',
  count: number,
];

interface PreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
  selection: PreviewSelection;
}

export function PreviewSummary({
  fileName,
  preview,
  selection,
}: PreviewSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {selectedBooks, importableBookCount, setAllSelected} = selection;
  const isAllSelected = selectedBooks.length === importableBookCount;
  const longTipCount = sumTipCounts(preview.books, 'longTipCount');

  return (
    <View style={styles.summary}>
      <StatusCard
        icon="file-document-outline"
        title={fileName}
        message={t(`transfer.formats.${preview.format}`)}
      />
      <StatisticRow
        statistics={listStatistics(preview).map(([label, count]) => ({
          value: t('transfer.number', {count}),
          label: t(`transfer.preview.${label}`, {count}),
        }))}
      />
      {importableBookCount === 0 && (
        <Notice
          icon="check-circle-outline"
          tone="primary"
          message={t('transfer.preview.nothingNew')}
        />
      )}
      {longTipCount > 0 && (
        <Notice
          icon="content-cut"
          title={t('transfer.preview.longTitle', {count: longTipCount})}
          message={t('transfer.preview.longMessage', {count: longTipCount})}
        />
      )}
      {preview.skipped.length > 0 && (
        <SkippedEntries groups={preview.skipped} />
      )}
      {importableBookCount > 1 && (
        <View style={styles.selectionBar}>
          <AppText
            variant="captionStrong"
            color="textSecondary"
            style={styles.selectedCount}>
            {t('transfer.preview.selectedCount', {
              selectedCount: selectedBooks.length,
              bookCount: importableBookCount,
            })}
          </AppText>
          <Touchable
            onPress={() => setAllSelected(!isAllSelected)}
            style={styles.selectAll}>
            <AppText variant="label" color="primary">
              {t(
                isAllSelected
                  ? 'transfer.preview.selectNone'
                  : 'transfer.preview.selectAll',
              )}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

/** Counts tips, or books if the file has no tips, as in a Goodreads library. */
function listStatistics({books}: ImportPreview): Statistic[] {
  const newTipCount = sumTipCounts(books, 'newTipCount');
  const savedTipCount = sumTipCounts(books, 'savedTipCount');
  const savedBookCount = books.filter(book => book.isInLibrary).length;
  const hasTips = newTipCount + savedTipCount > 0;
  return [
    ['books', books.length],
    hasTips
      ? ['newTips', newTipCount]
      : ['newBooks', books.length - savedBookCount],
    ['alreadySaved', hasTips ? savedTipCount : savedBookCount],
  ];
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md},
  selectionBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  selectedCount: {flex: 1},
  selectAll: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
  },
});
