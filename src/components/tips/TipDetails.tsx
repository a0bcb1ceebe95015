import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tip} from '../../api/models';
import {spacing} from '../../theme';
import {containsAllTerms, foldText} from '../../utils/searchText';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {TipNote} from './TipNote';
import {TipPassage} from './TipPassage';

interface TipDetailsProps {
  tip: Tip;
  searchTerms?: readonly string[];
}

/** What follows a tip's text on a card: its passage, note, badges and location. */
export function TipDetails({
  tip,
  searchTerms = [],
}: TipDetailsProps): ReactNode {
  const {t} = useTranslation();
  const isGenerated = tip.source === 'generated';
  const hasMetadata =
    tip.isHidden || isGenerated || tip.sourceLocation !== null;

  return (
    <>
      {tip.highlightText !== null && (
        <TipPassage
          key={tip.id}
          highlightText={tip.highlightText}
          isExpandedByDefault={
            !containsAllTerms(foldText(tip.text), searchTerms)
          }
          searchTerms={searchTerms}
        />
      )}
      {tip.note !== null && (
        <TipNote note={tip.note} searchTerms={searchTerms} />
      )}
      {hasMetadata && (
        <View style={styles.metadata}>
          {tip.isHidden && (
            <Badge icon="eye-off-outline" label={t('library.tip.hidden')} />
          )}
          {isGenerated && (
            <Badge
              icon="creation"
              tone="accent"
              label={t('library.tip.suggested')}
            />
          )}
          {tip.sourceLocation !== null && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.location}>
              {tip.sourceLocation}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  location: {flexShrink: 1},
});
