import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tip} from '../../api/models';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {Badge} from '../Badge';

interface TipMetadataProps {
  tip: Tip;
  /** Shown if the tip has no source location. */
  fallbackCaption?: string;
}

/** A tip's badges and source location. */
export function TipMetadata({
  tip,
  fallbackCaption,
}: TipMetadataProps): ReactNode {
  const {t} = useTranslation();
  const isGenerated = tip.source === 'generated';
  const caption = tip.sourceLocation ?? fallbackCaption;

  if (!tip.isHidden && !isGenerated && caption === undefined) {
    return null;
  }

  return (
    <View style={styles.row}>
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
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  caption: {flexShrink: 1},
});
