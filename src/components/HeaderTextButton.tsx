import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface HeaderTextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function HeaderTextButton({
  label,
  onPress,
  isDisabled,
}: HeaderTextButtonProps): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <AppText variant="label" color="onHeader" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
