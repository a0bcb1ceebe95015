import {useId, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createThemedStyles, spacing, useColors} from '../theme';
import {AppText} from './AppText';
import {Sunrise} from './Sunrise';

interface GradientHeaderProps {
  title?: string;
  subtitle?: string;
  /** Rendered at the end of the title's row. */
  trailing?: ReactNode;
  hasSunrise?: boolean;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The header of screens without a native one. It extends under the status bar. */
export function GradientHeader({
  title,
  subtitle,
  trailing,
  hasSunrise = false,
  style,
  children,
}: GradientHeaderProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View style={[styles.header, {paddingTop: top + spacing.md}, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.5" y2="1">
              <Stop offset="0" stopColor={colors.headerGradientStart} />
              <Stop offset="1" stopColor={colors.header} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
        {hasSunrise && <Sunrise />}
      </View>
      {title !== undefined && (
        <View>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="screenTitle"
              color="onHeader"
              maxFontSizeMultiplier={1.4}
              style={styles.title}>
              {title}
            </AppText>
            {trailing}
          </View>
          {subtitle !== undefined && (
            <AppText color="onHeaderSecondary">{subtitle}</AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.header,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: {flexShrink: 1},
}));
