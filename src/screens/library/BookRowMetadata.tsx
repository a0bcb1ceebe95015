import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {useAppSelector} from '../../store/hooks';
import {selectBookTipCount} from '../../store/library/selectors';
import {spacing} from '../../theme';
import {BookStatusBadge} from './BookStatusBadge';

interface BookRowMetadataProps {
  book: Book;
}

export function BookRowMetadata({book}: BookRowMetadataProps): ReactNode {
  const {t} = useTranslation();
  const tipCount = useAppSelector(state => selectBookTipCount(state, book.id));

  return (
    <View style={styles.row}>
      <BookStatusBadge status={book.status} />
      {book.isPaused && (
        <Badge icon="pause" tone="accent" label={t('library.paused')} />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('library.tipCount', {count: tipCount})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
