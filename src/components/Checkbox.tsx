import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface CheckboxProps {
  /** Accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {padding: spacing.md},
});
