import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Book} from '../../api/models';
import {AppText} from '../../components/AppText';
import {BookCover} from '../../components/BookCover';
import {Notice} from '../../components/Notice';
import {useAppDispatch} from '../../store/hooks';
import {setBookPaused} from '../../store/library/thunks';
import {createThemedStyles, spacing} from '../../theme';
import {formatIsoDate} from '../../utils/dateFormats';
import {BookStatusBadge} from './BookStatusBadge';

/** A longer title uses a smaller type size. */
const MAX_LARGE_TITLE_LENGTH = 40;
const DATE_FIELDS = ['startedOn', 'finishedOn'] as const;

interface BookSummaryProps {
  book: Book;
}

export const BookSummary = memo(({book}: BookSummaryProps): ReactNode => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <BookCover title={book.title} width={92} />
        <View style={styles.texts}>
          <AppText
            role="heading"
            maxFontSizeMultiplier={1.5}
            numberOfLines={6}
            variant={
              book.title.length > MAX_LARGE_TITLE_LENGTH
                ? 'bookTitle'
                : 'stateTitle'
            }>
            {book.title}
          </AppText>
          {book.author !== null && (
            <AppText color="textSecondary" numberOfLines={2}>
              {book.author}
            </AppText>
          )}
          <View style={styles.metadata}>
            <View>
              <BookStatusBadge status={book.status} />
            </View>
            <View style={styles.dates}>
              {DATE_FIELDS.map(
                field =>
                  book[field] !== null && (
                    <AppText
                      key={field}
                      variant="caption"
                      color="textSecondary">
                      {t(`library.bookDetail.${field}`, {
                        date: formatIsoDate(book[field]),
                      })}
                    </AppText>
                  ),
              )}
            </View>
          </View>
        </View>
      </View>
      {book.isPaused && (
        <Notice
          icon="pause-circle-outline"
          title={t('library.bookDetail.pausedTitle')}
          message={t('library.bookDetail.pausedMessage')}
          action={{
            label: t('library.bookDetail.resumeShort'),
            onPress: () => dispatch(setBookPaused(book.id, false)),
          }}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  summary: {
    gap: spacing.lg,
    paddingVertical: 20,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row', gap: spacing.lg},
  texts: {flex: 1, justifyContent: 'center', gap: 2},
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  dates: {flexShrink: 1},
}));
