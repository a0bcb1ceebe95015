import {LinearProgress} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, useColors} from '../theme';

interface ProgressBarProps {
  /** Accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps): ReactNode {
  const colors = useColors();

  return (
    <LinearProgress
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      value={fraction}
      animation={false}
      color="primary"
      trackColor={colors.divider}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radii.pill},
});
