import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientHeader} from '../../components/GradientHeader';
import {spacing} from '../../theme';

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
  return (
    <GradientHeader hasSunrise>
      <View style={styles.toolbar}>{toolbar}</View>
      <View style={styles.titles}>
        <AppText variant="bodyStrong" color="headerAccent">
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant="screenTitle"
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
  // The width keeps the title's last line clear of the sun.
  titles: {maxWidth: 300, gap: 2, marginBottom: spacing.xs},
});
