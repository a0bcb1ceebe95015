import {Button as BaseButton} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {radii, sizes, spacing, useColors, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'text'
  | 'destructive'
  | 'destructiveText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {foreground: ColorName; background?: ColorName}
> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primary', background: 'primaryContainer'},
  text: {foreground: 'primary'},
  destructive: {foreground: 'onError', background: 'error'},
  destructiveText: {foreground: 'error'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const {foreground, background} = VARIANT_COLORS[variant];
  const fill = {
    backgroundColor: background ? colors[background] : 'transparent',
  };

  return (
    <BaseButton
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      radius={radii.button}
      loading={isLoading}
      loadingProps={{color: colors[foreground], 'aria-hidden': true}}
      disabled={isDisabled}
      // RNEUI derives Android's ripple color from the title color.
      titleStyle={{color: colors[foreground]}}
      containerStyle={style}
      buttonStyle={[styles.button, fill]}
      disabledStyle={[styles.disabled, fill]}>
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
