import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  createThemedStyles,
  typography,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();

  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
});

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
