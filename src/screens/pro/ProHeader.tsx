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
  const {width} = useWindowDimensions();

  return (
    <GradientHeader hasSunrise>
      <View style={styles.toolbar}>{toolbar}</View>
      <View style={styles.titles}>
        <AppText variant="bodyStrong" color="headerAccent">
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={width < LARGE_TITLE_MIN_WIDTH ? 'stateTitle' : 'screenTitle'}
          color="onHeader"
          maxFontSizeMultiplier={1.4}>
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
