import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientHeader} from '../../components/GradientHeader';
import {spacing} from '../../theme';

const LARGE_TITLE_MIN_WIDTH = 360;

interface ProHeaderProps {
  toolbar: ReactNode;
  overline: string;
  title: string;
}

export function ProHeader({
  toolbar,
  overline,
  title,
}: ProHeaderProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  // An enlarged title would overlap the sun.
  const hasSunrise = fontScale <= 1;

  return (
    <GradientHeader hasSunrise={hasSunrise}>
      <View style={styles.toolbar}>{toolbar}</View>
      <View style={styles.titles}>
        <AppText
          variant="bodyStrong"
          color="headerAccent"
          maxFontSizeMultiplier={1.5}>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={width < LARGE_TITLE_MIN_WIDTH ? 'stateTitle' : 'screenTitle'}
          color="onHeader"
          maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: {marginTop: -spacing.md, marginHorizontal: -spacing.lg},
  titles: {gap: 2, marginBottom: spacing.xs},
});
