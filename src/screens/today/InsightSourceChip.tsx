import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {Tip, TipWithBook} from '../../api/models';
import {AppText} from '../../components/AppText';
import {BookCover} from '../../components/BookCover';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Sheet} from '../../components/Sheet';
import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import {createThemedStyles, radii, spacing} from '../../theme';

interface InsightSourceChipProps {
  book: TipWithBook['book'];
  tips: Tip[];
}

/** Names one source book of an insight and opens a sheet with that book's source tips. */
export function InsightSourceChip({
  book,
  tips,
}: InsightSourceChipProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const {closeThenRun, handleClosed} = useActionAfterClose(closeSheet);

  const openBook = (): void =>
    navigation.navigate('BookDetail', {bookId: book.id});

  return (
    <>
      <Chip
        label={book.title}
        accessibilityLabel={t('today.insights.openSource', {title: book.title})}
        leadingIcon="format-quote-open"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('today.insights.sourceTitle', {count: tips.length})}
        onClose={closeSheet}
        onClosed={handleClosed}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          {tips.map(tip => (
            <View key={tip.id} style={styles.tip}>
              <AppText variant="tip">{tip.text}</AppText>
            </View>
          ))}
          <View style={styles.bookRow}>
            <BookCover title={book.title} width={32} />
            <View style={styles.bookTexts}>
              <AppText variant="bookTitle" numberOfLines={2}>
                {book.title}
              </AppText>
              {book.author !== null && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}>
                  {book.author}
                </AppText>
              )}
            </View>
          </View>
          <Button
            variant="secondary"
            label={t('today.insights.openBook')}
            onPress={() => closeThenRun(openBook)}
          />
        </ScrollView>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  tip: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  bookRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  bookTexts: {flex: 1},
}));
