import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TipWithBook} from '../../api/models';
import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {BookCover} from '../BookCover';
import {Card} from '../Card';
import {Touchable} from '../Touchable';
import {TipActions} from './TipActions';
import {TipContent} from './TipContent';
import {TipMetadata} from './TipMetadata';

interface TipCardProps extends TipWithBook {
  /** Uses the smaller type size of long lists. */
  isCompact?: boolean;
  searchTerms?: readonly string[];
}

/** A tip with its book and actions. */
export const TipCard = memo(
  ({tip, book, isCompact = false, searchTerms}: TipCardProps): ReactNode => {
    const navigation = useNavigation();

    return (
      <Card testID="tip-card" style={styles.card}>
        <TipContent tip={tip} isCompact={isCompact} searchTerms={searchTerms} />
        <TipMetadata tip={tip} />
        <View style={styles.footer}>
          <Touchable
            onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}
            style={styles.book}>
            <BookCover title={book.title} width={24} />
            <View style={styles.bookTexts}>
              <AppText
                variant="captionStrong"
                style={styles.bookText}
                numberOfLines={1}>
                {book.title}
              </AppText>
              {book.author !== null && (
                <AppText
                  variant="caption"
                  style={styles.bookText}
                  color="textSecondary"
                  numberOfLines={1}>
                  {book.author}
                </AppText>
              )}
            </View>
          </Touchable>
          <TipActions tip={tip} book={book} />
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.sm},
  footer: {flexDirection: 'row', alignItems: 'center'},
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  bookTexts: {flex: 1},
  bookText: {textAlign: 'left'},
});
