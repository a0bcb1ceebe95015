import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  typography,
  useColors,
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
  const colors = useColors();

  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        {color: colors[color]},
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
