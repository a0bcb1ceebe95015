import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radii, sizes, spacing, useColors} from '../../theme';

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  accent: {foreground: 'accent', background: 'accentContainer'},
} as const;

interface PillButtonProps {
  label: string;
  variant: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  onPress: () => void;
}

/** A compact button for the end of a row, with a full-size touch target. */
export function PillButton({
  label,
  variant,
  icon,
  onPress,
}: PillButtonProps): ReactNode {
  const colors = useColors();
  const {foreground, background} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.pill, {backgroundColor: colors[background]}]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
});
