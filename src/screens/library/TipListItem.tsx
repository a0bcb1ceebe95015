import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tip} from '../../api/models';
import {TipCard} from '../../components/tips/TipCard';
import {useAppSelector} from '../../store/hooks';
import {selectBook} from '../../store/library/selectors';
import {spacing} from '../../theme';

interface TipListItemProps {
  tip: Tip;
}

/** A row of a list that holds tips of several books. */
export function TipListItem({tip}: TipListItemProps): ReactNode {
  const book = useAppSelector(state => selectBook(state, tip.bookId));

  // A paged pull can deliver a tip before its book.
  if (!book) {
    return null;
  }

  return (
    <View style={styles.item}>
      <TipCard tip={tip} book={book} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {paddingBottom: spacing.md},
});
