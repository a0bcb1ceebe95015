import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../../theme';
import {AppText} from '../AppText';
import {MatchedText} from '../MatchedText';

interface TipNoteProps {
  note: string;
}

export function TipNote({note}: TipNoteProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <AppText variant="badge" color="textSecondary">
        {t('library.tip.note')}
      </AppText>
      <MatchedText variant="secondary" text={note} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
