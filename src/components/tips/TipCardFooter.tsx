import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TipWithBook} from '../../api/models';
import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {BookCover} from '../BookCover';
import {Touchable} from '../Touchable';
import {TipActions} from './TipActions';

export function TipCardFooter({tip, book}: TipWithBook): ReactNode {
  const navigation = useNavigation();

  return (
    <View style={styles.footer}>
      <Touchable
        onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}
        style={styles.book}>
        <BookCover title={book.title} width={24} />
        <View style={styles.texts}>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={styles.text}>
            {book.title}
          </AppText>
          {book.author !== null && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.text}>
              {book.author}
            </AppText>
          )}
        </View>
      </Touchable>
      <TipActions tip={tip} book={book} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center'},
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: {flex: 1},
  // Keeps a right-to-left title beside its cover.
  text: {textAlign: 'left'},
});
