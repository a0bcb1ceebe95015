import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

interface SkeletonGroupProps {
  /** Accessible name. Defaults to "Loading". */
  label?: string;
  children: ReactNode;
}

/** Presents a group of skeletons to screen readers as one progress indicator. */
export function SkeletonGroup({
  label,
  children,
}: SkeletonGroupProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
});
