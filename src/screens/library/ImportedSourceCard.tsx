import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Tip} from '../../api/models';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {TipNote} from '../../components/tips/TipNote';
import {spacing} from '../../theme';

interface ImportedSourceCardProps {
  tip: Tip;
}

/** The passage, location and note that an import stored with `tip`, if any. */
export function ImportedSourceCard({tip}: ImportedSourceCardProps): ReactNode {
  const {t} = useTranslation();
  const {highlightText, sourceLocation, note} = tip;

  if (!highlightText && !sourceLocation && !note) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label" color="accent">
        {t('library.tipEditor.passage')}
      </AppText>
      {highlightText !== null && (
        <AppText variant="tipCompact" selectable>
          {highlightText}
        </AppText>
      )}
      {sourceLocation !== null && (
        <AppText variant="caption" color="textSecondary">
          {sourceLocation}
        </AppText>
      )}
      {note !== null && <TipNote note={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});
