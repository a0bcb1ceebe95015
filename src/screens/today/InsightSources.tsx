import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText} from '../../components/AppText';
import {useAppSelector} from '../../store/hooks';
import {selectLibraryStatus} from '../../store/library/selectors';
import {selectTipWithBook} from '../../store/today/selectors';
import {spacing} from '../../theme';
import {InsightSourceChip} from './InsightSourceChip';

interface InsightSourcesProps {
  tipIds: string[];
}

export function InsightSources({tipIds}: InsightSourcesProps): ReactNode {
  const {t} = useTranslation();
  const isLibraryReady = useAppSelector(
    state => selectLibraryStatus(state) === 'ready',
  );
  const sources = useAppSelector(
    state => tipIds.flatMap(tipId => selectTipWithBook(state, tipId) ?? []),
    shallowEqual,
  );
  const booksById = new Map(sources.map(({book}) => [book.id, book]));
  const tips = sources.map(({tip}) => tip);
  const missingTipCount = tipIds.length - tips.length;

  return (
    <View>
      <View style={styles.chips}>
        {[...booksById.values()].map(book => (
          <InsightSourceChip
            key={book.id}
            book={book}
            tips={tips.filter(tip => tip.bookId === book.id)}
          />
        ))}
      </View>
      {isLibraryReady && missingTipCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('today.insights.deletedSources', {count: missingTipCount})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
