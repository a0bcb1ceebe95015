import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles, radii, shadows, spacing} from '../theme';

export function Card({style, ...viewProps}: ViewProps): ReactNode {
  const styles = useStyles();

  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
