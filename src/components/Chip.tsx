import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isOutlined?: boolean;
}

/** The touch target is taller than the visible pill, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  leadingIcon,
  trailingIcon,
  isOutlined = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isOutlined ? 'textSecondary' : 'primary';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.pill, isOutlined && styles.outlined]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  outlined: {borderColor: colors.divider, backgroundColor: colors.card},
  label: {flexShrink: 1},
}));
