import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../api/models';
import {MatchedText} from './MatchedText';

interface BookLabelProps {
  book: Book;
  maxTitleLineCount: number;
  /** Rendered below the author. */
  children?: ReactNode;
}

/** The title and author beside a cover in a searchable list. */
export function BookLabel({
  book,
  maxTitleLineCount,
  children,
}: BookLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <MatchedText
        testID="book-title"
        variant="bookTitle"
        numberOfLines={maxTitleLineCount}
        style={styles.text}
        text={book.title}
      />
      {book.author !== null && (
        <MatchedText
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          style={styles.text}
          text={book.author}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  // Keeps a right-to-left title beside its cover.
  text: {textAlign: 'left'},
});
